import { screen } from '@testing-library/react-native';

import { createDemoLedger } from '@/dev/ledgers/createDemoLedger';
import { chooseBackupFile, completeBackup, submitCode } from '@/test/support/backupActions';
import { readStoredState, renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/userActions';

const SUMMARY = /^Your net worth is \$15,339/;

test('check 11: a backup restores on a fresh install with the right code, and not with a wrong one', async () => {
  const oldDevice = await renderApp({ ledger: createDemoLedger('2027-01'), settings: { referenceDay: 25 } });
  expect(screen.getByText(SUMMARY)).toBeVisible();
  await pressButton('Settings');
  await pressButton(/^Create encrypted backup/);
  const code = await completeBackup();
  const [file] = oldDevice.files.sharedFiles;
  screen.unmount();

  const newDevice = await renderApp();
  await pressButton('Restore a backup');
  await chooseBackupFile(newDevice, file.text);
  await submitCode('AAAA-BBBB-CCCC-DDDD-EEEE-FFFF');

  expect(screen.getByRole('alert', { name: "This code doesn't open the backup" })).toBeVisible();
  expect(readStoredState(newDevice)).toBeNull();

  await submitCode(code);
  await pressButton('Restore this backup');

  expect(screen.getByText(SUMMARY)).toBeVisible();
  expect(readStoredState(newDevice)).toEqual(readStoredState(oldDevice));
});
