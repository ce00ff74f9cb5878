/** Spreadsheets as users keep them, with the amounts of their included series in cents. */
export const CSV_EXAMPLES = [
  {
    name: 'one column for each account below a title',
    lines: [
      'My money,,,,',
      ',,,,',
      'Month,Checking,Savings,Card,Total',
      'Jan 2026,"$1,200.50","$4,000",-$300,"$4,900.50"',
      'Feb 2026,$980,"$4,400",-$120,"$5,260"',
      ',,,,',
      'Mar 2026,"$1,050",,-$90,$960',
      'Apr 2026,0,0,0,0',
    ],
    expected: {
      Checking: { '2026-01': 1200_50, '2026-02': 980_00, '2026-03': 1050_00 },
      Savings: { '2026-01': 4000_00, '2026-02': 4400_00 },
      Card: { '2026-01': -300_00, '2026-02': -120_00, '2026-03': -90_00 },
    },
  },
  {
    name: 'semicolons and decimal commas',
    lines: [
      '\ufeffDatum;Girokonto;Rücklage',
      '31.01.2026;1.234,56 €;8.000,00 €',
      '28.02.2026;-45,10 €;8.250,00 €',
    ],
    expected: {
      Girokonto: { '2026-01': 1234_56, '2026-02': -45_10 },
      Rücklage: { '2026-01': 8000_00, '2026-02': 8250_00 },
    },
  },
  {
    name: 'one column for each month',
    lines: [
      '"Account","Oct 2025","Nov 2025","Dec 2025"',
      '"Joint, old",700.00,650.00,810.25',
      '"Car loan",-5200.00,-5000.00,-4800.00',
      '"Net Worth",-4500.00,-4350.00,-3989.75',
    ],
    expected: {
      'Joint, old': { '2025-10': 700_00, '2025-11': 650_00, '2025-12': 810_25 },
      'Car loan': { '2025-10': -5200_00, '2025-11': -5000_00, '2025-12': -4800_00 },
    },
  },
  {
    name: 'one row for each day and account',
    lines: [
      'Date,Balance,Account',
      '2026-01-01,100.00,Checking',
      '2026-01-30,140.00,Checking',
      '2026-02-14,90.00,Checking',
      '2026-02-28,210.00,Checking',
      '2026-01-31,-60.00,Card',
      '2026-02-28,-75.00,Card',
    ],
    expected: {
      Checking: { '2026-01': 140_00, '2026-02': 210_00 },
      Card: { '2026-01': -60_00, '2026-02': -75_00 },
    },
  },
  {
    name: 'the balance export',
    lines: [
      '\ufeffmonth,account,kind,amount,paid_in,net_income',
      '2026-01,Fund,investment,1000.00,,3000.00',
      '2026-01,Loan,debt,500.00,,3000.00',
      '2026-02,Fund,investment,1250.00,200.00,',
      '2026-02,Loan,debt,450.00,,',
    ],
    expected: {
      Fund: { '2026-01': 1000_00, '2026-02': 1250_00 },
      Loan: { '2026-01': 500_00, '2026-02': 450_00 },
    },
  },
];
