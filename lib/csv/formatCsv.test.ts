import Papa from 'papaparse';

import { createLedger } from '@/dev/ledgers/createLedger';

import { formatBalanceCsv, formatSpreadsheetCsv } from './formatCsv';

const LEDGER = createLedger(
  {
    '2026-01': { checking: -45_10, investment: 1000_00, debt: 500_00 },
    '2026-02': { checking: 5, investment: { amount: 1250_00, paidIn: 200_00 } },
  },
  { entries: { '2026-01': { netIncome: 3000_00 } } },
);

function createLedgerWithName(name) {
  return createLedger({ '2026-01': { checking: -1_00 } }, { accounts: { checking: { name } } });
}

const parseRows = (text) => Papa.parse(text, { skipEmptyLines: true }).data;

describe('formatBalanceCsv', () => {
  test('writes a BOM, the header and one row for each stored balance', () => {
    expect(formatBalanceCsv(LEDGER).split('\r\n')).toEqual([
      '\ufeffmonth,account,kind,amount,paid_in,net_income',
      '2026-01,Checking,checking,-45.10,,3000.00',
      '2026-01,Investment,investment,1000.00,,3000.00',
      '2026-01,Debt,debt,500.00,,3000.00',
      '2026-02,Checking,checking,0.05,,',
      '2026-02,Investment,investment,1250.00,200.00,',
      '',
    ]);
  });

  test('writes the largest amount without rounding', () => {
    const ledger = createLedger({ '2026-01': { total: -999_999_999_999_99 } });

    expect(formatBalanceCsv(ledger)).toContain(',-999999999999.99,');
  });

  test.each(['Joint, old', 'The "big" one', 'Rücklage', '貯金', 'a;=1+1'])(
    'preserves the name %s',
    (name) => {
      expect(parseRows(formatBalanceCsv(createLedgerWithName(name)))[1][1]).toBe(name);
    },
  );

  test.each(['=SUM(A1)', '+1', '-2+3', '@cmd'])('escapes the name %s but not a negative amount', (name) => {
    const [, row] = parseRows(formatBalanceCsv(createLedgerWithName(name)));

    expect(row).toEqual(['2026-01', `'${name}`, 'checking', '-1.00', '', '']);
  });

  test('quotes a name that contains a semicolon', () => {
    expect(formatBalanceCsv(createLedgerWithName('a;=1+1'))).toContain(',"a;=1+1",');
  });
});

describe('formatSpreadsheetCsv', () => {
  test('writes signed and carried balances that add up to the net worth', () => {
    expect(formatSpreadsheetCsv(LEDGER, '.').split('\r\n')).toEqual([
      '\ufeffMonth,Checking,Investment,Debt,Net worth,Adjusted saving',
      '2026-01,-45.10,1000.00,-500.00,454.90,',
      '2026-02,0.05,1250.00,-500.00,750.05,245.15',
      '',
    ]);
  });

  test('uses semicolons in a region with a decimal comma', () => {
    expect(formatSpreadsheetCsv(LEDGER, ',')).toContain('\r\n2026-01;-45,10;1000,00;-500,00;454,90;\r\n');
  });

  test('leaves the cell of an archived account empty', () => {
    const ledger = createLedger(
      { '2026-01': { checking: 1_00, savings: 2_00 }, '2026-02': { checking: 3_00 } },
      { accounts: { savings: { archivedFromMonth: '2026-02' } } },
    );

    expect(parseRows(formatSpreadsheetCsv(ledger, '.'))[2]).toEqual(['2026-02', '3.00', '', '3.00', '0.00']);
  });

  test('escapes a header that starts like a formula', () => {
    expect(parseRows(formatSpreadsheetCsv(createLedgerWithName('=A1'), '.'))[0][1]).toBe("'=A1");
  });
});
