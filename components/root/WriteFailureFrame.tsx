import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChipButton } from '@/components/ui/ChipButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { screenStyles } from '@/components/ui/ScreenFrame';
import { Divider } from '@/components/ui/Surface';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { flushChanges } from '@/lib/store/saveThunks';
import { selectHasWriteFailed } from '@/lib/store/selectors';

/** Shows a banner above every screen while the latest changes are in memory only. */
export function WriteFailureFrame({ children }: { children: ReactNode }): ReactElement {
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(
    () => (hasWriteFailed ? { ...insets, top: 0 } : insets),
    [hasWriteFailed, insets],
  );
  return (
    <>
      {hasWriteFailed && <WriteFailureBanner />}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

function WriteFailureBanner(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const hasLargeText = useHasLargeText();

  async function retryWrite(): Promise<void> {
    if ((await dispatch(flushChanges())) === 'saved') showToast('Your changes are saved');
    else showToast('Still not saved. Free up some space on your phone and try again.', 'error');
  }

  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.surface }}>
      <View style={[screenStyles.column, styles.banner]}>
        <View style={styles.message}>
          <InlineMessage
            phrase={
              hasLargeText
                ? 'Changes not saved yet.'
                : 'Your latest changes are not saved yet. They stay here while the app is open.'
            }
          />
        </View>
        <ChipButton text="Retry" onPress={retryWrite} />
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  message: { flex: 1 },
});
