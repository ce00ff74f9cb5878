import appConfig from '@/app.json';
import { createFakeBiometrics } from '@/dev/fakes/createFakeBiometrics';
import { createFakeNotifications } from '@/dev/fakes/createFakeNotifications';
import { createFakeScreenCapture } from '@/dev/fakes/createFakeScreenCapture';
import type { Adapters, SecureStoreAdapter } from '@/lib/adapters';

import { browserCrypto } from './browserCrypto';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { createBrowserScreenReader } from './createBrowserScreenReader';
import { getBrowserRegion } from './getBrowserRegion';

export function createBrowserAdapters(): Adapters {
  return {
    storage: createLocalStore(''),
    secureStore: createLocalStore('secure.'),
    biometrics: createFakeBiometrics(),
    notifications: createFakeNotifications(),
    files: browserFiles,
    crypto: browserCrypto,
    datePicker: { presentation: 'inline', Picker: BrowserDatePicker },
    screenCapture: createFakeScreenCapture(),
    screenReader: createBrowserScreenReader(),
    haptics: { playHaptic: () => undefined },
    clock: { getNow: () => new Date() },
    device: { getRegion: getBrowserRegion, getAppVersion: () => appConfig.expo.version },
  };
}

function createLocalStore(keyPrefix: string): SecureStoreAdapter {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    deleteItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}
