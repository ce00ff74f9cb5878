import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import fc from 'fast-check';
import { Platform } from 'react-native';

import { Surface } from '@/components/ui/Surface';
import { MAX_PICKED_FILE_BYTES } from '@/constants/limits';
import { createLedger } from '@/dev/ledgers/createLedger';
import { createRandomLedger } from '@/dev/ledgers/createRandomLedger';
import { chooseBackupFile, openFixture, replaceWithFixture, submitCode } from '@/test/support/backupActions';
import { CORRUPTED_BACKUPS } from '@/test/support/corruptedBackups';
import { encryptFixture } from '@/test/support/encryptFixture';
import { BACKUP_FIXTURE, STATE_FIXTURE } from '@/test/support/fixtures';
import { renderLockedApp, unlockApp } from '@/test/support/lockActions';
import { readStoredState, renderApp } from '@/test/support/renderApp';
import { pressAndroidBack } from '@/test/support/systemEvents';
import { getInput, pressButton } from '@/test/support/userActions';

const DEVICE_LEDGER = createLedger({ '2027-01': { total: 5000_00 } });

function renderRestore(settings = {}) {
  return renderApp({ ledger: DEVICE_LEDGER, settings, url: '/restore' });
}

function expectRejection(adapters, expectedMessage) {
  expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
  expect(readStoredState(adapters).ledger).toEqual(DEVICE_LEDGER);
}

