import type { ReactElement } from 'react';

import { GroupedRow } from '@/components/ui/GroupedRow';
import { useAppSelector } from '@/hooks/useStore';
import type { RedeemedGoal } from '@/lib/domain/summarizeRedemptions';
import { formatMonth } from '@/lib/format/formatMonth';
import { selectCurrentMonth } from '@/lib/store/selectors';

import { navigateToGoal } from './goalRoutes';

export function RedeemedGoalRow({ goal }: { goal: RedeemedGoal }): ReactElement {
  const isUpcoming = goal.redeemedMonth > useAppSelector(selectCurrentMonth);
  const pastVerb = goal.isRedeemedAsTransfer ? 'Moved' : 'Spent';
  return (
    <GroupedRow
      icon={goal.isRedeemedAsTransfer ? 'swap-horizontal' : 'checkmark-done'}
      title={goal.name}
      subtitle={`${isUpcoming ? 'Counts' : pastVerb} in ${formatMonth(goal.redeemedMonth)}`}
      value={{ amount: goal.redeemedAmount, isExact: true }}
      trailing={null}
      onPress={() => navigateToGoal(goal.id)}
    />
  );
}
