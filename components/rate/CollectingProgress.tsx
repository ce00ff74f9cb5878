import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StepBar } from '@/components/ui/StepBar';
import { SPACING } from '@/constants/layout';
import { MIN_RATE_ENTRY_COUNT } from '@/lib/domain/fitSavingsRate';

/** Stands in a card in place of the savings rate until there are enough entries. */
export function CollectingProgress({ entryCount }: { entryCount: number }): ReactElement {
  return (
    <View accessible style={styles.container}>
      <View style={styles.titleRow}>
        <AppText variant="row">Savings rate</AppText>
        <AppText variant="secondary" color="textMuted" style={styles.count}>
          Collecting: {entryCount} of {MIN_RATE_ENTRY_COUNT} months
        </AppText>
      </View>
      <StepBar completedCount={entryCount} stepCount={MIN_RATE_ENTRY_COUNT} />
      <AppText variant="secondary" color="textMuted">
        Your savings rate appears once {MIN_RATE_ENTRY_COUNT} months are recorded.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  count: { flexShrink: 1 },
});
