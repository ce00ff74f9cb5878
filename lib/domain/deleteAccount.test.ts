import fc from 'fast-check';

import { SELECTABLE_ACCOUNT_KINDS } from '@/constants/accountKinds';
import { createLedger } from '@/dev/ledgers/createLedger';
import { createLedgerArbitrary } from '@/test/support/createLedgerArbitrary';

import { deleteAccount } from './deleteAccount';
import { findLedgerViolation } from './findLedgerViolation';

test('leaves a valid ledger', () => {
  fc.assert(
    fc.property(createLedgerArbitrary(SELECTABLE_ACCOUNT_KINDS), (ledger) => {
      expect(findLedgerViolation(deleteAccount(ledger, ledger.accounts[0]))).toBeNull();
    }),
  );
});

test('removes only the entries that it leaves empty', () => {
  const ledger = createLedger({ '2026-01': { savings: 1_00 }, '2026-02': { savings: 2_00, checking: 3_00 } });

  const { entries } = deleteAccount(ledger, ledger.accounts[0]);

  expect(entries).toEqual(createLedger({ '2026-02': { checking: 3_00 } }).entries);
});

test('turns the successors of a deleted total into onboarding accounts', () => {
  const ledger = createLedger(
    { '2026-01': { total: 1_00 }, '2026-02': { checking: 2_00 } },
    {
      accounts: {
        total: { archivedFromMonth: '2026-02' },
        checking: { includeFromMonth: '2026-02', isPreexisting: false },
      },
    },
  );

  const { accounts } = deleteAccount(ledger, ledger.accounts[0]);

  expect(accounts).toMatchObject([{ id: 'checking', includeFromMonth: null, isPreexisting: true }]);
});
