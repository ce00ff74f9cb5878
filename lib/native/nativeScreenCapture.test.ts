import { describePlatform } from '@/test/support/describePlatform';

import { nativeScreenCapture } from './nativeScreenCapture';

jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({}));

const { setCaptureBlocked } = nativeScreenCapture;

/** Replaces the native side, below the library's own JavaScript, with a window that starts unprotected. */
function createNativeWindow() {
  const nativeWindow = { isSecure: false };
  Object.assign(jest.requireMock('expo-screen-capture/build/ExpoScreenCapture'), {
    preventScreenCapture: async () => (nativeWindow.isSecure = true),
    allowScreenCapture: async () => (nativeWindow.isSecure = false),
  });
  return nativeWindow;
}

describePlatform('ios', () => {
  test('leaves screenshots allowed', async () => {
    const nativeWindow = createNativeWindow();

    await setCaptureBlocked(true);

    expect(nativeWindow.isSecure).toBe(false);
  });
});

describePlatform('android', () => {
  test.each([true, false])(
    'applies isBlocked %s if it is the later of two concurrent calls',
    async (isBlocked) => {
      const nativeWindow = createNativeWindow();

      await Promise.all([setCaptureBlocked(!isBlocked), setCaptureBlocked(isBlocked)]);

      expect(nativeWindow.isSecure).toBe(isBlocked);
    },
  );

  test('protects the window of a recreated activity', async () => {
    createNativeWindow();
    await setCaptureBlocked(true);
    const recreatedWindow = createNativeWindow();

    await setCaptureBlocked(true);

    expect(recreatedWindow.isSecure).toBe(true);
  });
});
