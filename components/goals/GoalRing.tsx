import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import type { GoalSummary } from '@/lib/domain/summarizeGoal';

const ICON_SIZE_RATIO = 0.4;

export function GoalRing({ summary, size }: { summary: GoalSummary; size: number }): ReactElement {
  return (
    <ProgressRing fraction={summary.percentage / 100} size={size}>
      <Icon
        name={summary.goal.state === 'active' ? 'flag-outline' : 'checkmark'}
        size={Math.round(size * ICON_SIZE_RATIO)}
      />
    </ProgressRing>
  );
}
