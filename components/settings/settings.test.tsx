import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/colors';
import { createLedger } from '@/dev/ledgers/createLedger';
import { INITIAL_STATE } from '@/lib/domain/storedState';
import { expectHome, renderLockedApp, unlockApp } from '@/test/support/lockActions';
import { readStoredState, renderApp, restartApp } from '@/test/support/renderApp';
import { pressButton, pressControl } from '@/test/support/userActions';

const ledger = createLedger({ '2026-11': { checking: 4000_00 }, '2026-12': { checking: 5000_00 } });

const renderSettings = (settings = {}) => renderApp({ ledger, settings, url: '/settings' });

async function deleteAllData() {
  await pressButton('Delete all data');
  await pressButton('Delete all data');
}

async function exportCsv() {
  await pressButton('Export CSV');
  await pressButton(/^All balances/);
}

test('stores the last day of the month as the reference day', async () => {
  const adapters = await renderSettings();

  await pressButton('Reference day, 1st');
  await pressControl('radio', 'Last day of the month');
  await restartApp(adapters, '/settings');

  expect(screen.getByRole('button', { name: 'Reference day, Last day' })).toBeVisible();
});

test('keeps a setting if its sheet is closed', async () => {
  await renderSettings({ referenceDay: 22 });

  await pressButton('Reference day, 22nd');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Reference day, 22nd' })).toBeVisible();
});

test('applies the dark appearance on a light system', async () => {
  await renderSettings();

  await pressButton('Appearance, System');
  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: COLORS.dark.text });
});

test('changes the currency without converting amounts', async () => {
  await renderSettings();

  await pressButton('Currency, USD');
  await pressControl('radio', 'Euro, EUR');
  await pressButton('Back');

  expect(screen.getByText(/^Your net worth is €5,000/)).toBeVisible();
});

test('shows the app version', async () => {
  await renderSettings();

  expect(screen.getByLabelText('Version, 1.0.0')).toBeVisible();
});

test('opens the disclaimer', async () => {
  await renderSettings();

  await pressButton('Disclaimer');

  expect(screen.getByLabelText(/^Tallymoon is not financial or debt counseling/)).toBeVisible();
});

test('keeps an exported file until the next launch', async () => {
  const adapters = await renderSettings();
  await exportCsv();
  expect(adapters.files.sharedFiles).toHaveLength(1);

  await restartApp(adapters);

  expect(adapters.files.sharedFiles).toEqual([]);
});

describe('deleting all data', () => {
  test('lists the record counts in the confirmation', async () => {
    await renderSettings();

    await pressButton('Delete all data');

    expect(screen.getByText(/^This deletes 2 months, 1 account, 0 goals and your settings/)).toBeVisible();
  });

  test('changes nothing if cancelled', async () => {
    const adapters = await renderSettings();

    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(readStoredState(adapters).ledger).toEqual(ledger);
  });

  test('returns to onboarding', async () => {
    await renderSettings();

    await deleteAllData();

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  });

  test('stores the initial state', async () => {
    const adapters = await renderSettings({ currency: 'EUR' });

    await deleteAllData();

    expect(readStoredState(adapters)).toMatchObject(INITIAL_STATE);
  });

  test('cancels the reminders', async () => {
    const { notifications } = await renderSettings({ reminderOn: true });

    await deleteAllData();

    expect(notifications.scheduled).toEqual([]);
  });

  test('deletes cached files', async () => {
    const { files } = await renderSettings();
    await exportCsv();

    await deleteAllData();

    expect(files.sharedFiles).toEqual([]);
  });

  test('deletes the PIN secrets', async () => {
    const { secureStore } = await renderLockedApp({ url: '/settings' });
    await unlockApp();

    await deleteAllData();

    expect(secureStore.values.size).toBe(0);
  });

  test('keeps the PIN lock if the write fails', async () => {
    const adapters = await renderLockedApp({ url: '/settings' });
    await unlockApp();
    adapters.storage.isWriteFailing = true;

    await deleteAllData();
    await restartApp(adapters);
    await unlockApp();

    expectHome();
  });
});
