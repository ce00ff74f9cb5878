import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { closeScreen } from './closeScreen';
import { IconButton } from './IconButton';
import { screenStyles } from './ScreenFrame';

export type ScreenHeaderProps = {
  title: string;
  /** `close` for a form that slid up, `back` for a pushed screen or a later step. */
  dismissal?: 'back' | 'close';
  onDismiss?: () => void;
  action?: ReactNode;
};

/** The fixed bar of a screen outside the tabs. */
export function ScreenHeader({
  title,
  dismissal = 'back',
  onDismiss = closeScreen,
  action,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={[screenStyles.column, styles.bar]}>
      {dismissal === 'back' ? (
        <IconButton icon="chevron-back" label="Back" onPress={onDismiss} />
      ) : (
        <IconButton icon="close" label="Close" onPress={onDismiss} />
      )}
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.15} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

/** The large title of a tab, which scrolls with the content. */
export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.15} style={styles.largeTitle}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1, minWidth: 0, textAlign: 'center' },
  action: { minWidth: MIN_TOUCH_SIZE },
  tabHeader: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  largeTitle: { flex: 1 },
});
