import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createGoal, createLedger } from '@/dev/ledgers/createLedger';
import { createPickedFile } from '@/test/support/createFakeFiles';
import { createLines, listNetWorths, listSavings } from '@/test/support/csvImport';
import { readStoredState, renderApp, restartApp } from '@/test/support/renderApp';
import { expectSteadyRate } from '@/test/support/steadySaver';
import { pressAndroidBack } from '@/test/support/systemEvents';
import { pressButton, pressControl, typeText } from '@/test/support/userActions';

const NEW_LEDGER = createLedger({}, { accounts: { total: {} } });
const LINES = [
  'Month,Cash,Fund,Card,Total',
  '2026-09,1000,2000,-500,2500',
  '2026-10,1100,2250,-500,2850',
  '2026-11,1200,2380,-500,3080',
  '2026-12,1300,2700,-500,3500',
];

async function chooseFile(adapters, lines) {
  adapters.files.pickedFile = createPickedFile('Money.csv', lines.join('\n'));
  await pressButton('Choose a CSV file');
}

async function openFile(lines = LINES, ledger = NEW_LEDGER, settings = {}) {
  const adapters = await renderApp({ ledger, settings, url: '/import' });
  await chooseFile(adapters, lines);
  return adapters;
}

const readLedger = (adapters) => readStoredState(adapters).ledger;
const getNetWorth = (spokenNumber) =>
  screen.getByLabelText(`Net worth, December 2026: ${spokenNumber} US dollars`);

