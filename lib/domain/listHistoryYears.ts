import { group, groups, range } from 'd3-array';

import type { MonthStat } from './calculateMonthStats';
import { calculateChangeBreakdown, type ChangeBreakdown } from './changeBreakdown';
import { addMonths, countMonthsBetween, getYear } from './month';
import type { Goal, Month } from './schema';

/** A longer gap is one item instead of one for each month. */
const MAX_LISTED_GAP_MONTH_COUNT = 3;

export type EntryItem = { type: 'entry'; month: Month; stat: MonthStat; redeemedGoals: Goal[] };
/** The `monthCount` months without an entry that end with `month`. */
export type GapItem = { type: 'gap'; month: Month; monthCount: number };
export type HistoryItem = EntryItem | GapItem;

/** `baseMonth` is the entry from which the change is measured. */
export type YearSummary = ChangeBreakdown & { baseMonth: Month };
export type HistoryYear = { year: number; summary: YearSummary | null; items: HistoryItem[] };

/** Returns the entries, and the gaps between the first entry and `currentMonth`, by year and newest first. */
export function listHistoryYears(monthStats: MonthStat[], goals: Goal[], currentMonth: Month): HistoryYear[] {
  const goalsByEntryMonth = group(
    goals,
    ({ redeemedMonth }) => redeemedMonth && monthStats.find((stat) => stat.month >= redeemedMonth)?.month,
  );
  const allItems = monthStats.flatMap((stat, index): HistoryItem[] => [
    { type: 'entry', month: stat.month, stat, redeemedGoals: goalsByEntryMonth.get(stat.month) ?? [] },
    ...listGapItems(stat.month, monthStats[index + 1]?.month ?? currentMonth),
  ]);
  return groups(allItems.reverse(), (item) => getYear(item.month)).map(([year, items]) => ({
    year,
    summary: summarizeYear(items),
    items,
  }));
}

function listGapItems(previousMonth: Month, nextMonth: Month): GapItem[] {
  const monthCount = countMonthsBetween(previousMonth, nextMonth) - 1;
  if (monthCount > MAX_LISTED_GAP_MONTH_COUNT) {
    return [{ type: 'gap', month: addMonths(nextMonth, -1), monthCount }];
  }
  return range(monthCount).map((index) => ({
    type: 'gap',
    month: addMonths(previousMonth, index + 1),
    monthCount: 1,
  }));
}

/** Returns null if none of `items`, which are sorted newest first, has a change. */
function summarizeYear(items: HistoryItem[]): YearSummary | null {
  const stats = items.flatMap((item) =>
    item.type === 'entry' && item.stat.change !== null ? item.stat : [],
  );
  const oldestStat = stats.at(-1);
  if (!oldestStat) return null;
  return {
    ...calculateChangeBreakdown(stats),
    baseMonth: addMonths(oldestStat.month, -oldestStat.elapsedMonths),
  };
}
