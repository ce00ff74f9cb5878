import fc from 'fast-check';

import { createMemoryStore } from '@/dev/fakes/createMemoryStore';
import { createStoredState } from '@/dev/ledgers/createLedger';
import { createRandomLedger, LEDGER_SIZES } from '@/dev/ledgers/createRandomLedger';
import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import { createStateStorage, STATE_KEY } from '@/lib/store/stateStorage';
import { CORRUPTED_BACKUPS } from '@/test/support/corruptedBackups';
import { encryptFixture } from '@/test/support/encryptFixture';
import { BACKUP_FIXTURE, readFixture, STATE_FIXTURE } from '@/test/support/fixtures';
import { testCrypto } from '@/test/support/testCrypto';

import { parseBackupFile } from './backupFile';
import { createBackup } from './createBackup';
import { decryptBackup } from './decryptBackup';
import { normalizeCode } from './recoveryCode';

const CODE = normalizeCode(BACKUP_FIXTURE.code);
const { settings, ledger } = STATE_FIXTURE;

async function openText(text, code = CODE) {
  const file = parseBackupFile('backup.json', new TextEncoder().encode(text));
  return file.ok ? decryptBackup(file.value, code, testCrypto) : file;
}

test('opens the version 1 backup fixture', async () => {
  expect(await openText(BACKUP_FIXTURE.text)).toEqual({ ok: true, value: { settings, ledger } });
});

test('loads the version 1 state fixture', async () => {
  const storage = createMemoryStore({ [STATE_KEY]: readFixture('state-v1.json') });

  const { value } = await createStateStorage(storage).loadState();

  expect(calculateMonthStats(value.ledger).at(-1)).toMatchObject({ month: '2026-12', netWorth: 15_339_00 });
});

test('returns a large ledger unchanged', async () => {
  const state = createStoredState(createRandomLedger(LEDGER_SIZES.large, '2026-12', 1));
  const adapters = {
    crypto: testCrypto,
    clock: { getNow: () => new Date() },
    device: { getAppVersion: () => '1' },
  };

  const { text } = await createBackup(state, CODE, adapters);

  expect(await openText(text)).toEqual({ ok: true, value: state });
});

test('rejects a wrong code', async () => {
  expect(await openText(BACKUP_FIXTURE.text, 'A'.repeat(24))).toEqual({ ok: false, error: 'wrongCode' });
});

test('ignores a lockMode in the content', async () => {
  const text = encryptFixture({ version: 1, ledger, settings: { ...settings, lockMode: 'pin' } });

  expect((await openText(text)).value.settings.lockMode).toBe('off');
});

test('recognizes content of a newer version', async () => {
  expect(await openText(encryptFixture({ version: 2 }))).toEqual({ ok: false, error: 'newerVersion' });
});

test.each([
  ['null', null],
  ['no settings', { version: 1, ledger }],
  ['balances of unknown accounts', { version: 1, settings, ledger: { ...ledger, accounts: [] } }],
  ['incomplete onboarding', { version: 1, ledger, settings: { ...settings, createdAt: null } }],
])('rejects content with %s', async (_, content) => {
  expect(await openText(encryptFixture(content))).toEqual({ ok: false, error: 'invalid' });
});

test.each(Object.entries(CORRUPTED_BACKUPS))('accepts no backup with %s', async (_, textArbitrary) => {
  const property = fc.asyncProperty(textArbitrary, async (text) => {
    expect((await openText(text)).ok).toBe(false);
  });

  await fc.assert(property, { numRuns: 30 });
});