describe('choosing a file', () => {
  test('names a bad cell', async () => {
    await openFile(['Month,Cash', '2026-01,100', '2026-02,1.2.3']);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Row 3, column B: “1.2.3”/);
  });

  test('does not quote a bad cell while amounts are hidden', async () => {
    await openFile(createLines('Cash', ['100', '52000x']), NEW_LEDGER, { areAmountsHidden: true });

    expect(screen.getByRole('alert')).toHaveTextContent(/^Row 3, column B: this cell is not an amount/);
  });

  test('says how to save a workbook as CSV', async () => {
    await openFile(['PK\x03\x04\x14\x00']);

    expect(screen.getByRole('alert')).toHaveTextContent(/CSV UTF-8/);
  });

  test('shows no error if the picker is cancelled', async () => {
    await renderApp({ ledger: NEW_LEDGER, url: '/import' });

    await pressButton('Choose a CSV file');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('applies the date order that the user chooses', async () => {
    const adapters = await openFile(['Date,Cash', '02/03/2026,100', '03/04/2026,200']);

    await pressButton('3 February');
    await pressButton('Import');

    expect(readLedger(adapters).entries.map(({ month }) => month)).toEqual(['2026-02', '2026-03']);
  });
});

describe('preview', () => {
  test('shows the net worth beside the file’s total', async () => {
    await openFile();

    expect(getNetWorth('3,500')).toBeVisible();
    expect(screen.getByLabelText('File’s total: 3,500 US dollars, matches')).toBeVisible();
  });

  test('warns about the difference when an account is deselected', async () => {
    await openFile();

    await pressControl('checkbox', 'Import Card');

    expect(screen.getByRole('alert')).toHaveTextContent(/differs from the file’s total by \$500 in December/);
  });

  test('applies a changed kind', async () => {
    await openFile();

    await pressButton(/^Cash, Checking/);
    await pressControl('radio', 'Debt');
    await pressButton('Done');

    expect(getNetWorth('900')).toBeVisible();
  });

  test('applies a changed sign', async () => {
    await openFile();

    await pressButton(/^Card, Credit card/);
    await pressControl('radio', 'Positive');
    await pressButton('Done');

    expect(getNetWorth('4,500')).toBeVisible();
  });

  test('shows the stored month that a matched account changes', async () => {
    await openFile(['Month,Cash', '2026-12,1300'], createLedger({ '2026-12': { wallet: 900_00 } }));

    await pressButton(/^Cash, Checking, New account/);
    await pressButton(/^Import into/);
    await pressControl('radio', /^Wallet/);
    await pressButton('Done');

    expect(
      screen.getByLabelText('December 2026, Changes from 900 US dollars, 1,300 US dollars'),
    ).toBeVisible();
  });

  test('stops carrying an account that the user confirms as closed', async () => {
    await openFile(['Month,Cash,Savings', '2026-11,100,400', '2026-12,100,']);

    await pressControl('radio', 'Closed then');

    expect(getNetWorth('100')).toBeVisible();
  });

  test('disables the import while nothing is selected', async () => {
    await openFile(['Month,Cash', '2026-12,100']);

    await pressControl('checkbox', 'Import Cash');

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('goes back to choosing a file', async () => {
    await openFile();

    await (Platform.OS === 'android' ? pressAndroidBack() : pressButton('Back'));

    expect(screen.getByRole('button', { name: 'Choose a CSV file' })).toBeVisible();
  });

  test('says why it keeps a total that the file is far from', async () => {
    await openFile(LINES, createLedger({ '2026-12': { total: 52000_00 } }));

    expect(screen.getByRole('alert')).toHaveTextContent(/\$52,000 in December 2026, but .* \$3,500/);
  });

  test('asks before discarding answers', async () => {
    await openFile();

    await typeText('Fund paid in each month', '200');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  });

  test('masks the amounts while they are hidden', async () => {
    await openFile(LINES, NEW_LEDGER, { areAmountsHidden: true });

    expect(screen.getByLabelText('Net worth, December 2026: a hidden amount')).toBeVisible();
    expect(screen.queryByText(/\$\d/)).toBeNull();
  });
});

describe('importing', () => {
  test('counts the typed paid-in amount as saving', async () => {
    const adapters = await openFile();

    await typeText('Fund paid in each month', '200');
    await pressButton('Import');

    await expectSteadyRate(adapters);
  });

  test('changes nothing while a paid-in amount is invalid', async () => {
    const adapters = await openFile();

    await typeText('Fund paid in each month', '1.2.3');
    await pressButton('Import');

    expect(screen.getByRole('alert')).toHaveTextContent(/in the wrong place/);
    expect(readLedger(adapters)).toEqual(NEW_LEDGER);
  });

  test('counts the first balance of an account that the user confirms as opened', async () => {
    const adapters = await openFile(['Month,Cash,Savings', '2026-11,100,', '2026-12,100,400']);

    await pressControl('radio', 'Opened then');
    await pressButton('Import');

    expect(listSavings(readLedger(adapters))).toEqual([400_00]);
  });

  test('counts the gain in the typed proceeds as market effect', async () => {
    const adapters = await openFile(createLines('Cash,House', ['1000,300000', '321300,']));

    await typeText('House sold for', '320000');
    await pressButton('Import');

    expect(listSavings(readLedger(adapters))).toEqual([300_00]);
  });

  test('counts an account that the user confirms as part of the total', async () => {
    const ledger = createLedger({ '2025-12': { total: 700_00 } });
    const adapters = await openFile(createLines('Cash,Savings', ['1000,5000']), ledger);

    await pressControl('checkbox', 'Savings, Was not in my total');
    await pressButton('Import');

    expect(listSavings(readLedger(adapters))).toEqual([5300_00]);
  });

  test('replaces a mismatched total if the user prefers the file', async () => {
    const adapters = await openFile(
      createLines('Total', [5000]),
      createLedger({ '2026-01': { total: 500_00 } }),
    );

    await pressControl('radio', /^Use the file’s total/);
    await pressButton('Import');

    expect(listNetWorths(readLedger(adapters))).toEqual([5000_00]);
  });

  test('asks before removing a month that has only a total', async () => {
    await openFile(LINES, createLedger({ '2027-01': { total: 3800_00 } }));

    await pressControl('radio', /^Use the file’s accounts/);
    await pressButton('Import');

    expect(screen.getByRole('heading', { name: 'Remove 1 month?' })).toBeVisible();
  });

  test('undoes the import, including a goal that it reached', async () => {
    const ledger = { ...NEW_LEDGER, goals: [createGoal('bike', { target: 100_00, startMonth: '2026-09' })] };
    const adapters = await openFile(LINES, ledger);

    await pressButton('Import');
    await pressButton('Undo import');

    expect(readLedger(adapters)).toEqual(ledger);
  });

  test('says that a repeated import changes nothing', async () => {
    const adapters = await openFile();
    await pressButton('Import');

    await restartApp(adapters, '/import');
    await chooseFile(adapters, LINES);

    expect(screen.getByText('Money.csv has nothing new, so nothing would change.')).toBeVisible();
  });

  test('does not report success after a failed write', async () => {
    const adapters = await openFile();
    adapters.storage.isWriteFailing = true;

    await pressButton('Import');

    expect(screen.getByRole('heading', { name: 'Imported, but not saved yet' })).toBeVisible();
  });
});
