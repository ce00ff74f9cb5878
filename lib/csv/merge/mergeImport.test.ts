import { range } from 'd3-array';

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

describe('accounts', () => {
  test('decides the sign of each debt separately', () => {
    const ledger = importLines(NEW_LEDGER, ['Month,Cash,Loan,Card', '2026-01,1000,300,-200']);

    expect(listNetWorths(ledger)).toEqual([500_00]);
  });

  test('matches an existing account by name', () => {
    const ledger = importLines(createLedger({ '2026-04': { cash: 1 } }), ['Month,CASH', '2026-01,5']);

    expect(listNames(ledger)).toEqual(['Cash']);
  });

  test('matches a renamed account by its balances', () => {
    const ledger = createLedger({ '2026-01': { wallet: 5_00 }, '2026-02': { wallet: 6_00 } });

    expect(importLines(ledger, ['Month,Cash', '2026-01,5', '2026-02,6'])).toEqual(ledger);
  });

  test('keeps the note, income and other balances of an existing month', () => {
    const entries = { '2026-01': { note: 'Moved', netIncome: 9_00 } };
    const createStoredLedger = (cash) => createLedger({ '2026-01': { cash, savings: 2_00 } }, { entries });

    expect(importLines(createStoredLedger(1_00), ['Month,Cash', '2026-01,5'])).toEqual(
      createStoredLedger(5_00),
    );
  });

  test('reopens an archived account without changing the months that it missed', () => {
    const ledger = createLedger(
      { '2026-01': { cash: 1_00, savings: 5_00 }, '2026-02': { cash: 6_00 } },
      { accounts: { savings: { archivedFromMonth: '2026-02' } } },
    );

    expect(listNetWorths(importLines(ledger, ['Month,Cash,Savings', '2026-03,4,3']))).toEqual([
      6_00, 6_00, 7_00,
    ]);
  });

  test.each([
    ['opened by a transfer', ['1000,', '1300,', '600,1000', '900,1000']],
    ['held before it was tracked', ['1000,', '1300,', '1600,9000', '1900,9000']],
    ['closed by a transfer', ['1000,500', '1300,500', '2100,', '2400,']],
    ['closed in the last month', ['1000,500', '1300,500', '1600,500', '2400,']],
    ['not filled in for the last month', ['1000,500', '1300,500', '1600,500', '1900,']],
    ['not filled in for the last two months', ['1000,9000', '1300,9000', '1600,', '1900,']],
    ['filled in only once', ['1000,9000', '1300,', '1600,', '1900,']],
  ])('keeps a saving of 300 with an account %s', (_name, cells) => {
    const lines = createLines('Cash,Savings', cells);

    expect(listSavings(importLines(NEW_LEDGER, lines))).toEqual([300_00, 300_00, 300_00]);
  });

  test('closes a repaid loan whose last instalment is within the monthly variation', () => {
    const lines = createLines('Cash,Loan', ['1000,900', '1400,600', '1000,300', '1300,', '2000,', '1900,']);

    expect(listNetWorths(importLines(NEW_LEDGER, lines)).at(-1)).toBe(1900_00);
  });
});

describe.each(['', '0', '$ -'])('unused cells that hold "%s"', (placeholder) => {
  test.each([
    [
      'a bought house',
      'Cash,House,Mortgage',
      ['70000,_,_', '70300,_,_', '10600,300000,240000', '10900,300000,240000'],
    ],
    ['a sold fund', 'Cash,Brokerage', ['1000,20000', '1300,20000', '21600,_', '21900,_']],
    ['older savings', 'Cash,Savings', ['1000,_', '1300,_', '1600,20000', '1900,20000']],
    [
      'an unfinished last month',
      'Cash,Savings,Loan',
      ['1000,5000,90000', '1300,5000,90000', '1600,5000,90000', '1900,_,_'],
    ],
    [
      'a house sold in the last month',
      'Cash,House,Loan',
      ['1000,90000,50000', '1300,90000,50000', '1600,90000,50000', '41900,_,_'],
    ],
  ])('keep a saving of 300 with %s', (_name, header, rows) => {
    const lines = createLines(header, rows).map((line) => line.split('_').join(placeholder));

    expect(listSavings(importLines(NEW_LEDGER, lines))).toEqual([300_00, 300_00, 300_00]);
  });

  test('make the gain of a sale a market effect', () => {
    const lines = createLines('Cash,House', [
      '1000,300000',
      `321300,${placeholder}`,
      `321600,${placeholder}`,
    ]);
    const ledger = importLines(NEW_LEDGER, lines, { answers: { House: { proceeds: 320000_00 } } });

    expect(listSavings(ledger)).toEqual([300_00, 300_00]);
  });
});

