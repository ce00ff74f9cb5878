import { pairs } from 'd3-array';

import { addMonths, countMonthsBetween, MONTHS_PER_YEAR, type CalendarDay } from '@/lib/domain/month';
import type { Month } from '@/lib/domain/schema';

import { createCellError, type Table } from './table';

/** A month name before a number that can be a year or a day, such as `Sep 15`. An apostrophe marks a year. */
const YEAR_OR_DAY = /^\D+[^\d'’]([0-2]\d|3[01])$/;
const RECENT_MONTH_COUNT = 120;

/** Throws if dates such as `Sep 15`, which `daysByCell` holds as years, are more likely days without a year. */
export function checkShortYears(
  table: Table,
  daysByCell: Map<string, CalendarDay>,
  currentMonth: Month,
): void {
  const dates = [...daysByCell].filter(([cell]) => YEAR_OR_DAY.test(cell));
  const [firstCell] = dates[0] ?? [];
  if (!firstCell) return;

  const months = dates.map(([, { month }]) => month);
  const oldestRecentMonth = addMonths(currentMonth, -RECENT_MONTH_COUNT);
  const hasRecentMonth = months.some((month) => oldestRecentMonth <= month && month <= currentMonth);
  if (hasRecentMonth && !pairs(months).some(isYearJump)) return;

  const rowIndex = table.rows.findIndex((row) => row[table.dateIndex] === firstCell);
  const predicate =
    'could end in a day or a year. Write the dates with a full year, like 2026-01-31 or Jan 2026.';
  throw createCellError(table, rowIndex, table.dateIndex, predicate);
}

/** Returns true if the month names are consecutive but the months are not, as in `Dec 15` and `Jan 15`. */
function isYearJump([month, nextMonth]: [Month, Month]): boolean {
  const distance = Math.abs(countMonthsBetween(month, nextMonth));
  const hasConsecutiveNames = [1, MONTHS_PER_YEAR - 1].includes(distance % MONTHS_PER_YEAR);
  return hasConsecutiveNames && distance > 1;
}
