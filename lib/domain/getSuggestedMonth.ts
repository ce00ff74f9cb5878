import { addMonths, resolveReferenceDay, type CalendarDay } from './month';
import type { Month } from './schema';

/**
 * Returns the month that Home offers to record. That is the current month, unless the previous one is still
 * missing after older entries and this month's reference day has not come.
 */
export function getSuggestedMonth(latestEntryMonth: Month, today: CalendarDay, referenceDay: number): Month {
  const previousMonth = addMonths(today.month, -1);
  const isBeforeReferenceDay = today.day < resolveReferenceDay(today.month, referenceDay);
  return latestEntryMonth < previousMonth && isBeforeReferenceDay ? previousMonth : today.month;
}
