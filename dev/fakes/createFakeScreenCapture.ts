import type { ScreenCaptureAdapter } from '@/lib/adapters';

type FakeScreenCapture = ScreenCaptureAdapter & { isBlocked: boolean };

export function createFakeScreenCapture(): FakeScreenCapture {
  const screenCapture: FakeScreenCapture = {
    isBlocked: false,
    async setCaptureBlocked(isBlocked) {
      screenCapture.isBlocked = isBlocked;
    },
  };
  return screenCapture;
}
