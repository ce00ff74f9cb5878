import { randomUUID } from 'node:crypto';

import { createLedger } from '@/dev/ledgers/createLedger';

import { convertTotal } from './convertTotal';

const ledger = createLedger(
  { '2026-11': { total: 4700_00 }, '2026-12': { total: 5000_00 } },
  { entries: { '2026-12': { note: 'Bonus', netIncome: 3000_00 } } },
);

function convertToChecking(initialLedger, month) {
  const accounts = [{ name: 'Checking', kind: 'checking', amount: 5100_00, isOutsideTotal: false }];
  return convertTotal(initialLedger, { month, accounts, timestamp: '2027-01-08T10:00:00.000Z' }, randomUUID);
}

test('ends the total in the month in which the accounts start', () => {
  expect(convertToChecking(ledger, '2027-01').accounts).toMatchObject([
    { kind: 'total', archivedFromMonth: '2027-01' },
    { kind: 'checking', includeFromMonth: '2027-01', isPreexisting: false },
  ]);
});

test('replaces only the balances of the latest entry', () => {
  const latestEntry = convertToChecking(ledger, '2026-12').entries.at(-1);

  expect(latestEntry).toMatchObject({ month: '2026-12', note: 'Bonus', netIncome: 3000_00 });
  expect(Object.values(latestEntry.balances)).toEqual([{ amount: 5100_00, paidIn: null }]);
});

test.each([
  ['no entry', {}],
  ['only the replaced entry', { '2026-12': { total: 5000_00 } }],
])('deletes a total with %s and adds onboarding accounts', (_description, table) => {
  const shortLedger = createLedger(table, { accounts: { total: {} } });

  expect(convertToChecking(shortLedger, '2026-12').accounts).toMatchObject([
    { kind: 'checking', includeFromMonth: null, isPreexisting: true },
  ]);
});
