import fc from 'fast-check';

import { SELECTABLE_ACCOUNT_KINDS } from '@/constants/accountKinds';
import { createLedger } from '@/dev/ledgers/createLedger';
import { createLedgerArbitrary } from '@/test/support/createLedgerArbitrary';

import { calculateMonthStats } from './calculateMonthStats';
import { summarizeAccounts } from './summarizeAccounts';

test('assets minus liabilities equal the latest net worth', () => {
  fc.assert(
    fc.property(createLedgerArbitrary(SELECTABLE_ACCOUNT_KINDS), (ledger) => {
      const { assetTotal, liabilityTotal } = summarizeAccounts(ledger.accounts, ledger.entries);

      expect(assetTotal - liabilityTotal).toBe(calculateMonthStats(ledger).at(-1)?.netWorth ?? 0);
    }),
  );
});

test('counts an overdraft as a liability without a share', () => {
  const { accounts, entries } = createLedger({ '2026-01': { checking: -200_00, savings: 900_00 } });

  expect(summarizeAccounts(accounts, entries)).toMatchObject({
    liabilityTotal: 200_00,
    kindShares: [{ kind: 'savings', percentage: 100 }],
  });
});
