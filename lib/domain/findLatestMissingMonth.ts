import { MIN_MONTH } from '@/constants/limits';

import { addMonths } from './month';
import type { Month, MonthEntry } from './schema';

/** Returns the latest month up to `currentMonth` that has no entry, or `MIN_MONTH` if all have one. */
export function findLatestMissingMonth(entries: MonthEntry[], currentMonth: Month): Month {
  const enteredMonths = new Set(entries.map((entry) => entry.month));
  let month = currentMonth;
  while (enteredMonths.has(month) && month > MIN_MONTH) month = addMonths(month, -1);
  return month;
}
