import { getRandomBytesAsync } from 'expo-crypto';

import { nativeCrypto } from './nativeCrypto';

jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-crypto', () => ({ getRandomBytesAsync: jest.fn() }));

// AES-256-GCM of 16 zero bytes under a zero key and a zero nonce, followed by the tag.
const KEY = new Uint8Array(32);
const NONCE = new Uint8Array(12);
const PLAINTEXT_HEX = '00'.repeat(16);
const CIPHERTEXT_HEX = 'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919';

const encodeHex = (bytes) => Buffer.from(bytes).toString('hex');
const decodeHex = (text) => new Uint8Array(Buffer.from(text, 'hex'));

test('takes random bytes from the function that never uses Math.random', async () => {
  await nativeCrypto.getRandomBytes(16);

  expect(getRandomBytesAsync).toHaveBeenCalledWith(16);
});

test('derives the known PBKDF2-HMAC-SHA256 key', async () => {
  const key = await nativeCrypto.deriveKey('password', new TextEncoder().encode('salt'), 4096);

  expect(encodeHex(key)).toBe('c5e478d59288c841aa530db6845c4c8d962893a001ce4e11a4963873aa98134a');
});

test('rejects if key derivation fails', async () => {
  await expect(nativeCrypto.deriveKey('password', NONCE, 0)).rejects.toMatchObject({
    code: 'ERR_OUT_OF_RANGE',
  });
});

test('encrypts to the known ciphertext with the tag appended', async () => {
  expect(encodeHex(await nativeCrypto.encryptBytes(KEY, NONCE, decodeHex(PLAINTEXT_HEX)))).toBe(
    CIPHERTEXT_HEX,
  );
});

test('decrypts the known ciphertext', async () => {
  expect(encodeHex(await nativeCrypto.decryptBytes(KEY, NONCE, decodeHex(CIPHERTEXT_HEX)))).toBe(
    PLAINTEXT_HEX,
  );
});

test.each([
  ['a wrong tag', CIPHERTEXT_HEX.replace(/19$/, '18')],
  ['fewer bytes than a tag', 'cea740'],
])('decrypts %s to null', async (_, ciphertextHex) => {
  expect(await nativeCrypto.decryptBytes(KEY, NONCE, decodeHex(ciphertextHex))).toBeNull();
});
