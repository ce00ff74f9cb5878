import { createMemoryStore } from '@/dev/fakes/createMemoryStore';
import { createPinStore, TEST_PIN } from '@/dev/fakes/createPinStore';
import { testCrypto as crypto } from '@/test/support/testCrypto';

import { changePin, createPin, readPinStatus, verifyPin } from './pinSecrets';
import { SECURE_KEYS } from './secureKeys';

const SETUP = { pin: '08642975', isPasscodeResetAllowed: false };

test.each(Object.values(SECURE_KEYS))('%s is a valid secure store key', (key) => {
  expect(key).toMatch(/^[\w.-]+$/);
});

test('verifies a stored PBKDF2-HMAC-SHA256 hash of 200,000 iterations', async () => {
  expect(await verifyPin({ secureStore: createPinStore(), crypto }, TEST_PIN)).toBe(true);
});

test('distinguishes a PIN with a leading zero', async () => {
  expect(await verifyPin({ secureStore: createPinStore(), crypto }, `0${TEST_PIN}`)).toBe(false);
});

test('does not store the PIN itself', async () => {
  const secureStore = createMemoryStore();

  await createPin({ secureStore, crypto }, SETUP);

  expect([...secureStore.values.values()].join()).not.toContain(SETUP.pin);
});

test('creates different hashes for the same PIN', async () => {
  const stores = [createMemoryStore(), createMemoryStore()];

  for (const secureStore of stores) await createPin({ secureStore, crypto }, SETUP);

  expect(stores[0].values.get(SECURE_KEYS.hash)).not.toBe(stores[1].values.get(SECURE_KEYS.hash));
});

test('writes only the hash on a PIN change', async () => {
  const secureStore = createPinStore();
  const setItem = jest.spyOn(secureStore, 'setItem');

  await changePin({ secureStore, crypto }, SETUP.pin);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([SECURE_KEYS.hash]);
});

test.each([SECURE_KEYS.passcodeReset, SECURE_KEYS.salt, SECURE_KEYS.hash])(
  'leaves no mismatched salt and hash if the write of %s fails',
  async (failingKey) => {
    const secureStore = createPinStore();
    const { setItem } = secureStore;
    secureStore.setItem = (key, value) =>
      key === failingKey ? Promise.reject(new Error('Simulated failure')) : setItem(key, value);

    await expect(createPin({ secureStore, crypto }, SETUP)).rejects.toThrow('Simulated failure');

    expect(await readPinStatus(secureStore)).toBe('missing');
  },
);

test.each([
  ['present', createPinStore()],
  ['missing', createMemoryStore()],
  ['unreadable', Object.assign(createPinStore(), { isReadFailing: true })],
])('reports secrets that are %s', async (expectedStatus, secureStore) => {
  expect(await readPinStatus(secureStore)).toBe(expectedStatus);
});
