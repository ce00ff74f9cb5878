import type { MonthStat } from './calculateMonthStats';
import type { SavingsRate } from './fitSavingsRate';
import { addMonths, countMonthsBetween, getLaterMonth, MONTHS_PER_YEAR } from './month';
import type { Cents, Goal, Month } from './schema';

export const MAX_ESTIMATE_YEAR_COUNT = 100;

export type GoalProgress = { savedAmount: Cents; estimatedMonth: Month | null };

/** Returns the saving since `goal.startMonth`, and the month in which `savingsRate.rate` meets the target. */
export function calculateGoalProgress(
  goal: Goal,
  monthStats: MonthStat[],
  savingsRate: Pick<SavingsRate, 'rate'> | null,
): GoalProgress {
  const latestStat = monthStats.at(-1);
  if (!latestStat) return { savedAmount: 0, estimatedMonth: null };

  const savedAmount = latestStat.cumulativeSaving - calculateGoalBaseline(goal.startMonth, monthStats);
  const remainingAmount = goal.target - savedAmount;
  const isTargetMet = goal.state !== 'active' || remainingAmount <= 0;
  if (!savingsRate || isTargetMet) return { savedAmount, estimatedMonth: null };

  const originMonth = getLaterMonth(latestStat.month, addMonths(goal.startMonth, -1));
  return { savedAmount, estimatedMonth: estimateMonth(originMonth, remainingAmount, savingsRate.rate) };
}

/** Returns cumulative saving in the month before `startMonth`, interpolated if that month is in a gap. */
export function calculateGoalBaseline(startMonth: Month, monthStats: MonthStat[]): Cents {
  const previousIndex = monthStats.findLastIndex((stat) => stat.month < startMonth);
  const previousStat = monthStats[previousIndex];
  const nextStat = monthStats[previousIndex + 1];
  if (!previousStat) return 0;
  if (!nextStat) return previousStat.cumulativeSaving;

  const gapSaving = nextStat.cumulativeSaving - previousStat.cumulativeSaving;
  const monthsIntoGap = countMonthsBetween(previousStat.month, startMonth) - 1;
  return previousStat.cumulativeSaving + Math.round((gapSaving * monthsIntoGap) / nextStat.elapsedMonths);
}

function estimateMonth(originMonth: Month, remainingAmount: Cents, rate: number): Month | null {
  const roundedRate = Math.round(rate);
  if (roundedRate <= 0) return null;
  const monthCount = Math.ceil(remainingAmount / roundedRate);
  return monthCount > MAX_ESTIMATE_YEAR_COUNT * MONTHS_PER_YEAR ? null : addMonths(originMonth, monthCount);
}
