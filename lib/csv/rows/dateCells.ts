import { isValid } from 'date-fns/isValid';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { parse } from 'date-fns/parse';

import { toCalendarDay, type CalendarDay } from '@/lib/domain/month';

export type DateOrder = 'dayFirst' | 'monthFirst';
export type AmbiguousDate = { text: string } & Record<DateOrder, CalendarDay>;

const MONTH_NAME_LOCALES = [enUS, de, fr, es];
/** date-fns puts a two-digit year within 50 years of this date, which gives 1970 to 2069. */
const REFERENCE_DATE = new Date(2020, 0, 1);

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const TIME_OF_DAY = /[T ]\d\d?:\d\d.*$/i;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b/i;
/** An abbreviation that spreadsheets write and date-fns does not know. */
const GERMAN_MARCH = /mrz/i;
const MONTH_NAME = /[a-zà-ü]{3,}/i;

/** date-fns patterns by shape, in which `Y` is four digits, `N` is one or two, and `M` is a word. */
const PATTERNS = new Map<string, string | Record<DateOrder, string>>([
  ['Y N', 'yyyy M'],
  ['Y N N', 'yyyy M d'],
  ['Y M', 'yyyy MMMM'],
  ['Y M N', 'yyyy MMMM d'],
  ['N Y', 'M yyyy'],
  ['M Y', 'MMMM yyyy'],
  ['M N', 'MMMM yy'],
  ['M N Y', 'MMMM d yyyy'],
  ['M N N', 'MMMM d yy'],
  ['N M Y', 'd MMMM yyyy'],
  ['N M N', 'd MMMM yy'],
  ['N N Y', { dayFirst: 'd M yyyy', monthFirst: 'M d yyyy' }],
  ['N N N', { dayFirst: 'd M yy', monthFirst: 'M d yy' }],
]);

/** Returns what `cell` means in each date order. A date without a day is the first of its month. */
function parseDateCell(cell: string): Record<DateOrder, CalendarDay | null> {
  const text = cell
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(GERMAN_MARCH, 'Mär')
    .replace(MONTH_NAME, ' $& ')
    .replace(/[-–/.,'’\s]+/g, ' ')
    .trim();
  const shape = text.replace(MONTH_NAME, 'M').replace(/[12]\d{3}/, 'Y');
  const pattern = PATTERNS.get(shape.replace(/\d\d?/g, 'N'));
  if (typeof pattern === 'object') {
    return { dayFirst: parseDay(text, pattern.dayFirst), monthFirst: parseDay(text, pattern.monthFirst) };
  }
  const isDayWithoutYear = pattern === 'MMMM yy' && ORDINAL_SUFFIX.test(cell);
  const day = pattern && !isDayWithoutYear ? parseDay(text, pattern) : null;
  return { dayFirst: day, monthFirst: day };
}

function parseDay(text: string, pattern: string): CalendarDay | null {
  // date-fns also accepts one digit for `yy`, which would read `Jan 1` as January 2001.
  if (pattern.endsWith(' yy') && !/\d\d$/.test(text)) return null;
  for (const locale of pattern.includes('MMMM') ? MONTH_NAME_LOCALES : [enUS]) {
    const date = parse(text, pattern, REFERENCE_DATE, { locale });
    if (isValid(date)) return toCalendarDay(date);
  }
  return null;
}

export function isDateCell(cell: string): boolean {
  // An amount such as `2026.10` has the shape of a year and a month.
  if (cell === '' || /^-?\d+(?:[.,]\d\d?)?$/.test(cell)) return false;
  const { dayFirst, monthFirst } = parseDateCell(cell);
  return dayFirst !== null || monthFirst !== null;
}

export function isMonthName(cell: string): boolean {
  return !/\d/.test(cell) && isDateCell(`${cell} ${REFERENCE_DATE.getFullYear()}`);
}

/**
 * Parses all `cells` in one order: `dateOrder`, or else the one in which more of them are valid. Invalid cells
 * are missing from `daysByCell`. `ambiguousDate` is an example if both orders fit and give different days.
 */
export function parseDateCells(
  cells: string[],
  dateOrder?: DateOrder,
): { daysByCell: Map<string, CalendarDay>; ambiguousDate?: AmbiguousDate } {
  const days = { dayFirst: new Map<string, CalendarDay>(), monthFirst: new Map<string, CalendarDay>() };
  let ambiguousDate: AmbiguousDate | undefined;
  for (const text of new Set(cells)) {
    const { dayFirst, monthFirst } = parseDateCell(text);
    if (dayFirst) days.dayFirst.set(text, dayFirst);
    if (monthFirst) days.monthFirst.set(text, monthFirst);
    if (dayFirst && monthFirst && dayFirst.month !== monthFirst.month) {
      ambiguousDate ??= { text, dayFirst, monthFirst };
    }
  }
  if (dateOrder) return { daysByCell: days[dateOrder] };
  if (days.dayFirst.size === days.monthFirst.size) return { daysByCell: days.dayFirst, ambiguousDate };
  return { daysByCell: days.dayFirst.size > days.monthFirst.size ? days.dayFirst : days.monthFirst };
}
