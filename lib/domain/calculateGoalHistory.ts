import { calculateGoalBaseline } from './calculateGoalProgress';
import type { MonthStat } from './calculateMonthStats';
import { addMonths } from './month';
import type { Cents, Goal, Month } from './schema';

type ProgressPoint = { month: Month; value: Cents };

/** Returns the progress of `goal` at its baseline and in each entry until it was reached, oldest first. */
export function calculateGoalHistory(goal: Goal, monthStats: MonthStat[]): ProgressPoint[] {
  const { startMonth, reachedMonth } = goal;
  const baseline = calculateGoalBaseline(startMonth, monthStats);
  const points = monthStats
    .filter(({ month }) => month >= startMonth && (reachedMonth === null || month <= reachedMonth))
    .map(({ month, cumulativeSaving }) => ({ month, value: cumulativeSaving - baseline }));

  // Without an earlier entry, the first entry is itself the baseline.
  const hasEarlierEntry = monthStats.some(({ month }) => month < startMonth);
  return hasEarlierEntry ? [{ month: addMonths(startMonth, -1), value: 0 }, ...points] : points;
}
