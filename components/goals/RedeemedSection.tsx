import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import { PhraseText } from '@/components/ui/PhraseText';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import { selectRedemptionSummary } from '@/lib/store/goalSelectors';

import { describeRedemptions } from './goalSentences';
import { RedeemedGoalRow } from './RedeemedGoalRow';

const MAX_ROW_COUNT = 3;

/** The latest redeemed goals and the totals, at the end of the Goals tab. */
export function RedeemedSection(): ReactElement | null {
  const summary = useAppSelector(selectRedemptionSummary);
  if (summary.redeemedGoals.length === 0) return null;

  return (
    <>
      <SectionHeading
        title="Redeemed goals"
        action={
          <ChipButton
            text="See all"
            label="See all redeemed goals"
            onPress={() => router.navigate('/redeemed-goals')}
          />
        }
      />
      <RowGroup>
        {summary.redeemedGoals.slice(0, MAX_ROW_COUNT).map((goal) => (
          <RedeemedGoalRow key={goal.id} goal={goal} />
        ))}
        <PhraseText
          phrase={describeRedemptions(summary)}
          variant="secondary"
          color="textMuted"
          style={styles.totals}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: 14, paddingVertical: SPACING.md },
});
