import * as z from 'zod';

import { decodeBase64, encodeBase64 } from '@/lib/base64';
import { parseJson } from '@/lib/parseJson';
import type { Result } from '@/lib/result';

/** The version of the file's fields and cipher parameters. See docs/formats.md before changing any of them. */
export const BACKUP_VERSION = 1;
export const ITERATION_COUNT = 200_000;
export const SALT_BYTE_COUNT = 16;
export const NONCE_BYTE_COUNT = 12;

// `decodeBase64` accepts any text, so the schema validates it first.
const bytesSchema = z.base64().transform(decodeBase64);

const backupFileSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  appVersion: z.string(),
  createdAt: z.iso.datetime(),
  salt: bytesSchema.refine((bytes) => bytes.length === SALT_BYTE_COUNT),
  nonce: bytesSchema.refine((bytes) => bytes.length === NONCE_BYTE_COUNT),
  ciphertext: bytesSchema,
});

const newerVersionSchema = z.object({ version: z.int().gt(BACKUP_VERSION), appVersion: z.string() });

export type BackupFile = z.infer<typeof backupFileSchema>;
export type BackupFileError = 'spreadsheet' | 'notBackup' | 'malformed' | 'newerVersion';

export function serializeBackupFile({ salt, nonce, ciphertext, ...header }: BackupFile): string {
  return JSON.stringify(
    { ...header, salt: encodeBase64(salt), nonce: encodeBase64(nonce), ciphertext: encodeBase64(ciphertext) },
    null,
    2,
  );
}

/** Validates a picked file by its content. `fileName` only selects the error. */
export function parseBackupFile(fileName: string, bytes: Uint8Array): Result<BackupFile, BackupFileError> {
  const text = new TextDecoder().decode(bytes);
  const json = parseJson(text);
  const { data } = backupFileSchema.safeParse(json);
  if (data) return { ok: true, value: data };
  if (newerVersionSchema.safeParse(json).success) return { ok: false, error: 'newerVersion' };
  if (text.trimStart().startsWith('{')) return { ok: false, error: 'malformed' };
  return { ok: false, error: /\.csv$/i.test(fileName) ? 'spreadsheet' : 'notBackup' };
}
