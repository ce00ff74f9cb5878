import { SECURE_KEYS } from '@/lib/lock/secureKeys';

import { createMemoryStore, type MemoryStore } from './createMemoryStore';

export const TEST_PIN = '1234';

/** Creates a secure store that holds the salt and hash of `TEST_PIN`. */
export function createPinStore({ isPasscodeResetAllowed = false } = {}): MemoryStore {
  return createMemoryStore({
    [SECURE_KEYS.salt]: 'L+xGaY7kg7iEGCUDs8CheA==',
    [SECURE_KEYS.hash]: 'WVZLTxHlsGSntSZacuSDRGMEhE9Y6QjQqGu8XdkZG6E=',
    [SECURE_KEYS.passcodeReset]: String(isPasscodeResetAllowed),
  });
}
