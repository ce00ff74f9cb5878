import type { ReactElement } from 'react';

import { GroupedRow } from '@/components/ui/GroupedRow';
import type { PressHandler } from '@/components/ui/TouchTarget';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { GoalSummary } from '@/lib/domain/summarizeGoal';
import { formatMonth } from '@/lib/format/formatMonth';

import { describeGoalItem, describeSavedAmount, describeTarget, formatGoalStatus } from './goalLabels';
import { GoalRing } from './GoalRing';

type GoalRowProps = { summary: GoalSummary; onPress?: PressHandler };

export function GoalRow({ summary, onPress }: GoalRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <GroupedRow
      leading={!hasLargeText && <GoalRing summary={summary} size={40} />}
      title={summary.goal.name}
      subtitle={formatGoalStatus(summary.status, formatMonth)}
      value={describeSavedAmount(summary)}
      detail={describeTarget(summary)}
      spokenPhrase={describeGoalItem(summary)}
      trailing={null}
      onPress={onPress}
    />
  );
}