describe('choosing a file', () => {
  test.each([
    ['truncated.json', /damaged, incomplete/, BACKUP_FIXTURE.text.slice(0, 500)],
    ['balances.csv', /CSV table/, 'month,account,kind,amount,paid_in,net_income'],
    ['photo.jpg', /is not a Tallymoon backup/, 'JFIF'],
    ['future.json', /newer version/, BACKUP_FIXTURE.text.replace('"version": 1', '"version": 2')],
  ])('rejects %s', async (name, expectedMessage, text) => {
    const adapters = await renderRestore();

    await chooseBackupFile(adapters, text, name);

    expectRejection(adapters, expectedMessage);
  });

  test('rejects an oversized file', async () => {
    const adapters = await renderRestore();
    adapters.files.pickedFile = { name: 'video.mp4', byteCount: MAX_PICKED_FILE_BYTES + 1 };

    await pressButton('Choose a file');

    expectRejection(adapters, /larger than 10 MB/);
  });

  test('shows no error after a cancelled picker', async () => {
    await renderRestore();

    await pressButton('Choose a file');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('does not open a second picker', async () => {
    const { files } = await renderRestore();
    files.pickFile = jest.fn(() => new Promise(() => undefined));

    await pressButton('Choose a file');
    await pressButton('Choose a file');

    expect(files.pickFile).toHaveBeenCalledTimes(1);
  });

  test('Close leads to the welcome screen after a deep link on a fresh install', async () => {
    await renderApp({ url: '/restore' });

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  });
});

describe('opening a backup', () => {
  const oversizedLedger = createRandomLedger(
    { accountCount: 100, monthCount: 300, goalCount: 0 },
    '2026-12',
    1,
  );

  test.each([
    ['invalid content', /data in this backup is damaged/, { ledger: null }],
    ['content of a newer version', /newer version/, { version: 2 }],
    ['content over the storage limit', /more than Tallymoon can store/, { ledger: oversizedLedger }],
  ])('rejects %s', async (_, expectedMessage, overrides) => {
    const adapters = await renderRestore();

    await openFixture(adapters, encryptFixture({ ...STATE_FIXTURE, ...overrides }));

    expectRejection(adapters, expectedMessage);
  });

  test('no corrupted backup changes the stored data', async () => {
    const adapters = await renderRestore();
    const property = fc.asyncProperty(fc.oneof(...Object.values(CORRUPTED_BACKUPS)), async (text) => {
      if (screen.queryByRole('button', { name: 'Back' })) await pressButton('Back');

      await chooseBackupFile(adapters, text);
      if (screen.queryByRole('button', { name: 'Open backup' })) await submitCode(BACKUP_FIXTURE.code);

      expectRejection(adapters, /damaged|is not a Tallymoon backup|doesn't open/);
    });

    await fc.assert(property, { numRuns: 20 });
  });

  test('shows progress while the key is derived', async () => {
    const adapters = await renderRestore();
    adapters.crypto.deriveKey = () => new Promise(() => undefined);

    await openFixture(adapters);

    expect(screen.getByRole('button', { name: 'Opening…' })).toBeBusy();
  });

  test('does not report a failed key derivation as a wrong code', async () => {
    const adapters = await renderRestore();
    adapters.crypto.deriveKey = () => Promise.reject(new Error('PBKDF2 failed'));

    await openFixture(adapters);

    expectRejection(adapters, /could not be checked/);
  });

  test('going back keeps the typed code for another file', async () => {
    const adapters = await renderRestore();
    await chooseBackupFile(adapters, BACKUP_FIXTURE.text);
    await submitCode('7kqm-2xhd');

    await (Platform.OS === 'android' ? pressAndroidBack() : pressButton('Back'));
    await pressButton('Choose a file');

    expect(getInput('Recovery code')).toHaveDisplayValue('7kqm-2xhd');
  });
});

describe('the comparison', () => {
  test.each([
    'The backup holds 17 months, 6 accounts, 4 goals. Net worth was 15,339 US dollars in December 2026.',
    'This phone holds 1 month, 1 account, 0 goals. Net worth was 5,000 euros in January 2027.',
  ])('reads "%s"', async (expectedLabel) => {
    await openFixture(await renderRestore({ currency: 'EUR' }));

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  test('warns of a month that would be lost', async () => {
    await openFixture(await renderRestore());

    expect(screen.getByRole('alert', { name: /^January 2027 is not in the backup/ })).toBeVisible();
  });

  test.each([
    [5000_00, '40%'],
    [876_543_560_988_00, '100%'],
  ])('at width 320 gives the card for %i cents a flexBasis of %s', async (total, flexBasis) => {
    const ledger = createLedger({ '2027-01': { total } });

    await openFixture(await renderApp({ ledger, url: '/restore', window: { width: 320 } }));

    expect(screen.UNSAFE_getAllByType(Surface).at(-1).props.style).toMatchObject({ flexBasis });
  });

  test('masks both amounts while amounts are hidden', async () => {
    await openFixture(await renderRestore({ areAmountsHidden: true }));

    expect(screen.getAllByText('••••')).toHaveLength(2);
    expect(screen.getAllByLabelText(/Net worth was a hidden amount/)).toHaveLength(2);
  });
});

describe('replacing the data', () => {
  test('stores the state of the version 1 fixture', async () => {
    const adapters = await renderRestore({ currency: 'EUR' });

    await replaceWithFixture(adapters);

    expect(readStoredState(adapters)).toEqual(STATE_FIXTURE);
  });

  test('keeps the lock of this device', async () => {
    const adapters = await renderLockedApp({ url: '/restore' });
    await unlockApp();

    await replaceWithFixture(adapters);

    expect(readStoredState(adapters)).toMatchObject({
      ledger: STATE_FIXTURE.ledger,
      settings: { lockMode: 'pin' },
    });
  });

  test('keeps amounts hidden', async () => {
    const adapters = await renderRestore({ areAmountsHidden: true });

    await replaceWithFixture(adapters);

    expect(readStoredState(adapters).settings.areAmountsHidden).toBe(true);
  });

  test('Cancel changes nothing', async () => {
    const adapters = await renderRestore();
    await openFixture(adapters);

    await pressButton('Restore this backup');
    await pressButton('Cancel');

    expect(readStoredState(adapters).ledger).toEqual(DEVICE_LEDGER);
  });

  test('returns from Settings to Home', async () => {
    const adapters = await renderApp({ ledger: DEVICE_LEDGER });
    await pressButton('Settings');
    await pressButton(/^Restore from a backup/);

    await replaceWithFixture(adapters);

    expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
    expect(router.canGoBack()).toBe(false);
  });

  test('does not report success after a failed write', async () => {
    const adapters = await renderRestore();
    adapters.storage.isWriteFailing = true;

    await replaceWithFixture(adapters);

    expect(screen.getByRole('alert', { name: /not saved yet/ })).toBeVisible();
    expect(screen.queryByText('Backup restored')).toBeNull();
  });
});
