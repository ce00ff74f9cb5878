import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS, SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useAdapters } from '@/hooks/useAdapters';
import { useColors } from '@/hooks/useColors';
import { ToastContext, type ShowToast, type ToastKind } from '@/hooks/useToast';

import { AppText } from './AppText';
import { Icon } from './Icon';

const VISIBLE_DURATION_MS: Record<ToastKind, number> = { success: 3000, error: 7000 };
/** Clears the tab bar and a form's footer. */
const BOTTOM_OFFSET = 84;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { haptics, screenReader } = useAdapters();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);

  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => {
      haptics.playHaptic(kind);
      screenReader.announceText(message);
      setToast({ message, kind });
    },
    [haptics, screenReader],
  );

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), VISIBLE_DURATION_MS[toast.kind]);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
        {toast && (
          <Animated.View
            entering={FadeInDown.duration(DURATION_MS.entrance)}
            exiting={FadeOut.duration(DURATION_MS.entrance)}
            style={[
              styles.toast,
              {
                backgroundColor: colors.surfaceRaised,
                borderColor: colors.border,
                boxShadow: `0 4px 16px ${colors.shadow}`,
              },
            ]}
          >
            {toast.kind === 'success' ? (
              <Icon name="checkmark-circle" color="accent" />
            ) : (
              <Icon name="alert-circle" color="danger" />
            )}
            <AppText variant="row" style={styles.message}>
              {toast.message}
            </AppText>
          </Animated.View>
        )}
      </KeyboardStickyView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  message: { flexShrink: 1 },
});
