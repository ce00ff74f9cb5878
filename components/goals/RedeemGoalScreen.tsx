import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';

import { useRouteGoal } from './goalRoutes';
import { RedemptionForm } from './RedemptionForm';

export function RedeemGoalScreen(): ReactElement {
  const goal = useRouteGoal().summary?.goal;
  // Only the initial state counts, because saving makes the goal `redeemed` before the form closes.
  const [isRedeemable] = useState(goal?.state === 'reached');
  if (!goal) return <MissingRecordScreen recordType="Goal" />;
  if (!isRedeemable) return <Redirect href={{ pathname: '/goal/[id]', params: { id: goal.id } }} />;
  return <RedemptionForm key={goal.id} goal={goal} />;
}
