import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useColors } from '@/hooks/useColors';
import { useInitialFocus } from '@/hooks/useInitialFocus';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';

type ModalSheetProps = {
  title: string;
  onClose: () => void;
  /** Fills the screen and leaves scrolling to `children`, for a virtualized list. */
  isFullHeight?: boolean;
  children: ReactNode;
};

/** A bottom sheet. Show it with `useOverlay`. */
export function ModalSheet({
  title,
  onClose,
  isFullHeight = false,
  children,
}: ModalSheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const titleRef = useInitialFocus();
  const contentStyle = [styles.content, { paddingBottom: insets.bottom + SPACING.lg }];
  return (
    <ModalLayer title={title} onClose={onClose} style={styles.layer}>
      <Animated.View
        entering={SlideInDown.duration(DURATION_MS.sheet)}
        exiting={SlideOutDown.duration(DURATION_MS.sheet)}
        style={[styles.sheet, isFullHeight && styles.fill, { backgroundColor: colors.surface }]}
      >
        <View style={styles.header}>
          <AppText ref={titleRef} role="heading" variant="heading" style={styles.fill}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {isFullHeight ? (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: GUTTER,
    paddingStart: 20,
    paddingBottom: SPACING.md,
  },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  fill: { flex: 1, minWidth: 0 },
});
