import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ChipButton } from '@/components/ui/ChipButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAppSelector } from '@/hooks/useStore';
import { selectNextGoal } from '@/lib/store/goalSelectors';
import { selectSavingsRate } from '@/lib/store/selectors';

import { navigateToGoal } from './goalRoutes';
import { GoalRow } from './GoalRow';
import { SetGoalRow } from './SetGoalRow';

/** Home's goal section. Until there is a savings rate, `NextSteps` makes the offer to set a goal. */
export function NextGoalSection(): ReactElement | null {
  const summary = useAppSelector(selectNextGoal);
  const savingsRate = useAppSelector(selectSavingsRate);
  if (!summary && !savingsRate) return null;

  return (
    <>
      <SectionHeading
        title="Goals"
        action={
          summary && (
            <ChipButton text="See all" label="See all goals" onPress={() => router.navigate('/goals')} />
          )
        }
      />
      <RowGroup>
        {summary ? (
          <GoalRow summary={summary} onPress={() => navigateToGoal(summary.goal.id)} />
        ) : (
          <SetGoalRow />
        )}
      </RowGroup>
    </>
  );
}
