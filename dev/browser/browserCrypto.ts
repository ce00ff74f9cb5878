import type { CryptoAdapter } from '@/lib/adapters';

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  key: Uint8Array,
  nonce: Uint8Array,
  input: Uint8Array,
): Promise<Uint8Array> {
  const cryptoKey = await crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, [operation]);
  return new Uint8Array(
    await crypto.subtle[operation]({ name: 'AES-GCM', iv: nonce.slice() }, cryptoKey, input.slice()),
  );
}

export const browserCrypto: CryptoAdapter = {
  createId: () => crypto.randomUUID(),
  getRandomBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  async deriveKey(secret, salt, iterationCount) {
    const baseKey = await crypto.subtle.importKey('raw', new TextEncoder().encode(secret), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: salt.slice(), iterations: iterationCount };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, baseKey, 256));
  },
  encryptBytes: (key, nonce, plaintext) => runAesGcm('encrypt', key, nonce, plaintext),
  decryptBytes: (key, nonce, ciphertext) => runAesGcm('decrypt', key, nonce, ciphertext).catch(() => null),
};
