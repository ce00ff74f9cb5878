import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { ScreenFrame, screenStyles } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Divider } from './Surface';

export type FormScreenProps = ScreenHeaderProps & {
  footer: ReactNode;
  /** Leaves scrolling to `children`, for a virtualized list. */
  hasList?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
};

/** A form that keeps the focused field and `footer` above the keyboard. */
export function FormScreen({
  footer,
  hasList = false,
  scrollRef,
  children,
  dismissal = 'close',
  ...headerProps
}: FormScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const homeBarPadding = Math.max(insets.bottom - SPACING.md, 0);
  return (
    <ScreenFrame>
      <ScreenHeader dismissal={dismissal} {...headerProps} />
      {hasList ? (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footerHeight}
          style={[screenStyles.column, styles.list]}
        >
          {children}
        </KeyboardAvoidingView>
      ) : (
        <KeyboardAwareScrollView
          ref={scrollRef}
          tabIndex={0}
          bottomOffset={footerHeight + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[screenStyles.column, screenStyles.blocks, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      <KeyboardStickyView
        offset={{ opened: homeBarPadding }}
        style={{ paddingBottom: homeBarPadding, backgroundColor: colors.background }}
      >
        <Divider />
        <View
          style={[screenStyles.column, styles.footer]}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md, paddingBottom: SPACING.xl },
  list: { flex: 1, paddingTop: SPACING.md },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
