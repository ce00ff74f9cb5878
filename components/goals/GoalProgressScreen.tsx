import { useState, type ReactElement } from 'react';

import { closeScreen } from '@/components/ui/closeScreen';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { SummaryText } from '@/components/ui/SummaryText';
import { Divider, Surface } from '@/components/ui/Surface';
import { useAppSelector } from '@/hooks/useStore';
import type { GoalSummary } from '@/lib/domain/summarizeGoal';
import { selectCurrentMonth } from '@/lib/store/selectors';

import { EstimateFigures } from './EstimateFigures';
import { GoalChart } from './GoalChart';
import { GoalDetails } from './GoalDetails';
import { describeSavedAmount, describeTarget } from './goalLabels';
import { GoalMenuButton } from './GoalMenuButton';
import { GoalNextStep } from './GoalNextStep';
import { useRouteGoal } from './goalRoutes';
import { describeGoal } from './goalSentences';
import { RingHeadline } from './RingHeadline';

export function GoalProgressScreen(): ReactElement {
  const currentMonth = useAppSelector(selectCurrentMonth);
  // Keeps a deleted goal rendered during the closing transition.
  const [deletedSummary, setDeletedSummary] = useState<GoalSummary>();
  const summary = useRouteGoal().summary ?? deletedSummary;
  if (!summary) return <MissingRecordScreen recordType="Goal" />;

  function handleDelete(): void {
    setDeletedSummary(summary);
    closeScreen();
  }

  const { goal, percentage, status } = summary;
  return (
    <StackScreen title={goal.name} action={<GoalMenuButton goal={goal} onDelete={handleDelete} />}>
      <SummaryText phrase={describeGoal(summary, currentMonth)} />
      <Surface>
        <RingHeadline
          label={goal.state === 'active' ? 'Saved since start' : 'Saved for this goal'}
          value={describeSavedAmount(summary)}
          detail={describeTarget(summary)}
          percentage={percentage}
        />
        <GoalChart summary={summary} />
        {status.kind === 'estimated' && (
          <>
            <Divider />
            <EstimateFigures estimate={status} />
          </>
        )}
      </Surface>
      <GoalNextStep summary={summary} />
      <GoalDetails summary={summary} />
    </StackScreen>
  );
}
