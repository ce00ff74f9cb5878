import * as z from 'zod';

import type { CryptoAdapter } from '@/lib/adapters';
import { parseVersionedState, type StateError, type StoredState } from '@/lib/domain/storedState';
import { parseJson } from '@/lib/parseJson';
import type { Result } from '@/lib/result';

import { ITERATION_COUNT, type BackupFile } from './backupFile';

const contentSchema = z.looseObject({ settings: z.looseObject({}).optional() });

/** Decrypts and validates a backup. The result has `lockMode: 'off'`, which the caller replaces with its own. */
export async function decryptBackup(
  { salt, nonce, ciphertext }: BackupFile,
  code: string,
  crypto: CryptoAdapter,
): Promise<Result<StoredState, StateError | 'wrongCode'>> {
  const key = await crypto.deriveKey(code, salt, ITERATION_COUNT);
  const plaintext = await crypto.decryptBytes(key, nonce, ciphertext);
  if (!plaintext) return { ok: false, error: 'wrongCode' };

  const { data: content } = contentSchema.safeParse(parseJson(new TextDecoder().decode(plaintext)));
  const state = parseVersionedState({ ...content, settings: { ...content?.settings, lockMode: 'off' } });
  // A null `createdAt` would start onboarding, which overwrites the restored ledger.
  return state.ok && state.value.settings.createdAt === null ? { ok: false, error: 'invalid' } : state;
}
