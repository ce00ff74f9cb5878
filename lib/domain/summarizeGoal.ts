import { calculateGoalProgress } from './calculateGoalProgress';
import type { MonthStat } from './calculateMonthStats';
import type { SavingsRate } from './fitSavingsRate';
import { addMonths, countMonthsBetween, getLaterMonth } from './month';
import type { Cents, Goal, Month } from './schema';

export type NotEstimableReason = 'noRate' | 'rateNotPositive' | 'tooDistant';

export type GoalEstimate = {
  kind: 'estimated';
  month: Month;
  /** The months up to `month` that are neither past nor entered. */
  remainingMonthCount: number;
  /** The estimate at the rate's upper bound, but never a past month. */
  earliestMonth: Month;
  /** The estimate at the rate's lower bound; null if that bound gives none. */
  latestMonth: Month | null;
};

/** `outdated` means that the estimated month passed without a new entry. */
export type GoalStatus =
  | GoalEstimate
  | { kind: 'outdated' }
  | { kind: 'notEstimable'; reason: NotEstimableReason }
  | { kind: 'reached'; month: Month }
  | { kind: 'redeemed'; month: Month; amount: Cents };

export type GoalSummary = {
  goal: Goal;
  /** The target once the goal is reached, whatever happens later. */
  savedAmount: Cents;
  /** From 0 to 100, rounded down so that only a reached goal has 100. */
  percentage: number;
  status: GoalStatus;
};

export function summarizeGoal(
  goal: Goal,
  monthStats: MonthStat[],
  savingsRate: SavingsRate | null,
  currentMonth: Month,
): GoalSummary {
  const { target, reachedMonth, redeemedMonth, redeemedAmount } = goal;
  if (reachedMonth) {
    const status: GoalStatus =
      redeemedMonth && redeemedAmount
        ? { kind: 'redeemed', month: redeemedMonth, amount: redeemedAmount }
        : { kind: 'reached', month: reachedMonth };
    return { goal, savedAmount: target, percentage: 100, status };
  }

  const { savedAmount } = calculateGoalProgress(goal, monthStats, savingsRate);
  return {
    goal,
    savedAmount,
    percentage: Math.max(0, Math.floor((100 * savedAmount) / target)),
    status: estimateGoal(goal, monthStats, savingsRate, currentMonth),
  };
}

function estimateGoal(
  goal: Goal,
  monthStats: MonthStat[],
  savingsRate: SavingsRate | null,
  currentMonth: Month,
): GoalStatus {
  if (!savingsRate) return { kind: 'notEstimable', reason: 'noRate' };
  if (Math.round(savingsRate.rate) <= 0) return { kind: 'notEstimable', reason: 'rateNotPositive' };

  const estimateMonthAt = (rate: number): Month | null =>
    calculateGoalProgress(goal, monthStats, { rate }).estimatedMonth;
  const month = estimateMonthAt(savingsRate.rate);
  if (month === null) return { kind: 'notEstimable', reason: 'tooDistant' };
  if (month < currentMonth) return { kind: 'outdated' };

  const isCurrentMonthEntered = monthStats.at(-1)?.month === currentMonth;
  const lastElapsedMonth = isCurrentMonthEntered ? currentMonth : addMonths(currentMonth, -1);
  return {
    kind: 'estimated',
    month,
    remainingMonthCount: countMonthsBetween(lastElapsedMonth, month),
    earliestMonth: getLaterMonth(estimateMonthAt(savingsRate.upperBound) ?? month, currentMonth),
    latestMonth: estimateMonthAt(savingsRate.lowerBound),
  };
}
