import { createLedger } from '@/dev/ledgers/createLedger';

import { listPaidInTransfers, removeEntry, removeEntryKeepingPaidIn } from './removeEntry';

describe('removeEntry', () => {
  test('moves an earliest balance into the next entry if that carries it', () => {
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

  test('does not move a balance that has an earlier one', () => {
    const ledger = createLedger({
      '2026-01': { savings: 800_00 },
      '2026-02': { savings: 900_00 },
      '2026-03': { checking: 200_00 },
    });

    expect(removeEntry(ledger, '2026-02').entries).toEqual([ledger.entries[0], ledger.entries[2]]);
  });

  test('does not move a balance into a month in which its account is archived', () => {
    const ledger = createLedger(
      { '2026-01': { savings: 800_00 }, '2026-02': { checking: 800_00 } },
      { accounts: { savings: { archivedFromMonth: '2026-02' } } },
    );

    expect(removeEntry(ledger, '2026-01').entries).toEqual([ledger.entries[1]]);
  });
});

describe('listPaidInTransfers', () => {
  test.each([
    ['is 0', { '2026-01': { investment: { amount: 900_00, paidIn: 0 } }, '2026-02': { investment: 950_00 } }],
    ['has no later entry', { '2026-01': { investment: { amount: 900_00, paidIn: 50_00 } } }],
    [
      'moves with its balance',
      { '2026-01': { investment: { amount: 900_00, paidIn: 50_00 } }, '2026-02': { checking: 10_00 } },
    ],
  ])('omits a paidIn that %s', (_case, table) => {
    expect(listPaidInTransfers(createLedger(table), '2026-01')).toEqual([]);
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
      '2026-03': { investment: { amount: 850_00, paidIn: 20_00 } },
      '2026-04': { property: 5200_00 },
    });

    const [, march, april] = removeEntryKeepingPaidIn(ledger, '2026-02').entries;

    expect(march.balances).toEqual({ investment: { amount: 850_00, paidIn: -50_00 } });
    expect(april.balances).toEqual({ property: { amount: 5200_00, paidIn: 100_00 } });
  });
});
