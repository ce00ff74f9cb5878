import type { AuthenticationResult, BiometricKind, BiometricsAdapter } from '@/lib/adapters';

type FakeBiometrics = BiometricsAdapter & {
  enrolledKind: BiometricKind | null;
  isPasscodeSet: boolean;
  /** The result of every prompt that the device can show. */
  promptResult: AuthenticationResult;
  promptCount: number;
};

export function createFakeBiometrics(): FakeBiometrics {
  async function showPrompt(isAvailable: boolean): Promise<AuthenticationResult> {
    if (!isAvailable) return 'unavailable';
    biometrics.promptCount += 1;
    return biometrics.promptResult;
  }

  const biometrics: FakeBiometrics = {
    enrolledKind: 'fingerprint',
    isPasscodeSet: true,
    promptResult: 'success',
    promptCount: 0,
    getEnrolledKind: async () => biometrics.enrolledKind,
    hasDevicePasscode: async () => biometrics.isPasscodeSet,
    authenticateWithBiometrics: () => showPrompt(biometrics.enrolledKind !== null),
    authenticateDeviceOwner: () => showPrompt(biometrics.isPasscodeSet),
  };
  return biometrics;
}
