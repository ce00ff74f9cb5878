import { router, useLocalSearchParams } from 'expo-router';

import { useAppSelector } from '@/hooks/useStore';
import type { GoalSummary } from '@/lib/domain/summarizeGoal';
import { selectGoalSummaries } from '@/lib/store/goalSelectors';

export function navigateToGoal(id: string): void {
  router.navigate({ pathname: '/goal/[id]', params: { id } });
}

/** Returns the route's `id` parameter, and the summary of the goal with that id if there is one. */
export function useRouteGoal(): { id?: string; summary?: GoalSummary } {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return { id, summary: useAppSelector(selectGoalSummaries).find(({ goal }) => goal.id === id) };
}
