import type { MonthStat } from './calculateMonthStats';
import { fitSavingsRate, type SavingsRate } from './fitSavingsRate';
import { addMonths } from './month';

export const RECENT_MONTH_COUNT = 12;

/**
 * Fits the saving of the `RECENT_MONTH_COUNT` months up to the latest entry. Returns null if that is the whole
 * history or has too few entries.
 */
export function fitRecentSavingsRate(monthStats: MonthStat[]): SavingsRate | null {
  const latestStat = monthStats.at(-1);
  if (!latestStat) return null;

  const baseMonth = addMonths(latestStat.month, -RECENT_MONTH_COUNT);
  const recentStats = monthStats.filter((stat) => stat.month >= baseMonth);
  return recentStats.length < monthStats.length ? fitSavingsRate(recentStats) : null;
}
