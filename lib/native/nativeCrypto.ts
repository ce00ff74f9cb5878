import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import QuickCrypto from 'react-native-quick-crypto';

import type { CryptoAdapter } from '@/lib/adapters';

import { createCipherFunctions } from './createCipherFunctions';

export const nativeCrypto: CryptoAdapter = {
  createId: randomUUID,
  // The synchronous `getRandomBytes` uses `Math.random` in development builds.
  getRandomBytes: getRandomBytesAsync,
  ...createCipherFunctions(QuickCrypto),
};
