import { createLedger } from '@/dev/ledgers/createLedger';
import {
  ACCOUNT_LINES,
  createLines,
  importLines,
  listNames,
  listNetWorths,
  listSavings,
  NEW_LEDGER,
  previewImport,
} from '@/test/support/csvImport';

describe('a total and accounts', () => {
  const LATER_TOTAL = createLedger({ '2026-04': { total: 1900_00 } });

  test('deletes a total that has no balance', () => {
    expect(listNames(importLines(NEW_LEDGER, ACCOUNT_LINES))).toEqual(['Cash', 'Loan']);
  });

  test('converts an earlier total without a jump in saving', () => {
    const ledger = importLines(createLedger({ '2025-12': { total: 700_00 } }), ACCOUNT_LINES);

    expect(listSavings(ledger)).toEqual([300_00, 300_00, 300_00]);
  });

  test('replaces a total whose months are all in the file', () => {
    const ledger = importLines(createLedger({ '2026-03': { total: 1500_00 } }), ACCOUNT_LINES);

    expect(listNetWorths(ledger)).toEqual([1000_00, 1300_00, 1600_00]);
  });

  test('sums the accounts if a later month has only a total', () => {
    const ledger = importLines(LATER_TOTAL, ACCOUNT_LINES);

    expect(ledger.entries.map(({ balances }) => balances.total.amount)).toEqual([
      1000_00, 1300_00, 1600_00, 1900_00,
    ]);
  });

  test('records no sale for a closed investment that is summed into the total', () => {
    const lines = createLines('Cash,Fund', ['900,1000', '2200,'], '2026-04');

    expect(listNames(importLines(LATER_TOTAL, lines, { keepsTotal: true }))).toEqual(['Total', 'Cash']);
  });

  test('removes a later total if the user prefers the accounts', () => {
    const ledger = importLines(LATER_TOTAL, ACCOUNT_LINES, { keepsTotal: false });

    expect(listNetWorths(ledger)).toEqual([1000_00, 1300_00, 1600_00]);
  });

  test('imports a total only before the first stored account balance', () => {
    const lines = ['Month,Net worth', '2026-01,1000', '2026-02,1300', '2026-03,5', '2026-04,5'];

    expect(listSavings(importLines(createLedger({ '2026-03': { cash: 1600_00 } }), lines))).toEqual([
      300_00, 300_00,
    ]);
  });

  test('counts a selected total only before the accounts of its file start', () => {
    const lines = ['Month,Cash,Total', '2026-01,,1000', '2026-02,1300,1300'];
    const ledger = importLines(NEW_LEDGER, lines, { answers: { Total: { isIncluded: true } } });

    expect(listNetWorths(ledger)).toEqual([1000_00, 1300_00]);
  });
});

describe('a file that is far from the stored total', () => {
  const TOTALS = { '2026-02': { total: 52000_00 }, '2026-03': { total: 52300_00 } };
  const LEDGER = createLedger(TOTALS);
  const SAVINGS_LINES = createLines('Savings', [5000, 5000, 5000, 5100]);

  test.each([
    ['one account in its months', SAVINGS_LINES],
    ['one account before it', createLines('Savings', [5000, 5000], '2025-12')],
    ['one account after it', createLines('Savings', [5000, 5000], '2026-04')],
    ['an unnamed balance', createLines('Balance', [5000, 5000, 5000])],
  ])('changes nothing with %s', (_name, lines) => {
    expect(importLines(LEDGER, lines)).toEqual(LEDGER);
  });

  test('reports both amounts', () => {
    expect(previewImport(LEDGER, SAVINGS_LINES).totalMismatch).toMatchObject({
      stored: { month: '2026-03', netWorth: 52300_00 },
      imported: { month: '2026-03', netWorth: 5000_00 },
    });
  });

  test('replaces the total if the user prefers the file', () => {
    const ledger = importLines(LEDGER, SAVINGS_LINES, { keepsTotal: false });

    expect(listNetWorths(ledger)).toEqual([5000_00, 5000_00, 5000_00, 5100_00]);
  });

  test('stays mismatched in a repeated import after a later account was closed', () => {
    const ledger = createLedger(
      { ...TOTALS, '2026-04': { checking: 52600_00 } },
      { accounts: { total: { archivedFromMonth: '2026-04' }, checking: { includeFromMonth: '2026-04' } } },
    );
    const lines = createLines('Cash,Savings', ['5000,', '5000,', '5000,40000', '45000,'], '2026-02');

    expect(previewImport(importLines(ledger, lines), lines).totalMismatch).not.toBeNull();
  });

  test('updates only the accounts after a converted total', () => {
    const converted = { includeFromMonth: '2026-04', isPreexisting: false };
    const ledger = createLedger(
      { ...TOTALS, '2026-04': { checking: 47500_00, savings: 5000_00 } },
      { accounts: { total: { archivedFromMonth: '2026-04' }, checking: converted, savings: converted } },
    );

    expect(listNetWorths(importLines(ledger, SAVINGS_LINES))).toEqual([52000_00, 52300_00, 52600_00]);
  });
});

describe('accounts that follow a total', () => {
  const LEDGER = createLedger({ '2025-11': { total: 7400_00 }, '2025-12': { total: 7700_00 } });
  const TOTAL_LINES = createLines('Total', [7400, 7700], '2025-11');

  test.each([
    ['Pension', '40000'],
    ['House,Mortgage', '300000,240000'],
    ['Pension,Fund,House,Mortgage', '40000,25000,300000,200000'],
  ])('does not count %s outside the total as saving', (header, cells) => {
    const lines = createLines(`Cash,Savings,${header}`, [`3000,5000,${cells}`, `3300,5000,${cells}`]);

    expect(listSavings(importLines(LEDGER, lines))).toEqual([300_00, 300_00, 300_00]);
  });

  test('applies the answer instead of the guess', () => {
    const ledger = importLines(LEDGER, createLines('Cash,Savings', ['8000,5000']), { outsideTotalNames: [] });

    expect(listSavings(ledger)).toEqual([300_00, 5300_00]);
  });

  test('needs no answer after an ordinary change', () => {
    const { conversion } = previewImport(LEDGER, createLines('Cash,Savings', ['3100,5000']));

    expect(conversion.isUnusual).toBe(false);
  });

  test.each([40000_00, 100_00])(
    'keeps the stored answer for %i cents when earlier totals are imported',
    (savings) => {
      const accounts = {
        checking: { includeFromMonth: '2026-01', isPreexisting: false },
        savings: { includeFromMonth: '2026-01', isPreexisting: true },
      };
      const ledger = createLedger({ '2026-01': { checking: 8000_00, savings } }, { accounts });

      expect(listSavings(importLines(ledger, TOTAL_LINES))).toEqual([300_00, 300_00]);
    },
  );

  test.each(['Balance', 'Amount', 'Value (USD)', 'Kontostand'])(
    'takes a lone %s column as their total',
    (header) => {
      const ledger = createLedger({ '2026-02': { checking: 3000_00, savings: 5000_00 } });

      expect(listNetWorths(importLines(ledger, createLines(header, [7700])))).toEqual([7700_00, 8000_00]);
    },
  );
});

test('matches a lone Balance column to the account with equal balances', () => {
  const ledger = createLedger({ '2026-02': { checking: 3000_00, savings: 5000_00 } });

  expect(previewImport(ledger, createLines('Balance', [5000], '2026-02')).warnings).toEqual([]);
});
