import type { Adapters, CryptoAdapter, SecureStoreAdapter } from '@/lib/adapters';
import { decodeBase64, encodeBase64 } from '@/lib/base64';

import { SECURE_KEYS } from './secureKeys';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

const SALT_BYTE_COUNT = 16;
const ITERATION_COUNT = 200_000;

export type PinStatus = 'present' | 'missing' | 'unreadable';
export type PinSetup = { pin: string; isPasscodeResetAllowed: boolean };

type PinAdapters = Pick<Adapters, 'secureStore' | 'crypto'>;

async function hashPin(crypto: CryptoAdapter, pin: string, salt: string): Promise<string> {
  return encodeBase64(await crypto.deriveKey(pin, decodeBase64(salt), ITERATION_COUNT));
}

async function readSecrets(secureStore: SecureStoreAdapter): Promise<{ salt: string; hash: string } | null> {
  const salt = await secureStore.getItem(SECURE_KEYS.salt);
  const hash = await secureStore.getItem(SECURE_KEYS.hash);
  return salt === null || hash === null ? null : { salt, hash };
}

export async function readPinStatus(secureStore: SecureStoreAdapter): Promise<PinStatus> {
  try {
    return (await readSecrets(secureStore)) ? 'present' : 'missing';
  } catch {
    return 'unreadable';
  }
}

/** Resolves to false only if the secure store confirms that it holds no hash. */
export async function mayHavePinHash(secureStore: SecureStoreAdapter): Promise<boolean> {
  return (await secureStore.getItem(SECURE_KEYS.hash).catch(() => undefined)) !== null;
}

/** Rejects if the salt or the hash is missing or unreadable. */
export async function verifyPin({ secureStore, crypto }: PinAdapters, pin: string): Promise<boolean> {
  const secrets = await readSecrets(secureStore);
  if (!secrets) throw new Error(`Expected ${SECURE_KEYS.salt} and ${SECURE_KEYS.hash} in the secure store`);
  return (await hashPin(crypto, pin, secrets.salt)) === secrets.hash;
}

/** Replaces all secrets. The hash is deleted first and written last, so it never pairs with another salt. */
export async function createPin({ secureStore, crypto }: PinAdapters, setup: PinSetup): Promise<void> {
  const salt = encodeBase64(await crypto.getRandomBytes(SALT_BYTE_COUNT));
  const hash = await hashPin(crypto, setup.pin, salt);
  await deletePinSecrets(secureStore);
  await writePasscodeReset(secureStore, setup.isPasscodeResetAllowed);
  await secureStore.setItem(SECURE_KEYS.salt, salt);
  await secureStore.setItem(SECURE_KEYS.hash, hash);
}

/** Keeps the salt, so that the change is a single write and a failure leaves the previous PIN valid. */
export async function changePin({ secureStore, crypto }: PinAdapters, pin: string): Promise<void> {
  const salt = await secureStore.getItem(SECURE_KEYS.salt);
  if (salt === null) throw new Error(`Expected ${SECURE_KEYS.salt} in the secure store`);
  await secureStore.setItem(SECURE_KEYS.hash, await hashPin(crypto, pin, salt));
}

export async function deletePinSecrets(secureStore: SecureStoreAdapter): Promise<void> {
  const { hash, salt, attempts, passcodeReset } = SECURE_KEYS;
  for (const key of [hash, salt, attempts, passcodeReset]) await secureStore.deleteItem(key);
}

/** Resolves to whether the device passcode may reset a forgotten PIN. */
export async function readPasscodeReset(secureStore: SecureStoreAdapter): Promise<boolean> {
  return (await secureStore.getItem(SECURE_KEYS.passcodeReset)) === 'true';
}

export function writePasscodeReset(secureStore: SecureStoreAdapter, isAllowed: boolean): Promise<void> {
  return secureStore.setItem(SECURE_KEYS.passcodeReset, String(isAllowed));
}
