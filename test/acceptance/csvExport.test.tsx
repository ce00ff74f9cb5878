import { screen } from '@testing-library/react-native';

import { createLedger } from '@/dev/ledgers/createLedger';
import { createTestAdapters } from '@/test/support/createTestAdapters';
import { REGIONS } from '@/test/support/regions';
import { renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/userActions';

const LEDGER = createLedger({
  '2026-11': { checking: 2000_00, debt: 500_00 },
  '2026-12': { checking: 2200_50, debt: 400_00 },
});

async function exportCsv(formatName, renderOptions = {}) {
  const { files } = await renderApp({ ledger: LEDGER, url: '/settings', ...renderOptions });
  await pressButton(/^Export CSV/);
  await pressButton(formatName);
  return files.sharedFiles[0];
}

test('check 12: exports 4 data rows with the stated header for 2 months of 2 accounts', async () => {
  const file = await exportCsv(/^All balances/);

  expect(file.name).toBe('tallymoon-balances-2027-01-08.csv');
  expect(file.text.trimEnd().split('\r\n')).toEqual([
    '\ufeffmonth,account,kind,amount,paid_in,net_income',
    '2026-11,Checking,checking,2000.00,,',
    '2026-11,Debt,debt,500.00,,',
    '2026-12,Checking,checking,2200.50,,',
    '2026-12,Debt,debt,400.00,,',
  ]);
});

test('exports the table for spreadsheets with the separators of the region', async () => {
  const adapters = createTestAdapters();
  adapters.device.region = REGIONS.german;

  const file = await exportCsv(/^Table for spreadsheets/, { adapters });

  expect(file.text).toContain('2026-12;2200,50;-400,00;1800,50;300,50');
});

test('exports real amounts while amounts are hidden', async () => {
  const file = await exportCsv(/^All balances/, { settings: { areAmountsHidden: true } });

  expect(file.text).toContain('2200.50');
});

test('reports a file that cannot be shared', async () => {
  const adapters = createTestAdapters();
  adapters.files.shareFile = () => Promise.reject(new Error('No space left on device'));

  await exportCsv(/^All balances/, { adapters });

  expect(screen.getByText(/^The file could not be shared/)).toBeVisible();
});

test('reports that an empty ledger has nothing to export', async () => {
  await renderApp({ ledger: createLedger({}, { accounts: { total: {} } }), url: '/settings' });

  await pressButton(/^Export CSV/);

  expect(screen.getByText(/^There is nothing to export yet/)).toBeVisible();
});
