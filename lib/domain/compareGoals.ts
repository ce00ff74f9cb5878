import { greatest, least, pairs, sort } from 'd3-array';

import type { GoalSummary } from './summarizeGoal';

/** Returns the active goal that is due first or, if no goal is active, the one that was reached last. */
export function findNextGoal(summaries: GoalSummary[]): GoalSummary | undefined {
  const activeSummaries = sort(
    summaries.filter(({ goal }) => goal.state === 'active'),
    ({ goal, savedAmount }) => goal.target - savedAmount,
  );
  const reachedSummaries = summaries.filter(({ goal }) => goal.state === 'reached');
  // `least` returns the first of equal values, so a tie goes to the smallest remaining amount.
  return (
    least(activeSummaries, getRemainingMonthCount) ??
    greatest(reachedSummaries, ({ goal }) => goal.reachedMonth)
  );
}

function getRemainingMonthCount({ status }: GoalSummary): number {
  if (status.kind === 'outdated') return 0;
  return status.kind === 'estimated' ? status.remainingMonthCount : Infinity;
}

/** Returns true if an active goal starts before another one ends, so that both count the same saving. */
export function hasOverlappingGoals(summaries: GoalSummary[]): boolean {
  const activeSummaries = sort(
    summaries.filter(({ goal }) => goal.state === 'active'),
    ({ goal }) => goal.startMonth,
  );
  return pairs(activeSummaries).some(
    ([earlier, later]) =>
      earlier.status.kind !== 'estimated' || later.goal.startMonth <= earlier.status.month,
  );
}
