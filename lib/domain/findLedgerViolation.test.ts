import { createAccount, createEntry, createGoal, createLedger } from '@/dev/ledgers/createLedger';

import { findLedgerViolation } from './findLedgerViolation';

const LEDGER = createLedger({ '2026-01': { savings: 100_00 } });

test.each([
  [
    'a duplicate account id',
    { accounts: [createAccount('savings'), createAccount('savings')] },
    /not unique/,
  ],
  ['a total beside an account', { accounts: [createAccount('savings'), createAccount('total')] }, /overlaps/],
  [
    'a balance outside the account’s months',
    { accounts: [createAccount('savings', { includeFromMonth: '2026-02' })] },
    /inactive/,
  ],
  ['a balance without an account', { accounts: [] }, /unknown account/],
  ['a duplicate month', { entries: [...LEDGER.entries, ...LEDGER.entries] }, /does not follow/],
  ['an entry without a balance', { entries: [createEntry('2026-01', {})] }, /no balance/],
  ['negative savings', { entries: [createEntry('2026-01', { savings: -1 })] }, /negative/],
  [
    'paidIn on savings',
    { entries: [createEntry('2026-01', { savings: { amount: 1, paidIn: 1 } })] },
    /paidIn/,
  ],
  [
    'a reached goal without its month',
    { goals: [createGoal('car', { target: 1, startMonth: '2026-01', state: 'reached' })] },
    /contradict/,
  ],
])('finds %s', (_name, overrides, expectedViolation) => {
  expect(findLedgerViolation({ ...LEDGER, ...overrides })).toMatch(expectedViolation);
});
