import fc from 'fast-check';

import { SELECTABLE_ACCOUNT_KINDS } from '@/constants/accountKinds';
import { createLedger } from '@/dev/ledgers/createLedger';
import { createLedgerArbitrary } from '@/test/support/createLedgerArbitrary';

import { calculateMonthStats } from './calculateMonthStats';
import { createRemovalPlan, removeEntry, removeEntryKeepingPaidIn } from './removeEntry';

const listNetWorths = (ledger) =>
  calculateMonthStats(ledger).map(({ month, netWorth }) => ({ month, netWorth }));

describe('removeEntry', () => {
  test('changes the net worth of no other entry', () => {
    fc.assert(
      fc.property(createLedgerArbitrary(SELECTABLE_ACCOUNT_KINDS), (ledger) => {
        const expectedNetWorths = listNetWorths(ledger).filter(({ month }) => month !== '2026-02');

        expect(listNetWorths(removeEntry(ledger, '2026-02'))).toEqual(expectedNetWorths);
      }),
    );
  });

  test('moves a balance with its paidIn into the next entry if that carries it', () => {
    const ledger = createLedger({
      '2026-01': { checking: 100_00, investment: { amount: 900_00, paidIn: 50_00 } },
      '2026-03': { checking: 200_00 },
    });

    const [march] = removeEntry(ledger, '2026-01').entries;

    expect(march.balances).toEqual({
      checking: { amount: 200_00, paidIn: null },
      investment: { amount: 900_00, paidIn: 50_00 },
    });
  });

  test.each([0, 100_00])(
    'keeps the saving after a transfer that left a carried balance of %i cents',
    (amount) => {
      const ledger = createLedger({
        '2026-01': { checking: 1000_00, savings: 5000_00 },
        '2026-02': { checking: 6300_00 - amount, savings: amount },
        '2026-03': { checking: 6600_00 - amount },
      });

      const [, march] = calculateMonthStats(removeEntry(ledger, '2026-02'));

      expect(march.adjustedSaving).toBe(600_00);
    },
  );

  test.each([0, 6000_00])('keeps the saving after a sale with proceeds of %i cents', (proceeds) => {
    const ledger = createLedger(
      {
        '2026-01': { checking: 1000_00, investment: 5000_00 },
        '2026-02': { checking: 1300_00 + proceeds, investment: { amount: 0, paidIn: -proceeds } },
        '2026-03': { checking: 1600_00 + proceeds },
      },
      { accounts: { investment: { archivedFromMonth: '2026-03' } } },
    );

    const [, march] = calculateMonthStats(removeEntry(ledger, '2026-02'));

    expect(march.adjustedSaving).toBe(600_00);
  });

  test('does not reopen an account that was sold before the removed month', () => {
    const ledger = createLedger(
      { '2026-01': { investment: { amount: 0, paidIn: -900_00 } }, '2026-02': { investment: 0 } },
      { accounts: { investment: { archivedFromMonth: '2026-03' } } },
    );

    expect(removeEntry(ledger, '2026-02').accounts).toEqual(ledger.accounts);
  });

  test('does not move a balance into a month in which its account is archived', () => {
    const ledger = createLedger(
      { '2026-01': { savings: 800_00 }, '2026-02': { checking: 800_00 } },
      { accounts: { savings: { archivedFromMonth: '2026-02' } } },
    );

    expect(removeEntry(ledger, '2026-01').entries).toEqual([ledger.entries[1]]);
  });
});

describe('createRemovalPlan', () => {
  test.each([
    ['is 0', { '2026-01': { investment: { amount: 900_00, paidIn: 0 } }, '2026-02': { investment: 950_00 } }],
    ['has no later entry', { '2026-01': { investment: { amount: 900_00, paidIn: 50_00 } } }],
    [
      'moves with its balance',
      { '2026-01': { investment: { amount: 900_00, paidIn: 50_00 } }, '2026-02': { checking: 10_00 } },
    ],
  ])('has no transfer for a paidIn that %s', (_case, table) => {
    expect(createRemovalPlan(createLedger(table), '2026-01').paidInTransfers).toEqual([]);
  });
});

describe('removeEntryKeepingPaidIn', () => {
  test('adds each paidIn to the next balance of its own account', () => {
    const ledger = createLedger({
      '2026-01': { investment: 900_00, property: 5000_00 },
      '2026-02': {
        investment: { amount: 800_00, paidIn: -70_00 },
        property: { amount: 5100_00, paidIn: 100_00 },
      },
      '2026-03': { investment: { amount: 850_00, paidIn: 20_00 }, property: 5200_00 },
    });

    const [, march] = removeEntryKeepingPaidIn(ledger, '2026-02').entries;

    expect(march.balances).toEqual({
      investment: { amount: 850_00, paidIn: -50_00 },
      property: { amount: 5200_00, paidIn: 100_00 },
    });
  });
});
