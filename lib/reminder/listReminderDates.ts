import { range } from 'd3-array';

import { addMonths, resolveReferenceDay, toLocalDate, toLocalMonth } from '@/lib/domain/month';
import type { Month, MonthEntry } from '@/lib/domain/schema';

export const REMINDER_HOUR = 9;

/** A date trigger fires once, so with a single notification one skipped month would end all reminders. */
const SCHEDULED_MONTH_COUNT = 12;

/** Returns 09:00 local time on each of the next 12 reference days whose month has no entry. */
export function listReminderDates(entries: MonthEntry[], referenceDay: number, now: Date): Date[] {
  const getReminderDate = (month: Month): Date =>
    toLocalDate(month, resolveReferenceDay(month, referenceDay), REMINDER_HOUR);
  const currentMonth = toLocalMonth(now);
  const firstMonth = getReminderDate(currentMonth) > now ? currentMonth : addMonths(currentMonth, 1);

  return range(SCHEDULED_MONTH_COUNT)
    .map((monthOffset) => addMonths(firstMonth, monthOffset))
    .filter((month) => !entries.some((entry) => entry.month === month))
    .map(getReminderDate);
}
