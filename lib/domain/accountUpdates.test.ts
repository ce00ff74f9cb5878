import fc from 'fast-check';

import { SELECTABLE_ACCOUNT_KINDS } from '@/constants/accountKinds';
import { createLedger } from '@/dev/ledgers/createLedger';
import { createLedgerArbitrary } from '@/test/support/createLedgerArbitrary';

import { sortAccounts } from './account';
import { reopenAccount, reorderAccounts } from './accountUpdates';
import { calculateMonthStats } from './calculateMonthStats';

const listFigures = (ledger) =>
  calculateMonthStats(ledger).map(({ carriedAccountIds, ...figures }) => figures);

test('reopening changes no figure of any month', () => {
  fc.assert(
    fc.property(createLedgerArbitrary(SELECTABLE_ACCOUNT_KINDS), (ledger) => {
      expect(listFigures(reopenAccount(ledger, ledger.accounts[0]))).toEqual(listFigures(ledger));
    }),
  );
});

test('reopening stores a 0 balance only in the first missed entry', () => {
  const ledger = createLedger(
    { '2026-01': { savings: 500_00 }, '2026-03': { checking: 500_00 }, '2026-04': { checking: 500_00 } },
    { accounts: { savings: { archivedFromMonth: '2026-02' } } },
  );

  const { entries } = reopenAccount(ledger, ledger.accounts[0]);

  expect(entries.map(({ balances }) => balances.savings?.amount)).toEqual([500_00, 0, undefined]);
});

test('reopening stores nothing for an account that never had a balance', () => {
  const ledger = createLedger(
    { '2026-03': { checking: 500_00 } },
    { accounts: { savings: { archivedFromMonth: '2026-02' } } },
  );

  expect(reopenAccount(ledger, ledger.accounts[1]).entries).toEqual(ledger.entries);
});

test('reordering a subset keeps the positions of the other accounts', () => {
  const ledger = createLedger({}, { accounts: { checking: {}, debt: {}, savings: {} } });

  const { accounts } = reorderAccounts(ledger, ['savings', 'checking']);

  expect(sortAccounts(accounts).map(({ id }) => id)).toEqual(['savings', 'debt', 'checking']);
});
