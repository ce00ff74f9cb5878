import type { ReactElement } from 'react';

import { GroupedRow } from '@/components/ui/GroupedRow';
import type { RedeemedGoal } from '@/lib/domain/summarizeRedemptions';
import { formatMonth } from '@/lib/format/formatMonth';

import { openGoal } from './goalRoutes';

export function RedeemedGoalRow({ goal }: { goal: RedeemedGoal }): ReactElement {
  return (
    <GroupedRow
      icon={goal.isRedeemedAsTransfer ? 'swap-horizontal' : 'checkmark-done'}
      title={goal.name}
      subtitle={`${goal.isRedeemedAsTransfer ? 'Moved' : 'Spent'} in ${formatMonth(goal.redeemedMonth)}`}
      value={{ amount: goal.redeemedAmount, isExact: true }}
      onPress={() => openGoal(goal.id)}
    />
  );
}
