import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import { useAdapters } from '@/hooks/useAdapters';
import { useColors } from '@/hooks/useColors';

type RemovalSwipeableProps = { onRemove: () => Promise<void>; children: ReactNode };

/** Calls `onRemove` after a swipe to the left, and slides back when its promise resolves. */
export function RemovalSwipeable({ onRemove, children }: RemovalSwipeableProps): ReactElement {
  const colors = useColors();
  const { haptics } = useAdapters();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function handleSwipe(): Promise<void> {
    haptics.playHaptic('selection');
    await onRemove();
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={handleSwipe}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: colors.danger }]}>
          <Icon name="trash-outline" color="surface" />
          <AppText variant="label" color="surface">
            Remove month
          </AppText>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
