import { range } from 'd3-array';
import fc from 'fast-check';
import Papa from 'papaparse';

import { addMonths } from '@/lib/domain/month';
import { CSV_EXAMPLES } from '@/test/examples/csvExamples';
import { parseCsv, parseFile, parseIncluded } from '@/test/support/csvImport';

const RESAVED_FORMS = {
  commas: (rows) => Papa.unparse(rows, { newline: '\n' }),
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  'CR line ends': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'mixed line ends': (rows) => Papa.unparse(rows).replace('\r\n', '\n'),
  'a BOM and quotes': (rows) => `\ufeff${Papa.unparse(rows, { quotes: true })}`,
  'spaces before quotes': (rows) => Papa.unparse(rows, { quotes: true, delimiter: ', ' }),
  'padded cells': (rows) => Papa.unparse(rows.map((row) => row.map((cell) => ` ${cell} `))),
  'empty outer columns': (rows) => Papa.unparse(rows.map((row) => ['', '', ...row, ''])),
  'metadata rows': (rows) => Papa.unparse([['Balances'], ['Exported', '2026-12-31'], [], ...rows]),
};

describe.each(CSV_EXAMPLES)('$name', ({ lines, expected }) => {
  const delimiter = lines[0].includes(';') ? ';' : ',';
  const rows = Papa.parse(lines.join('\n'), { delimiter }).data;

  test('gives the expected series', () => {
    expect(parseIncluded(lines)).toEqual(expected);
  });

  test.each(Object.entries(RESAVED_FORMS))('gives the same series with %s', (_name, formatRows) => {
    expect(parseIncluded(formatRows(rows))).toEqual(expected);
  });

  test('gives the same amounts in upper case', () => {
    expect(Object.values(parseIncluded(lines.join('\n').toUpperCase()))).toEqual(Object.values(expected));
  });
});

describe('dates', () => {
  test.each([
    ...['2026-03', '2026/3', '03/2026', '03.2026', '2026-03-31', '2026-03-31T23:30:00Z', '2026 March'],
    ...['Mar 2026', 'March 2026', 'MARCH 2026', 'Mar-26', "Mar '26", 'Mar26', '31 Mar 2026', '31-Mar-26'],
    ...['3/31/26', '31/3/26', '31.03.2026', '3/31/2026 9:15:00 AM', 'Tuesday, March 31st, 2026'],
    ...['März 2026', 'Mrz 26', 'mars 2026', 'marzo 2026'],
  ])('reads %s', (date) => {
    expect(parseIncluded(['Date,Cash', `"${date}",1`])).toEqual({ Cash: { '2026-03': 1_00 } });
  });

  const createDateLines = (header, dates) => [`${header},Cash`, ...dates.map((date) => `${date},1`)];

  test.each([
    [
      ['2025,Nov', ',Dec', ',Jan'],
      ['2025-11', '2025-12', '2026-01'],
    ],
    [
      ['2026,Jan', ',Dec', ',Nov'],
      ['2025-11', '2025-12', '2026-01'],
    ],
    [
      ['2025,10', ',1', ',4'],
      ['2025-10', '2026-01', '2026-04'],
    ],
    [
      ['2026,Jan', ',Feb', ',Nov'],
      ['2026-01', '2026-02', '2026-11'],
    ],
    [
      ['2025,Jan', ',Dec', '2026,Jan', ',Dec'],
      ['2025-01', '2025-12', '2026-01', '2026-12'],
    ],
  ])('continues the year in %j', (dates, expected) => {
    expect(Object.keys(parseIncluded(createDateLines('Year,Month', dates)).Cash)).toEqual(expected);
  });

  test.each([
    [['Nov 15', 'Dec 15', 'Jan 15']],
    [['Jan 25', 'Dec 25', 'Nov 25']],
    [['Sep 01', 'Oct 01']],
    [['Sep 30', 'Oct 31']],
    [['Sep 26', 'Oct 24']],
  ])('rejects the days without a year in %j', (dates) => {
    const { error } = parseCsv(createDateLines('Date', dates));

    expect(error).toContain(`Row 2, column A: “${dates[0]}” could end in a day or a year.`);
  });

  test.each([
    [
      ['Dec 25', 'Jan 26'],
      ['2025-12', '2026-01'],
    ],
    [
      ['Dec 15', 'Dec 26'],
      ['2015-12', '2026-12'],
    ],
    [
      ["Sep '15", "Oct '15"],
      ['2015-09', '2015-10'],
    ],
  ])('reads the two-digit years in %j', (dates, expected) => {
    expect(Object.keys(parseIncluded(createDateLines('Date', dates)).Cash)).toEqual(expected);
  });

  const AMBIGUOUS_LINES = ['Date,Cash', '02/03/2026,100', '03/04/2026,200', '04/05/2026,300'];

  test('returns both meanings of an ambiguous date', () => {
    expect(parseCsv(AMBIGUOUS_LINES)).toEqual({
      ok: false,
      error: 'The date “02/03/2026” could have the day or the month first.',
      ambiguousDate: {
        text: '02/03/2026',
        dayFirst: { month: '2026-03', day: 2 },
        monthFirst: { month: '2026-02', day: 3 },
      },
    });
  });

  test.each([
    ['dayFirst', ['2026-03', '2026-04', '2026-05']],
    ['monthFirst', ['2026-02', '2026-03', '2026-04']],
  ])('applies the order %s', (dateOrder, expected) => {
    expect(Object.keys(parseIncluded(AMBIGUOUS_LINES, 'amounts', { dateOrder }).Cash)).toEqual(expected);
  });

  test('takes the order of all dates from one that is unambiguous', () => {
    const { Cash } = parseIncluded(['Date,Cash', '6/12/22,1', '7/13/22,2']);

    expect(Object.keys(Cash)).toEqual(['2022-06', '2022-07']);
  });

  test('sorts a file that starts with the newest month', () => {
    const { Cash } = parseIncluded(['Date,Cash', '2026-02,2', '2026-01,1']);

    expect(Object.keys(Cash)).toEqual(['2026-01', '2026-02']);
  });

  test.each([
    [1, 1_00],
    [15, 2_00],
    [0, 3_00],
  ])('takes the reading nearest reference day %i', (referenceDay, expected) => {
    const lines = ['Date,Cash', '2026-01-28,3', '2026-01-02,1', '2026-01-17,2'];

    expect(parseIncluded(lines, 'amounts', { referenceDay }).Cash).toEqual({ '2026-01': expected });
  });

  test('reports future and all-zero months as left out', () => {
    expect(parseFile(['Date,Cash', '2026-12,1', '2027-01,0', '2027-02,#REF!']).omissions).toEqual([
      { reason: 'Months in the future', items: ['February 2027'] },
      { reason: 'Months with only zeros', items: ['January 2027'] },
    ]);
  });
});

