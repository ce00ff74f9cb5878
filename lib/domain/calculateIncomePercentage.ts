import { sum } from 'd3-array';

import type { MonthStat } from './calculateMonthStats';
import type { SavingsRate } from './fitSavingsRate';

export const MIN_INCOME_COUNT = 3;

/** In unrounded percent. */
export type IncomePercentage = { percentage: number; lowerBound: number; upperBound: number };

/** Returns `savingsRate` as a share of mean income; null for too few incomes or a mean that is not positive. */
export function calculateIncomePercentage(
  monthStats: MonthStat[],
  savingsRate: SavingsRate | null,
): IncomePercentage | null {
  const incomes = monthStats.map((stat) => stat.netIncome).filter((income) => income !== null);
  if (!savingsRate || incomes.length < MIN_INCOME_COUNT) return null;

  const meanIncome = sum(incomes) / incomes.length;
  if (meanIncome <= 0) return null;
  return {
    percentage: (100 * savingsRate.rate) / meanIncome,
    lowerBound: (100 * savingsRate.lowerBound) / meanIncome,
    upperBound: (100 * savingsRate.upperBound) / meanIncome,
  };
}
