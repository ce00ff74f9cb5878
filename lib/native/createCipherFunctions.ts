import type { CryptoAdapter } from '@/lib/adapters';

const KEY_BYTE_COUNT = 32;
const TAG_BYTE_COUNT = 16;

type Cipher = { update(data: Uint8Array): Uint8Array; final(): Uint8Array };

/** The part of the Node crypto API that react-native-quick-crypto also implements. */
export type NodeCryptoModule = {
  pbkdf2(
    secret: string,
    salt: Uint8Array,
    iterationCount: number,
    byteCount: number,
    digest: 'sha256',
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): Cipher & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): Cipher & { setAuthTag(tag: Uint8Array): unknown };
};

/** The module is a parameter because quick-crypto throws on import outside a native build. */
export function createCipherFunctions(
  cryptoModule: NodeCryptoModule,
): Pick<CryptoAdapter, 'deriveKey' | 'encryptBytes' | 'decryptBytes'> {
  return {
    deriveKey: (secret, salt, iterationCount) =>
      new Promise((resolve, reject) => {
        cryptoModule.pbkdf2(secret, salt, iterationCount, KEY_BYTE_COUNT, 'sha256', (error, key) => {
          if (key) resolve(new Uint8Array(key));
          else reject(error);
        });
      }),

    async encryptBytes(key, nonce, plaintext) {
      const cipher = cryptoModule.createCipheriv('aes-256-gcm', key, nonce);
      return concatenateBytes([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },

    async decryptBytes(key, nonce, ciphertext) {
      if (ciphertext.length < TAG_BYTE_COUNT) return null;
      const decipher = cryptoModule.createDecipheriv('aes-256-gcm', key, nonce);
      decipher.setAuthTag(ciphertext.slice(-TAG_BYTE_COUNT));
      const plaintext = decipher.update(ciphertext.slice(0, -TAG_BYTE_COUNT));
      try {
        return concatenateBytes([plaintext, decipher.final()]);
      } catch {
        // The error text for a tag mismatch differs between implementations.
        return null;
      }
    },
  };
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