describe('amounts', () => {
  const createLines = (cells) => [
    'Month\tCash',
    ...cells.map((cell, index) => `2026-0${index + 1}\t${cell}`),
  ];

  test.each([
    [
      ['1.234', '5,50'],
      [1234_00, 5_50],
    ],
    [
      ['1,234', '5.50'],
      [1234_00, 5_50],
    ],
    [
      ['1.234', '2.000.000'],
      [1234_00, 2000000_00],
    ],
    [
      ['CHF 1’234.50', '(60.00)'],
      [1234_50, -60_00],
    ],
    [
      ['1\u202f234,5 €', '−7'],
      [1234_50, -7_00],
    ],
    [
      ['₹1,23,456', '60-'],
      [123456_00, -60_00],
    ],
    [
      ['1204.5678', '-1.235'],
      [1204_57, -1_24],
    ],
    [
      ['1.2E+03', '5'],
      [1200_00, 5_00],
    ],
    [['5', '-', 'n/a'], [5_00]],
  ])('reads %j', (cells, expected) => {
    expect(Object.values(parseIncluded(createLines(cells)).Cash)).toEqual(expected);
  });

  test('reads the dash of the accounting format as 0', () => {
    expect(parseIncluded(['Month,Cash,Loan', '2026-01,$ 5,$ 2', '2026-02,$ 3,$ -']).Loan['2026-02']).toBe(0);
  });

  test('reads an account whose first years are accounting dashes', () => {
    const lines = range(30).map(
      (index) => `${addMonths('2024-01', index)},$ 5,${index < 29 ? '$ -' : '$ 7'}`,
    );

    expect(parseIncluded(['Month,Cash,Fund', ...lines]).Fund['2026-06']).toBe(7_00);
  });

  test.each([
    [['100', '1.2.3', '300'], '“1.2.3” is not an amount. A comma, point or space is in the wrong place.'],
    [['1.50', '1,23', '2.50'], '“1,23” is not an amount. The other amounts have a decimal point.'],
    [['1.50', '1.234'], '“1.234” is not an amount. Use at most two decimal places.'],
    [
      ['1', '#REF!', '#REF!', '#REF!'],
      '“#REF!” is not an amount. Use digits only, without letters or other signs.',
    ],
    [['1', '2k', '3k', '4k'], '“2k” is not an amount. Use digits only, without letters or other signs.'],
  ])('names the bad cell in %j', (cells, expected) => {
    expect(parseCsv(createLines(cells))).toEqual({ ok: false, error: `Row 3, column B: ${expected}` });
  });
});

