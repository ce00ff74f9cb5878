import fc from 'fast-check';

import { SELECTABLE_ACCOUNT_KINDS } from '@/constants/accountKinds';
import { createLedger } from '@/dev/ledgers/createLedger';
import { createLedgerArbitrary } from '@/test/support/createLedgerArbitrary';

import { calculateMonthStats } from './calculateMonthStats';
import { analyzeKindChange, changeAccountKind } from './changeAccountKind';
import { findLedgerViolation } from './findLedgerViolation';

function getStatAfterChange(table, kind, attribution?) {
  const ledger = createLedger(table);
  return calculateMonthStats(changeAccountKind(ledger, ledger.accounts[0], kind, attribution)).at(-1);
}

test('leaves a valid ledger exactly when no month is reported as invalid', () => {
  fc.assert(
    fc.property(
      createLedgerArbitrary(SELECTABLE_ACCOUNT_KINDS),
      fc.constantFrom(...SELECTABLE_ACCOUNT_KINDS),
      (ledger, kind) => {
        const [account] = ledger.accounts;
        const { invalidMonths } = analyzeKindChange(account, kind, ledger.entries);

        const violation = findLedgerViolation(changeAccountKind(ledger, account, kind));

        expect(violation === null).toBe(invalidMonths.length === 0);
      },
    ),
  );
});

test('subtracts positive balances that become a liability', () => {
  expect(getStatAfterChange({ '2026-01': { checking: 400_00 } }, 'debt').netWorth).toBe(-400_00);
});

test.each(['debt', 'credit_card'])('keeps net worth when an overdraft becomes a %s', (kind) => {
  expect(getStatAfterChange({ '2026-01': { checking: -400_00 } }, kind).netWorth).toBe(-400_00);
});

test('keeps paid-in amounts between investment and property', () => {
  const table = {
    '2026-01': { investment: 1000_00 },
    '2026-02': { investment: { amount: 1250_00, paidIn: 200_00 } },
  };

  expect(getStatAfterChange(table, 'property').adjustedSaving).toBe(200_00);
});

test.each([
  ['paidIn', 300_00],
  ['marketEffect', 0],
])('attributing past changes to %s gives a saving of %i cents', (attribution, expectedSaving) => {
  const table = { '2026-01': { savings: 1000_00 }, '2026-02': { savings: 1300_00 } };

  expect(getStatAfterChange(table, 'investment', attribution).adjustedSaving).toBe(expectedSaving);
});
