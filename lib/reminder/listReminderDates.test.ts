import { createEntry } from '@/dev/ledgers/createLedger';
import { LAST_DAY_OF_MONTH } from '@/lib/domain/schema';

import { listReminderDates } from './listReminderDates';

test('lists one date in each of 12 months', () => {
  const dates = listReminderDates([], 15, new Date(2027, 0, 20));

  expect(dates.map((date) => date.getMonth())).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 0]);
});

test('includes the reference day until 09:00', () => {
  const [firstDate] = listReminderDates([], 15, new Date(2027, 0, 15, 8, 59));

  expect(firstDate).toEqual(new Date(2027, 0, 15, 9));
});

test('omits the reference day from 09:00', () => {
  const [firstDate] = listReminderDates([], 15, new Date(2027, 0, 15, 9));

  expect(firstDate).toEqual(new Date(2027, 1, 15, 9));
});

test('omits a month with an entry', () => {
  const [firstDate] = listReminderDates([createEntry('2027-01', {})], 15, new Date(2027, 0, 8));

  expect(firstDate).toEqual(new Date(2027, 1, 15, 9));
});

test.each([
  [2027, 28],
  [2028, 29],
])('resolves the last day of February %i to day %i', (year, expectedDay) => {
  const [firstDate] = listReminderDates([], LAST_DAY_OF_MONTH, new Date(year, 0, 31, 12));

  expect(firstDate).toEqual(new Date(year, 1, expectedDay, 9));
});

test.each([
  ['America/Los_Angeles', ['2027-03-10T17:00:00.000Z', '2027-04-10T16:00:00.000Z']],
  ['Australia/Sydney', ['2027-03-09T22:00:00.000Z', '2027-04-09T23:00:00.000Z']],
])('keeps 09:00 across the daylight-saving change in %s', (timeZone, expectedTimes) => {
  setTimeZone(timeZone);

  const dates = listReminderDates([], 10, new Date(2027, 2, 1));

  expect(dates.slice(0, 2).map((date) => date.toISOString())).toEqual(expectedTimes);
});
