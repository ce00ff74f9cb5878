import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes, randomUUID } from 'node:crypto';

import type { CryptoAdapter } from '@/lib/adapters';
import { createCipherFunctions } from '@/lib/native/createCipherFunctions';

/** The real cipher code on `node:crypto`. Key derivation is synchronous, so it completes under fake timers. */
export const testCrypto: CryptoAdapter = {
  createId: randomUUID,
  getRandomBytes: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
  ...createCipherFunctions({
    createCipheriv,
    createDecipheriv,
    pbkdf2: (secret, salt, iterationCount, byteCount, digest, callback) =>
      callback(null, pbkdf2Sync(secret, salt, iterationCount, byteCount, digest)),
  }),
};
