import { parseFile, parseIncluded } from '@/test/support/csvImport';

const CASH = { Cash: { '2025-12': 1_00, '2026-01': 2_00, '2026-02': 3_00 } };

test.each([
  ['a note column', ['Month,Cash,Notes', '2025-12,1,Bonus', '2026-01,2,500', '2026-02,3,']],
  ['footer rows', ['Month,Cash', '2025-12,1', '2026-01,2', '2026-02,3', 'Average,2', ',6', 'From my bank']],
  ['yearly subtotals', ['Month,Cash', '2025-12,1', 'Total 2025,1', '2026', '2026-01,2', '2026-02,3']],
  ['a repeated header', ['Month,Cash', '2025-12,1', 'Month,Cash', '2026-01,2', '2026-02,3']],
  ['a summary above the header', ['As of,2026-02,3', 'Month,Cash', '2025-12,1', '2026-01,2', '2026-02,3']],
  ['a row of units', ['Month,Cash', ',EUR', '2025-12,1', '2026-01,2', '2026-02,3']],
  ['a percentage column', ['Month,Cash,Up', '2025-12,1,#DIV/0!', '2026-01,2,100%', '2026-02,3,50.0%']],
  ['an unnamed column', ['Month,Cash,', '2025-12,1,', '2026-01,2,7', '2026-02,3,']],
  ['a year and a month name', ['Year,Month,Cash', '2025,Dec,1', '2026,Jan,2', ',Feb,3']],
  ['a month number and a year', ['Month,Year,Cash', '12,2025,1', '1,2026,2', '2,2026,3']],
  ['a row for each year', ['Month,Cash', '2025,', 'Dec,1', '2026,', 'Jan,2', 'Feb,3']],
  ['a year before its month names', ['2025,Dec,2026,Jan,Feb', 'Cash,1,,2,3']],
  ['changes between the months', ['Account,2025-12,2026-01,+/-,2026-02,Diff', 'Cash,1,2,1,3,1']],
  ['a column of sections', [',,2025-12,2026-01,2026-02', 'Assets', 'Liquid,Cash,1,2,3', 'Total,,1,2,3']],
  ['years above month names', [',2025,2026,', 'Account,Dec,Jan,Feb', 'Cash,1,2,3']],
  ['columns around the months', ['Account,Limit,2025-12,2026-01,2026-02,Change', 'Cash,9,1,2,3,2']],
  [
    'a credit limit',
    ['Date,Account,Credit limit,Balance', '2025-12,Cash,9,1', '2026-01,Cash,9,2', '2026-02,cash,9,3'],
  ],
])('reads a sheet with %s', (_name, lines) => {
  expect(parseIncluded(lines)).toEqual(CASH);
});

describe('one row for each date and account', () => {
  const EXPECTED = { A: { '2026-01': 1_00, '2026-02': 3_00 }, B: { '2026-01': 2_00 } };

  test('repeats a date that is written once for several rows', () => {
    expect(parseIncluded(['Date,Account,Balance', '2026-01,A,1', ',B,2', ',Total,3', '2026-02,A,3'])).toEqual(
      EXPECTED,
    );
  });

  test('finds the account column below an unknown header', () => {
    expect(
      parseIncluded(['When,Where,How much', '2026-01-30,A,1', '2026-01-31,B,2', '2026-02-28,A,3']),
    ).toEqual(EXPECTED);
  });

  test('does not split a total by a text column', () => {
    const lines = ['Date,Total,Checked', '2026-01,1,yes', '2026-02,2,no', '2026-03,3,yes'];

    expect(Object.keys(parseIncluded(lines))).toEqual(['Total']);
  });

  test('separates accounts of one name at two banks', () => {
    const lines = ['Date,Bank,Account,Balance', '2026-01,North,Savings,1', '2026-01,South,Savings,2'];

    expect(Object.keys(parseIncluded(lines))).toEqual(['North Savings', 'South Savings']);
  });
});

