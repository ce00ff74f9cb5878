import { lightFormat } from 'date-fns/lightFormat';

import type { Adapters, SharedFile } from '@/lib/adapters';
import { STATE_VERSION, type StoredState } from '@/lib/domain/storedState';

import {
  BACKUP_VERSION,
  ITERATION_COUNT,
  NONCE_BYTE_COUNT,
  SALT_BYTE_COUNT,
  serializeBackupFile,
} from './backupFile';

/** Encrypts `state`, without its `lockMode`, under a key derived from `code`. */
export async function createBackup(
  state: StoredState,
  code: string,
  { crypto, clock, device }: Pick<Adapters, 'crypto' | 'clock' | 'device'>,
): Promise<SharedFile> {
  const salt = await crypto.getRandomBytes(SALT_BYTE_COUNT);
  const nonce = await crypto.getRandomBytes(NONCE_BYTE_COUNT);
  const key = await crypto.deriveKey(code, salt, ITERATION_COUNT);

  const { lockMode, ...settings } = state.settings;
  const plaintext = JSON.stringify({ version: STATE_VERSION, settings, ledger: state.ledger });
  const ciphertext = await crypto.encryptBytes(key, nonce, new TextEncoder().encode(plaintext));

  const now = clock.getNow();
  return {
    name: `tallymoon-backup-${lightFormat(now, 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    text: serializeBackupFile({
      version: BACKUP_VERSION,
      appVersion: device.getAppVersion(),
      createdAt: now.toISOString(),
      salt,
      nonce,
      ciphertext,
    }),
  };
}
