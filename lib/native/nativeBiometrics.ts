import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
  type LocalAuthenticationOptions,
} from 'expo-local-authentication';

import type { AuthenticationResult, BiometricsAdapter } from '@/lib/adapters';

/** `lockout` is a failure: repeated wrong attempts must not look like a device without authentication. */
const UNAVAILABLE_ERRORS: LocalAuthenticationError[] = ['not_available', 'not_enrolled', 'passcode_not_set'];

export const nativeBiometrics: BiometricsAdapter = {
  async getEnrolledKind() {
    if (!(await isEnrolledAsync())) return null;
    // Android lists sensors, not enrolments, and many of its face sensors are not available to apps.
    const sensorTypes = await supportedAuthenticationTypesAsync();
    return sensorTypes.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },
  hasDevicePasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateWithBiometrics: (promptMessage) =>
    showPrompt({ promptMessage, disableDeviceFallback: true, fallbackLabel: 'Use PIN' }),
  authenticateDeviceOwner: (promptMessage) => showPrompt({ promptMessage }),
};

async function showPrompt(options: LocalAuthenticationOptions): Promise<AuthenticationResult> {
  try {
    const result = await authenticateAsync(options);
    if (result.success) return 'success';
    return UNAVAILABLE_ERRORS.includes(result.error) ? 'unavailable' : 'failure';
  } catch {
    // Android rejects if the app has no current activity.
    return 'failure';
  }
}
