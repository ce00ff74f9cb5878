import { screen } from '@testing-library/react-native';

import { createDemoLedger } from '@/dev/ledgers/createDemoLedger';
import { completeBackup, GROUP_LABEL, readCodeGroups } from '@/test/support/backupActions';
import { renderLockedApp, suspendApp, unlockApp } from '@/test/support/lockActions';
import { renderApp } from '@/test/support/renderApp';
import { pressButton, typeText } from '@/test/support/userActions';

function renderBackup(options = {}) {
  return renderApp({ ledger: createDemoLedger('2027-01'), url: '/backup', ...options });
}

test('labels the code as six groups of four characters', async () => {
  await renderBackup();

  expect(readCodeGroups().join('-')).toMatch(/^(\w{4}-){5}\w{4}$/);
});

test('shows the record counts of the backup', async () => {
  await renderBackup();

  expect(screen.getByLabelText('17 months, 6 accounts, 4 goals, July 2025 to December 2026')).toBeVisible();
});

test('renders the code in two columns at font scale 2', async () => {
  await renderBackup({ window: { width: 320, fontScale: 2 } });

  expect(screen.getByLabelText(/^Group 1 of 6/)).toHaveStyle({ width: 123 });
});

test.each([
  ['', /^Type the four characters/],
  ['UUUU', /^That is not group/],
])('shares nothing if the retyped group is "%s"', async (text, expectedMessage) => {
  const { files } = await renderBackup();
  await pressButton('I have written it down');

  await typeText(GROUP_LABEL, text);
  await pressButton('Create backup');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
  expect(files.sharedFiles).toEqual([]);
});

test('Back returns to the same code', async () => {
  await renderBackup();
  const groups = readCodeGroups();
  await pressButton('I have written it down');

  await pressButton('Back');

  expect(readCodeGroups()).toEqual(groups);
});

test('keeps the code after locking and unlocking', async () => {
  const adapters = await renderLockedApp({ url: '/backup' });
  await unlockApp();
  const groups = readCodeGroups();

  await suspendApp(adapters, 61);
  await unlockApp();

  expect(readCodeGroups()).toEqual(groups);
});

test('shows progress while the key is derived', async () => {
  const { crypto } = await renderBackup();
  crypto.deriveKey = () => new Promise(() => undefined);

  await completeBackup();

  expect(screen.getByRole('button', { name: 'Encrypting…' })).toBeBusy();
});

test('does not store or share the code', async () => {
  const { storage, secureStore, files } = await renderBackup();

  const code = await completeBackup();

  const writtenText = JSON.stringify([[...storage.values], [...secureStore.values], files.sharedFiles]);
  expect(writtenText.replaceAll('-', '')).not.toContain(code.replaceAll('-', ''));
});

test('shares the same file again', async () => {
  const { files } = await renderBackup();
  await completeBackup();
  const [file] = files.sharedFiles;

  await pressButton('Share again, tallymoon-backup-2027-01-08.json');

  expect(files.sharedFiles).toEqual([file, file]);
});

test('reports a failed share', async () => {
  const { files } = await renderBackup();
  files.shareFile = () => Promise.reject(new Error('ENOSPC'));

  await completeBackup();

  expect(screen.getByText(/^The file could not be shared/)).toBeVisible();
});

test('reports a failed encryption', async () => {
  const { crypto } = await renderBackup();
  crypto.encryptBytes = () => Promise.reject(new Error('Cipher initialization failed'));

  await completeBackup();

  expect(screen.getByText(/^The backup could not be made/)).toBeVisible();
});

test('Done leaves the flow', async () => {
  await renderBackup();
  await completeBackup();

  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
});
