import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenCaptureAdapter } from '@/lib/adapters';

export const nativeScreenCapture: ScreenCaptureAdapter = {
  async setCaptureBlocked(isBlocked) {
    // iOS reports `inactive` before it takes the app switcher's snapshot, so the app's own cover suffices.
    if (Platform.OS !== 'android') return;
    // The library ignores a repeated prevent call, although a recreated activity has lost FLAG_SECURE.
    // Both calls start at once, so that a later `setCaptureBlocked` cannot run between them.
    await Promise.all([allowScreenCaptureAsync(), isBlocked && preventScreenCaptureAsync()]);
  },
};