describe('paid-in amounts', () => {
  const FUND_LINES = ['Month,Investment', '2026-01,1000', '2026-02,1250', '2026-04,1700'];
  const answers = { Investment: { monthlyPaidIn: 200_00 } };

  test('counts every change as market effect without an answer', () => {
    expect(listSavings(importLines(NEW_LEDGER, FUND_LINES))).toEqual([0, 0]);
  });

  test('applies the answer to each elapsed month', () => {
    expect(listSavings(importLines(NEW_LEDGER, FUND_LINES, { answers }))).toEqual([200_00, 400_00]);
  });

  test('counts a value that falls to 0 and returns as sold and bought', () => {
    const lines = createLines('Cash,Investment', ['1000,5000', '6300,0', '6600,0', '900,6000']);

    expect(listSavings(importLines(NEW_LEDGER, lines, { answers }))).toEqual([300_00, 300_00, 300_00]);
  });

  test.each(['', '0'])(
    'keeps the stored proceeds when a sale that ends in "%s" is imported again',
    (cell) => {
      const lines = createLines('Cash,House', ['1000,300000', `321300,${cell}`]);
      const ledger = importLines(NEW_LEDGER, lines, { answers: { House: { proceeds: 320000_00 } } });

      expect(previewImport(ledger, lines)).toMatchObject({ mergedLedger: ledger, sales: [] });
    },
  );

  test('does not count a stored amount twice when the file fills its gap', () => {
    const ledger = createLedger({
      '2026-01': { investment: 1000_00 },
      '2026-04': { investment: { amount: 1700_00, paidIn: 650_00 } },
    });

    expect(listSavings(importLines(ledger, FUND_LINES, { answers }))).toEqual([200_00, 450_00]);
  });
});

describe('preview', () => {
  test('classifies months as new, changed or unchanged', () => {
    const ledger = createLedger({ '2026-01': { cash: 1_00 }, '2026-02': { cash: 9_00 } });
    const { months } = previewImport(ledger, ['Month,Cash', '2026-01,1', '2026-02,2', '2026-03,3']);

    expect(months.map(({ status }) => status)).toEqual(['unchanged', 'changed', 'new']);
  });

  test('lists a later month into which an imported balance is carried', () => {
    const { months } = previewImport(createLedger({ '2026-06': { savings: 1_00 } }), [
      'Month,Cash',
      '2026-01,2',
    ]);

    expect(months.at(-1)).toMatchObject({ month: '2026-06', storedNetWorth: 1_00, netWorth: 3_00 });
  });

  test('marks a difference from the file’s total beyond rounding', () => {
    const { months } = previewImport(NEW_LEDGER, ['Month,A,B,Total', '2026-01,10,10,21', '2026-02,30,10,20']);

    expect(months.map(({ differsFromFileTotal }) => differsFromFileTotal)).toEqual([false, true]);
  });

  test('warns about an existing account that no series matches', () => {
    const { warnings } = previewImport(createLedger({ '2026-01': { wallet: 1_00 } }), ACCOUNT_LINES);

    expect(warnings).toEqual([expect.stringContaining('You also have Wallet.')]);
  });

  test('warns about earlier months that have only a total', () => {
    const { warnings } = previewImport(NEW_LEDGER, ['Month,Cash,Total', '2026-01,,1', '2026-02,2,2']);

    expect(warnings).toEqual(['Select Total below to add 1 earlier month with only a total.']);
  });

  test.each([
    ['Select at least one account.', { Cash: { isIncluded: false }, Loan: { isIncluded: false } }],
    ['Select only one total.', { Cash: { kind: 'total' }, Loan: { kind: 'total' } }],
    ['Loan is below zero in January 2026', { Loan: { kind: 'savings', isNegated: false } }],
  ])('reports the problem "%s"', (expected, answers) => {
    expect(previewImport(NEW_LEDGER, ACCOUNT_LINES, { answers }).problem).toContain(expected);
  });

  test('reports how many accounts exceed the limit', () => {
    const accounts = Object.fromEntries(range(99).map((index) => [`account${index}`, {}]));

    expect(previewImport(createLedger({}, { accounts }), ACCOUNT_LINES).problem).toContain('Deselect 1 ');
  });
});
