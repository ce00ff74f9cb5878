import { createDecipheriv, pbkdf2Sync } from 'node:crypto';

import { createLedger, createStoredState } from '@/dev/ledgers/createLedger';
import { testCrypto } from '@/test/support/testCrypto';

import { createBackup } from './createBackup';

const CODE = '7KQM2XHD9WRT4NBFC6ZPE3VA';
const LEDGER = createLedger(
  { '2026-12': { savings: 10_50 } },
  { accounts: { savings: { name: '貯金 🌙' } } },
);
const STATE = createStoredState(LEDGER, { lockMode: 'pin' });
const ADAPTERS = {
  crypto: testCrypto,
  clock: { getNow: () => new Date('2027-01-09T02:00:00Z') },
  device: { getAppVersion: () => '1.2.3' },
};

async function createFields() {
  return JSON.parse((await createBackup(STATE, CODE, ADAPTERS)).text);
}

/** Follows docs/formats.md and uses none of the app's code. */
function decryptFields({ salt, nonce, ciphertext }) {
  const key = pbkdf2Sync(CODE, Buffer.from(salt, 'base64'), 200_000, 32, 'sha256');
  const bytes = Buffer.from(ciphertext, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from(nonce, 'base64'));
  decipher.setAuthTag(bytes.subarray(-16));
  return JSON.parse(Buffer.concat([decipher.update(bytes.subarray(0, -16)), decipher.final()]).toString());
}

test('has the local date in its name', async () => {
  setTimeZone('America/Los_Angeles');

  expect((await createBackup(STATE, CODE, ADAPTERS)).name).toBe('tallymoon-backup-2027-01-08.json');
});

test('has exactly the documented fields', async () => {
  expect(await createFields()).toEqual({
    version: 1,
    appVersion: '1.2.3',
    createdAt: '2027-01-09T02:00:00.000Z',
    salt: expect.stringMatching(/^[\w+/]{22}==$/),
    nonce: expect.stringMatching(/^[\w+/]{16}$/),
    ciphertext: expect.any(String),
  });
});

test('holds the versioned state without lockMode under the documented cipher', async () => {
  const { lockMode, ...settings } = STATE.settings;

  expect(decryptFields(await createFields())).toEqual({ version: 1, settings, ledger: LEDGER });
});

test.each(['salt', 'nonce'])('has a new %s each time', async (field) => {
  expect((await createFields())[field]).not.toBe((await createFields())[field]);
});
