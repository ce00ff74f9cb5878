import {
  countMonthsBetween,
  getMonthNumber,
  getYear,
  MONTHS_PER_YEAR,
  type CalendarDay,
} from '@/lib/domain/month';
import { LAST_DAY_OF_MONTH, type Month } from '@/lib/domain/schema';

// Not from Intl, which follows the region's calendar: th-TH prints the year 2569.
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd', 21: 'st', 22: 'nd', 23: 'rd' };

/** Returns, for example, `March`. */
export function formatMonthName(month: Month): string {
  return String(MONTH_NAMES[getMonthNumber(month) - 1]);
}

/** Returns, for example, `Mar`. */
export function formatShortMonthName(month: Month): string {
  return formatMonthName(month).slice(0, 3);
}

/** Returns, for example, `March 2026`. */
export function formatMonth(month: Month): string {
  return `${formatMonthName(month)} ${getYear(month)}`;
}

/** Returns, for example, `Mar 2026`. */
export function formatShortMonth(month: Month): string {
  return `${formatShortMonthName(month)} ${getYear(month)}`;
}

/** Omits the year for the twelve months that end with `currentMonth`, where the name is unambiguous. */
export function formatRecentMonth(month: Month, currentMonth: Month): string {
  const ageInMonths = countMonthsBetween(month, currentMonth);
  return ageInMonths >= 0 && ageInMonths < MONTHS_PER_YEAR ? formatMonthName(month) : formatMonth(month);
}

/** Returns, for example, `28 February`. */
export function formatCalendarDay({ month, day }: CalendarDay): string {
  return `${day} ${formatMonthName(month)}`;
}

/** Returns, for example, `1st` or `Last day`. */
export function formatReferenceDay(referenceDay: number): string {
  if (referenceDay === LAST_DAY_OF_MONTH) return 'Last day';
  return `${referenceDay}${ORDINAL_SUFFIXES[referenceDay] ?? 'th'}`;
}