describe('names', () => {
  const parseNames = (header) => Object.keys(parseIncluded([`Month,${header}`, '2026-01,1,5']));

  test('numbers a duplicate header', () => {
    expect(parseNames('Savings,savings')).toEqual(['Savings', 'savings (2)']);
  });

  test('shortens long headers to distinct names of 40 characters', () => {
    const prefix = 'x'.repeat(45);

    expect(parseNames(`${prefix}a,${prefix}b`)).toEqual([`${'x'.repeat(39)}…`, `${'x'.repeat(35)}… (2)`]);
  });

  test.each([
    ...[
      'Total',
      'NET WORTH',
      'Total (USD)',
      'Total assets',
      'Cash subtotal',
      'Net worth change',
      'Change ($)',
    ],
    ...[
      '% change',
      'Growth %',
      '+/-',
      'Saved',
      'Saving',
      'Savings rate',
      'Monthly savings',
      'Income',
      'Card limit',
    ],
    ...['Credit score', 'FICO', 'vs last month', 'Monthly +/-', 'Variance', 'Variation', 'Movement'],
    ...['Progress', 'Cash flow', 'Surplus', 'Bonus', 'Projected', 'Forecast', '12 month average', 'EUR/USD'],
    ...['Rolling avg', 'Gain since start', 'Years to FI', 'Invested this month', 'Einkommen', 'Gehalt'],
    ...['Net position', 'Net value', 'Overall'],
  ])('starts %s deselected', (name) => {
    expect(parseNames(`Cash,${name}`)).toEqual(['Cash']);
  });

  test.each([
    ...['Savings', 'Savings 4.5%', 'Growth fund', 'Fixed rate bond', 'Total Stock Market', '529', '💰'],
    ...['Bonus saver', '12 month bond', 'Rent deposit', 'Gehaltskonto'],
  ])('starts %s selected', (name) => {
    expect(parseNames(`Cash,${name}`)).toContain(name);
  });

  test('includes a total if there is no account', () => {
    expect(parseNames('Net worth,Change')).toEqual(['Net worth']);
  });

  test('includes assets and liabilities if there is no other account', () => {
    expect(parseNames('Assets,Liabilities')).toEqual(['Assets', 'Liabilities']);
  });

  test('excludes the equity of a house and its mortgage', () => {
    const lines = ['Month,House,Mortgage,Home equity', '2026-01,3000,2000,1000'];

    expect(Object.keys(parseIncluded(lines))).toEqual(['House', 'Mortgage']);
  });

  test('excludes a last column of any name that is the sum of all others', () => {
    const lines = ['Month,A,B,Razem', '2026-01,100,250,350', '2026-02,120,245,365', '2026-03,110,290,400'];

    expect(Object.keys(parseIncluded(lines))).toEqual(['A', 'B']);
  });

  test('excludes a group that is the sum of other columns', () => {
    const lines = ['Month,Cash,Wallet,Bank,Fund', '2026-01,300,100,200,50', '2026-02,450,150,300,60'];

    expect(Object.keys(parseIncluded(lines))).toEqual(['Wallet', 'Bank', 'Fund']);
  });
});

describe('kinds', () => {
  test.each([
    ['Car loan', 5, 'debt'],
    ['Car', 5, 'property'],
    ['House savings', 5, 'savings'],
    ['401(k)', 5, 'investment'],
    ['Visa', 5, 'credit_card'],
    ['Credit union', 5, 'checking'],
    ['Checking', -5, 'checking'],
    ['Parents', -5, 'debt'],
  ])('guesses that %s with %i is %s', (name, amount, expected) => {
    expect(parseIncluded([`Month,${name}`, `2026-01,${amount}`], 'kind')).toEqual({ [name]: expected });
  });

  describe.each([
    ['debt', ['Overdraft', 'Taxes owed', 'Owed to Dad', 'Student finance', 'Klarna', 'Car lease']],
    ['credit_card', ['Barclaycard', 'Creditcard', 'Discover']],
    ['investment', ['Retirement savings', 'Roth401k', 'TSP']],
    ['savings', ['Discover savings', 'Lease deposit']],
    ['checking', ['Owed to me', 'Giftcard']],
  ])('%s', (expected, names) => {
    test.each(names)('is the guess for %s', (name) => {
      expect(parseIncluded([`Month,${name}`, '2026-01,5'], 'kind')).toEqual({ [name]: expected });
    });
  });

  test('takes a positive loan as an asset if the total adds it to negative debts', () => {
    const lines = ['Month,Loan to Sam,Mortgage,Total', '2026-01,500,-200,300'];

    expect(parseIncluded(lines, 'kind')).toEqual({ 'Loan to Sam': 'checking', Mortgage: 'debt' });
  });

  test.each([
    [
      'section rows',
      [
        'Assets and liabilities',
        ',2026-01',
        'Bank,900',
        'Total assets,900',
        'Liabilities',
        'Car,400',
        'Total liabilities,400',
        'Net worth,500',
      ],
    ],
    [
      'section rows that hold subtotals',
      [',2026-01', 'Assets,900', 'Bank,900', 'Liabilities,400', 'Car,400'],
    ],
    ['a type column', ['Type,Account,2026-01', 'Asset,Bank,900', 'Liability,Car,400']],
    ['groups above the header', [',Assets,Liabilities', 'Month,Bank,Car', '2026-01,900,400']],
  ])('finds the debts from %s', (_name, lines) => {
    expect(parseIncluded(lines, 'kind')).toEqual({ Bank: 'checking', Car: 'debt' });
  });
});

test.each([
  ['two currencies', ['Month,A,B', '2026-01,$1,€2'], 'amounts in $ and €'],
  ['two currencies in the names', ['Month,Checking (USD),Konto EUR,Bob', '2026-01,1,2,5'], 'in USD and EUR.'],
  ['a repeated date', ['Month,A', '2026-01,1', '2026-01,2'], 'Row 3 gives A a second amount'],
  [
    'two spellings of a name',
    ['Date,Account,Balance', '2026-01,Fund,1', '2026-02,Fund.,2'],
    '“Fund” and “Fund.”',
  ],
])('warns about %s', (_name, lines, expected) => {
  expect(parseFile(lines).warnings).toEqual([expect.stringContaining(expected)]);
});
