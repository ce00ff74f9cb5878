import { addMonths, countMonthsBetween, resolveReferenceDay, toCalendarDay, toLocalDate } from './month';
import { LAST_DAY_OF_MONTH } from './schema';

test.each([
  ['2026-12', 1, '2027-01'],
  ['2027-01', -1, '2026-12'],
  ['2026-03', -27, '2023-12'],
])('%s plus %d months is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test('counts months backwards as negative', () => {
  expect(countMonthsBetween('2027-01', '2025-11')).toBe(-14);
});

test.each([
  ['America/Los_Angeles', '2027-01-01T07:30:00Z', { month: '2026-12', day: 31 }],
  ['Australia/Sydney', '2026-12-31T13:30:00Z', { month: '2027-01', day: 1 }],
])('takes the day from local time in %s', (timeZone, timestamp, expectedDay) => {
  setTimeZone(timeZone);

  expect(toCalendarDay(new Date(timestamp))).toEqual(expectedDay);
});

describe.each(['America/Los_Angeles', 'Australia/Sydney'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('keeps midnight on the first in its month', () => {
    expect(toCalendarDay(toLocalDate('2026-03', 1, 0))).toEqual({ month: '2026-03', day: 1 });
  });

  test.each([
    ['2027-02', 28],
    ['2028-02', 29],
    ['2026-12', 31],
  ])('the last day of %s is %d', (month, expectedDay) => {
    expect(resolveReferenceDay(month, LAST_DAY_OF_MONTH)).toBe(expectedDay);
  });
});
