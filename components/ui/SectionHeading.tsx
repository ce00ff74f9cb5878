import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

export function SectionHeading({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <View style={[styles.row, action ? styles.withAction : styles.withoutAction]}>
      <AppText role="heading" variant="section" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  withoutAction: { marginTop: SPACING.sm },
  // Offsets the invisible part of the action's touch target.
  withAction: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  title: { flexShrink: 1 },
});
