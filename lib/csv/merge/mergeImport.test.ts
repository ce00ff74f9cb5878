import { range } from 'd3-array';

import { createLedger } from '@/dev/ledgers/createLedger';
import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import { findLedgerViolation } from '@/lib/domain/findLedgerViolation';
import { previewImport } from '@/test/support/csvImport';

const NEW_LEDGER = createLedger({}, { accounts: { total: {} } });
const ACCOUNT_LINES = ['Month,Cash,Loan', '2026-01,1500,-500', '2026-02,1700,-400', '2026-03,1900,-300'];

function importLines(ledger, lines, options) {
  const { mergedLedger } = previewImport(ledger, lines, options);
  expect(findLedgerViolation(mergedLedger)).toBeNull();
  return mergedLedger;
}

const listNetWorths = (ledger) => calculateMonthStats(ledger).map(({ netWorth }) => netWorth);
const listSavings = (ledger) =>
  calculateMonthStats(ledger)
    .slice(1)
    .map(({ adjustedSaving }) => adjustedSaving);
const listNames = (ledger) => ledger.accounts.map(({ name }) => name);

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
  ])('keeps a saving of 300 with an account %s', (_name, cells) => {
    const lines = ['Month,Cash,Savings', ...cells.map((row, index) => `2026-0${index + 1},${row}`)];

    expect(listSavings(importLines(NEW_LEDGER, lines))).toEqual([300_00, 300_00, 300_00]);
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

  test('does not count a stored amount twice when the file fills its gap', () => {
    const ledger = createLedger({
      '2026-01': { investment: 1000_00 },
      '2026-04': { investment: { amount: 1700_00, paidIn: 650_00 } },
    });

    expect(listSavings(importLines(ledger, FUND_LINES, { answers }))).toEqual([200_00, 450_00]);
  });
});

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
    const ledger = importLines(createLedger({ '2026-03': { total: 1_00 } }), ACCOUNT_LINES);

    expect(listNetWorths(ledger)).toEqual([1000_00, 1300_00, 1600_00]);
  });

  test('sums the accounts if a later month has only a total', () => {
    const ledger = importLines(LATER_TOTAL, ACCOUNT_LINES);

    expect(ledger.entries.map(({ balances }) => balances.total.amount)).toEqual([
      1000_00, 1300_00, 1600_00, 1900_00,
    ]);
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

  test('counts a ticked total only before the accounts of its file start', () => {
    const lines = ['Month,Cash,Total', '2026-01,,1000', '2026-02,1300,1300'];
    const ledger = importLines(NEW_LEDGER, lines, { answers: { Total: { isIncluded: true } } });

    expect(listNetWorths(ledger)).toEqual([1000_00, 1300_00]);
  });
});

describe('preview', () => {
  test('tells new, changed and unchanged months apart', () => {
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

    expect(warnings).toEqual(['Tick Total below to add 1 earlier month with only a total.']);
  });

  test.each([
    ['Tick at least one account.', { Cash: { isIncluded: false }, Loan: { isIncluded: false } }],
    ['Tick only one total.', { Cash: { kind: 'total' }, Loan: { kind: 'total' } }],
    ['Loan is below zero in January 2026', { Loan: { kind: 'savings', isNegated: false } }],
  ])('reports the problem "%s"', (expected, answers) => {
    expect(previewImport(NEW_LEDGER, ACCOUNT_LINES, { answers }).problem).toContain(expected);
  });

  test('reports how many accounts exceed the limit', () => {
    const accounts = Object.fromEntries(range(99).map((index) => [`account${index}`, {}]));

    expect(previewImport(createLedger({}, { accounts }), ACCOUNT_LINES).problem).toContain('Untick 1 ');
  });
});
