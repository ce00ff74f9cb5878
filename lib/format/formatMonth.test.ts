import { formatRecentMonth, formatReferenceDay } from './formatMonth';

test.each([
  ['2027-01', 'January'],
  ['2026-02', 'February'],
  ['2026-01', 'January 2026'],
  ['2027-02', 'February 2027'],
])('names %s as %s in January 2027', (month, expectedText) => {
  expect(formatRecentMonth(month, '2027-01')).toBe(expectedText);
});

test.each([
  [0, 'Last day'],
  [1, '1st'],
  [12, '12th'],
  [23, '23rd'],
])('formats reference day %d as %s', (referenceDay, expectedText) => {
  expect(formatReferenceDay(referenceDay)).toBe(expectedText);
});
