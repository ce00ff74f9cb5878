import { createAccount, createLedger } from '@/dev/ledgers/createLedger';

import { findPaidInCorrection, getPaidInStartMonth, suggestNextPaidIn } from './paidInCorrection';

const createBalances = (paidIn) => ({ investment: { amount: 1000_00, paidIn } });
const OTHER_BALANCES = { checking: 100_00 };

function findCorrection(table, month) {
  return findPaidInCorrection(createLedger(table).entries, createAccount('investment'), month);
}

test('paidIn covers the entries that carried the account', () => {
  const { entries } = createLedger({ '2026-01': createBalances(null), '2026-02': OTHER_BALANCES });

  expect(getPaidInStartMonth(entries, 'investment', '2026-03')).toBe('2026-01');
});

test('the paidIn of a first balance covers the time since the previous entry', () => {
  const { entries } = createLedger({ '2026-01': OTHER_BALANCES });

  expect(getPaidInStartMonth(entries, 'investment', '2026-04')).toBe('2026-01');
});

test.each([
  [600_00, 200_00, 400_00],
  [600_00, -100_00, 700_00],
  [600_00, null, 600_00],
  [null, 200_00, null],
])('a next paidIn of %s with %s added in its gap becomes %s', (storedPaidIn, addedPaidIn, expected) => {
  const table = { '2026-01': createBalances(null), '2026-04': createBalances(storedPaidIn) };

  expect(suggestNextPaidIn(findCorrection(table, '2026-02'), addedPaidIn)).toBe(expected);
});

test('the paidIn of a cleared balance moves into the next balance', () => {
  const table = {
    '2026-01': createBalances(null),
    '2026-02': createBalances(150_00),
    '2026-03': createBalances(200_00),
  };

  expect(suggestNextPaidIn(findCorrection(table, '2026-02'), null)).toBe(350_00);
});

test('the paidIn of the first entry never moves', () => {
  const table = { '2026-01': createBalances(150_00), '2026-02': createBalances(200_00) };

  expect(findCorrection(table, '2026-01')).toBeNull();
});

test('backfilling the month before does not change a stored paidIn', () => {
  expect(findCorrection({ '2026-02': createBalances(200_00) }, '2026-01')).toBeNull();
});

test('backfilling the month before offers to fill an empty paidIn', () => {
  expect(findCorrection({ '2026-02': createBalances(null) }, '2026-01')).toMatchObject({ month: '2026-02' });
});