describe('errors', () => {
  test.each([
    ['an empty file', [], 'No balances were found'],
    ['a file without a header', ['2026-01,1', '2026-02,2'], 'No balances were found'],
    ['only future months', ['Month,Cash', '2030-01,1'], 'empty, zero or in the future'],
    ['a bad first date', ['Month,Cash', 'Jna 2026,1', 'Feb 2026,2'], 'Row 2, column A: “Jna 2026”'],
    ['a bad last date', ['Month,Cash', '2026-01-31,1', '2026-02-30,2'], 'Row 3, column A: “2026-02-30”'],
    ['a missing date', ['Month,Cash', '2026-01,1', ',2', '2026-03,3'], 'Row 3, column A: an empty cell'],
    [
      'months without a year',
      ['Month,Cash', 'Jan,1', 'Feb,2'],
      '“Jan” is not a date. Write it with its year',
    ],
    ['an ordinal day without a year', ['Date,Cash', 'Sep 25th,1'], '“Sep 25th” is not a date'],
    ['a date before 1970', ['Month,Cash', '1969-12,1'], '“1969-12” is before 1970'],
    ['a transposed bad cell', ['Account,2026-01,2026-02', 'Cash,1,x'], 'Row 2, column C: “x”'],
    ['an unquoted comma', ['Month,Cash', '2026-01,1,200'], 'Row 2, column C: “200” has no heading'],
    ['an unclosed quote', ['Month,Cash', '2026-01,"1', '2026-02,2'], 'Row 2 has a quotation mark'],
    ['a bank statement', ['Date,Description,Amount,Balance', '2026-01-05,Shop,-5,95'], 'lists transactions'],
    ['transactions', ['Date,Payee,Amount', '2026-01-05,Shop,-5'], 'lists transactions'],
    [
      'a second header',
      ['Month,A,B', '2025-12,1,2', 'Month,B,A', '2026-01,2,1'],
      'Row 3 starts a second table',
    ],
    [
      'a second row of months',
      ['Account,2025-11,2025-12', 'A,1,2', 'Account,2026-01,2026-02', 'A,3,4'],
      'Row 3 starts a second table',
    ],
  ])('names the cause for %s', (_name, lines, expected) => {
    expect(parseCsv(lines)).toEqual({ ok: false, error: expect.stringContaining(expected) });
  });

  test.each([
    [101, 2, 'more than 100 accounts'],
    [100, 400, 'about 20,000 balances'],
    [1, 100_001, 'too many rows'],
  ])('refuses %i accounts in %i rows', (accountCount, rowCount, expected) => {
    const header = ['Month', ...range(accountCount).map((index) => `Account ${index}`)].join(',');
    const lines = range(rowCount).map((index) => addMonths('1980-01', index) + ',1'.repeat(accountCount));

    expect(parseCsv([header, ...lines])).toEqual({ ok: false, error: expect.stringContaining(expected) });
  });

  test('never throws on random text', () => {
    const cell = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 6 }),
      fc.constantFrom('', '-', '"', 'Date', 'Account', 'Balance', 'Total', 'Year', 'Month', '__proto__'),
      fc.constantFrom('2026-01', 'Feb 2026', '1/2/26', '31.03.2026', '2026', 'Jan', '1,5', '1e+999', '5%'),
      fc.integer({ min: -99, max: 99 }).map(String),
    );
    const table = fc.array(fc.array(cell, { maxLength: 5 }).map((cells) => cells.join(';')));

    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), table), (lines) => {
        const result = parseCsv(lines);
        expect(result.ok ? result.series : result.error).not.toHaveLength(0);
      }),
      { numRuns: 1000 },
    );
  });
});
