import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordCurrentMonthButton } from '@/components/entry/RecordCurrentMonthButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { Footnote } from '@/components/ui/Footnote';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { RowGroup } from '@/components/ui/RowGroup';
import { Surface } from '@/components/ui/Surface';
import { useSaveChange } from '@/hooks/useSaveChange';
import { useAppSelector } from '@/hooks/useStore';
import { reactivateGoal } from '@/lib/domain/goalChanges';
import { findReachedMonth } from '@/lib/domain/markReachedGoals';
import type { Goal } from '@/lib/domain/schema';
import type { GoalSummary } from '@/lib/domain/summarizeGoal';
import { saveLedger } from '@/lib/store/saveThunks';
import { selectMonthStats } from '@/lib/store/selectors';

import { REASON_CLAUSES } from './goalSentences';

/** The explanation or action that a goal's status calls for, if any. */
export function GoalNextStep({ summary: { goal, status } }: { summary: GoalSummary }): ReactElement | null {
  switch (status.kind) {
    case 'notEstimable':
      return (
        <RowGroup>
          <GroupedRow
            icon="hourglass-outline"
            title="Not estimable"
            subtitle={`Because ${REASON_CLAUSES[status.reason]}`}
            accessibilityHint="Opens your savings rate"
            onPress={() => router.navigate('/rate')}
          />
        </RowGroup>
      );
    case 'outdated':
      return (
        <>
          <RecordCurrentMonthButton />
          <Footnote phrase="The estimated month has passed. Record this month’s balances to see where this goal stands." />
        </>
      );
    case 'reached':
      return (
        <>
          <ReactivationOffer goal={goal} />
          <ActionButton
            label="Mark redeemed"
            icon="checkmark-done"
            onPress={() => router.navigate({ pathname: '/redeem-goal', params: { id: goal.id } })}
          />
          <Footnote phrase="Mark it redeemed when you spend the money, so that the spending does not lower your savings rate." />
        </>
      );
    default:
      return null;
  }
}

function ReactivationOffer({ goal }: { goal: Goal }): ReactElement | null {
  const monthStats = useAppSelector(selectMonthStats);
  const saveChange = useSaveChange();
  if (findReachedMonth(goal, monthStats)) return null;

  const saveThunk = saveLedger((ledger) => reactivateGoal(ledger, goal.id));
  return (
    <Surface>
      <InlineMessage
        tone="warning"
        phrase="No recorded month meets this target any more. If you corrected a typo, you can set the goal back to active."
      />
      <ActionButton
        label="Set back to active"
        variant="secondary"
        onPress={() => saveChange(saveThunk, 'Goal set back to active')}
      />
    </Surface>
  );
}
