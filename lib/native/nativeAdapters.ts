import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '@/lib/adapters';

import { nativeBiometrics } from './nativeBiometrics';
import { nativeCrypto } from './nativeCrypto';
import { nativeDatePicker } from './nativeDatePicker';
import { nativeDevice } from './nativeDevice';
import { nativeFiles } from './nativeFiles';
import { nativeHaptics } from './nativeHaptics';
import { nativeNotifications } from './nativeNotifications';
import { nativeScreenCapture } from './nativeScreenCapture';
import { nativeScreenReader } from './nativeScreenReader';
import { nativeSecureStore } from './nativeSecureStore';

export const nativeAdapters: Adapters = {
  storage: AsyncStorage,
  secureStore: nativeSecureStore,
  biometrics: nativeBiometrics,
  notifications: nativeNotifications,
  files: nativeFiles,
  crypto: nativeCrypto,
  datePicker: nativeDatePicker,
  screenCapture: nativeScreenCapture,
  screenReader: nativeScreenReader,
  haptics: nativeHaptics,
  clock: { getNow: () => new Date() },
  device: nativeDevice,
};
