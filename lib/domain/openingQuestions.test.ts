import { createEntry, createLedger } from '@/dev/ledgers/createLedger';

import { findOpeningQuestions } from './openingQuestions';
import { recordEntry } from './recordEntry';

const WITHOUT_SAVINGS = { checking: 100_00 };
const WITH_SAVINGS = { checking: 100_00, savings: 500_00 };

/** Returns the months that recording `balances` in `month` asks about. */
function findAskedMonths(table, month, balances, savingsOverrides = {}) {
  const ledger = createLedger(table, { accounts: { savings: savingsOverrides } });
  const updatedLedger = recordEntry(ledger, { entry: createEntry(month, balances) });
  return findOpeningQuestions(ledger, updatedLedger).map((question) => question.emptyMonth);
}

test('asks when a backfill first leaves an account blank', () => {
  expect(findAskedMonths({ '2026-06': WITH_SAVINGS }, '2026-05', WITHOUT_SAVINGS)).toEqual(['2026-05']);
});

test.each(['2026-02', '2026-03', '2026-04'])('does not ask again for a blank in %s', (month) => {
  const table = { '2026-03': WITHOUT_SAVINGS, '2026-06': WITH_SAVINGS };

  expect(findAskedMonths(table, month, WITHOUT_SAVINGS)).toEqual([]);
});

test('asks when an edit clears the balance of the first entry', () => {
  const table = { '2026-05': WITH_SAVINGS, '2026-06': WITH_SAVINGS };

  expect(findAskedMonths(table, '2026-05', WITHOUT_SAVINGS)).toEqual(['2026-05']);
});

test('asks again when the first balance moves into the entry of the last answer', () => {
  const table = { '2026-04': WITHOUT_SAVINGS, '2026-05': WITHOUT_SAVINGS, '2026-06': WITH_SAVINGS };

  expect(findAskedMonths(table, '2026-05', WITH_SAVINGS)).toEqual(['2026-04']);
});

test('does not ask about a month before includeFromMonth', () => {
  const overrides = { includeFromMonth: '2026-06' };

  expect(findAskedMonths({ '2026-06': WITH_SAVINGS }, '2026-05', WITHOUT_SAVINGS, overrides)).toEqual([]);
});

test.each([
  ['before', '2025-12-01T09:00:00.000Z', ['2026-05']],
  ['after', '2026-06-01T09:00:00.000Z', []],
])(
  'a first balance of an account created %s the blank entry (%s) asks about %j',
  (_order, createdAt, expected) => {
    const table = { '2026-05': WITHOUT_SAVINGS };

    expect(findAskedMonths(table, '2026-06', WITH_SAVINGS, { createdAt })).toEqual(expected);
  },
);
