import { createLedger } from '@/dev/ledgers/createLedger';

import { describeMissingMonths, describeRecordedPeriod } from './describeLedger';

function createMonthsLedger(months) {
  return createLedger(Object.fromEntries(months.map((month) => [month, { total: 100_00 }])));
}

test.each([
  [[], 'No month recorded yet'],
  [['2026-03'], 'March 2026'],
  [['2025-11', '2026-03'], 'November 2025 to March 2026'],
])('describes the period of %j', (months, expectedText) => {
  expect(describeRecordedPeriod(createMonthsLedger(months))).toBe(expectedText);
});

test.each([
  [['2026-01'], null],
  [['2026-01', '2026-02'], 'February 2026 is not in the backup and will be removed.'],
  [['2025-12', '2026-02'], 'February 2026 and 1 earlier month are not in the backup and will be removed.'],
])('names the months of %j that a backup of January 2026 lacks', (months, expectedText) => {
  expect(describeMissingMonths(createMonthsLedger(months), createMonthsLedger(['2026-01']))).toBe(
    expectedText,
  );
});
