import { descending, sum } from 'd3-array';

import type { MonthStat } from './calculateMonthStats';
import type { Cents, Goal, Month } from './schema';

export type RedeemedGoal = Goal & { redeemedAmount: Cents; redeemedMonth: Month };

export type RedemptionSummary = {
  /** The latest redemption first. */
  redeemedGoals: RedeemedGoal[];
  /** All saving since the first entry, including what later went into goals. */
  savedTotal: Cents;
  /** It can exceed `savedTotal`, because goals overlap and the amount spent is not limited to the target. */
  redeemedTotal: Cents;
};

export function summarizeRedemptions(goals: Goal[], monthStats: MonthStat[]): RedemptionSummary {
  const redeemedGoals = goals
    .filter((goal): goal is RedeemedGoal => goal.state === 'redeemed')
    .sort((first, second) => descending(first.redeemedMonth, second.redeemedMonth));
  return {
    redeemedGoals,
    savedTotal: monthStats.at(-1)?.cumulativeSaving ?? 0,
    redeemedTotal: sum(redeemedGoals, (goal) => goal.redeemedAmount),
  };
}
