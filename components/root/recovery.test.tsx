import { screen } from '@testing-library/react-native';

import { STATE_KEY } from '@/lib/store/stateStorage';
import { replaceWithFixture } from '@/test/support/backupActions';
import { createTestAdapters } from '@/test/support/createTestAdapters';
import { readFixture, STATE_FIXTURE } from '@/test/support/fixtures';
import { createLockAdapters, unlockApp } from '@/test/support/lockActions';
import { readStoredState, renderApp } from '@/test/support/renderApp';
import { changeAppState } from '@/test/support/systemEvents';
import { pressButton } from '@/test/support/userActions';

const VALID_TEXT = readFixture('state-v1.json');
const DAMAGED_TEXT = VALID_TEXT.slice(0, 500);

async function renderStoredText(storedText, { isReadFailing = false, adapters = createTestAdapters() } = {}) {
  adapters.storage.values.set(STATE_KEY, storedText);
  adapters.storage.isReadFailing = isReadFailing;
  return renderApp({ adapters });
}

describe.each([
  ['damaged data', DAMAGED_TEXT, {}, /is damaged/],
  ['data of a newer version', '{"version":2}', {}, /newer version/],
  ['a failed read', VALID_TEXT, { isReadFailing: true }, /could not be read/],
])('%s', (_, storedText, options, expectedMessage) => {
  test('is explained', async () => {
    await renderStoredText(storedText, options);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('does not write to storage', async () => {
    const { storage } = await renderStoredText(storedText, options);

    await changeAppState('background');

    expect(storage.values.get(STATE_KEY)).toBe(storedText);
  });
});

test('a successful retry opens the data', async () => {
  const { storage } = await renderStoredText(VALID_TEXT, { isReadFailing: true });
  storage.isReadFailing = false;

  await pressButton('Try again');

  expect(screen.getByText(/^Your net worth is \$15,339/)).toBeVisible();
});

test('a retry that reads null is not a fresh install', async () => {
  const { storage } = await renderStoredText(VALID_TEXT, { isReadFailing: true });
  storage.getItem = async () => null;

  await pressButton('Try again');

  expect(screen.getByRole('alert', { name: 'Your data still cannot be opened.' })).toBeVisible();
});

test('shares the unreadable text unchanged', async () => {
  const { files } = await renderStoredText(DAMAGED_TEXT);

  await pressButton('Share the saved data');
  await pressButton('Share the file');

  expect(files.sharedFiles).toEqual([
    { name: 'tallymoon-saved-data.txt', mimeType: 'text/plain', text: DAMAGED_TEXT },
  ]);
});

test('a restored backup replaces the unreadable data', async () => {
  const adapters = await renderStoredText(DAMAGED_TEXT);
  await pressButton('Restore a backup');

  await replaceWithFixture(adapters);

  expect(screen.getByText(/^Your net worth is \$15,339/)).toBeVisible();
  expect(readStoredState(adapters)).toEqual(STATE_FIXTURE);
});

test('a restore keeps the lock if a PIN hash exists', async () => {
  const adapters = await renderStoredText(DAMAGED_TEXT, { adapters: createLockAdapters() });
  await unlockApp();
  await pressButton('Restore a backup');

  await replaceWithFixture(adapters);

  expect(readStoredState(adapters).settings.lockMode).toBe('pin');
});

test('a restore reports a failed write', async () => {
  const adapters = await renderStoredText(DAMAGED_TEXT);
  adapters.storage.isWriteFailing = true;
  await pressButton('Restore a backup');

  await replaceWithFixture(adapters);

  expect(screen.getByText(/storage is not responding/)).toBeVisible();
});

test('closing the restore flow returns to the explanation', async () => {
  await renderStoredText(DAMAGED_TEXT);
  await pressButton('Restore a backup');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Your data could not be opened' })).toBeVisible();
});

test('a cancelled erase keeps the data', async () => {
  const { storage } = await renderStoredText(DAMAGED_TEXT);

  await pressButton('Erase and start over');
  await pressButton('Cancel');

  expect(storage.values.get(STATE_KEY)).toBe(DAMAGED_TEXT);
});

test('a confirmed erase leads to the welcome screen', async () => {
  await renderStoredText(DAMAGED_TEXT);

  await pressButton('Erase and start over');
  await pressButton('Erase all data');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
});
