import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordCurrentMonthButton } from '@/components/entry/RecordCurrentMonthButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SummaryText } from '@/components/ui/SummaryText';
import { TabScreen } from '@/components/ui/TabScreen';
import { MAX_GOAL_COUNT } from '@/constants/limits';
import { useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { hasOverlappingGoals } from '@/lib/domain/compareGoals';
import { REFUSAL_MESSAGES } from '@/lib/store/findRefusal';
import { selectGoalSummaries, selectNextGoal } from '@/lib/store/goalSelectors';
import { selectCurrentMonth } from '@/lib/store/selectors';

import { GoalGrid } from './GoalGrid';
import { describeNextGoal } from './goalSentences';
import { RedeemedSection } from './RedeemedSection';

export function GoalsScreen(): ReactElement {
  const summaries = useAppSelector(selectGoalSummaries);
  const nextSummary = useAppSelector(selectNextGoal);
  const currentMonth = useAppSelector(selectCurrentMonth);
  const showToast = useToast();

  function openGoalForm(): void {
    if (summaries.length < MAX_GOAL_COUNT) router.navigate('/goal-form');
    else showToast(REFUSAL_MESSAGES.tooManyGoals, 'error');
  }

  if (summaries.length === 0) {
    return (
      <TabScreen title="Goals">
        <SummaryText phrase="You have not set a goal yet." />
        <EmptyState
          illustration={
            <ProgressRing fraction={0.65} size={96}>
              <Icon name="flag-outline" size={34} />
            </ProgressRing>
          }
          title="What are you saving for?"
          message="Name an amount, and see when you would reach it at your past savings rate."
        >
          <ActionButton label="Set a goal" onPress={openGoalForm} />
        </EmptyState>
      </TabScreen>
    );
  }
  return (
    <ScreenFrame>
      <GoalGrid
        summaries={summaries}
        onAdd={openGoalForm}
        header={
          <>
            <TabHeader
              title="Goals"
              actions={<IconButton icon="add" label="Add a goal" onPress={openGoalForm} />}
            />
            <SummaryText phrase={describeNextGoal(nextSummary, currentMonth)} />
            {nextSummary?.status.kind === 'outdated' && <RecordCurrentMonthButton />}
          </>
        }
        footer={
          <>
            {hasOverlappingGoals(summaries) && (
              <Footnote phrase="Your goals overlap. Each counts all that you saved since its start, so the same money can count twice." />
            )}
            <RedeemedSection />
          </>
        }
      />
    </ScreenFrame>
  );
}
