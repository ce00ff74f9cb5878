import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import { nativeBiometrics } from './nativeBiometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { FACIAL_RECOGNITION, FINGERPRINT } = AuthenticationType;

test.each([
  [false, [FINGERPRINT], null],
  [true, [FACIAL_RECOGNITION], 'face'],
  [true, [FACIAL_RECOGNITION, FINGERPRINT], 'fingerprint'],
])('isEnrolled %s with sensor types %j gives kind %s', async (isEnrolled, sensorTypes, expectedKind) => {
  isEnrolledAsync.mockResolvedValue(isEnrolled);
  supportedAuthenticationTypesAsync.mockResolvedValue(sensorTypes);

  expect(await nativeBiometrics.getEnrolledKind()).toBe(expectedKind);
});

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('security level %s gives hasDevicePasscode %s', async (level, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await nativeBiometrics.hasDevicePasscode()).toBe(expectedResult);
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'failure'],
  [{ success: false, error: 'user_fallback' }, 'failure'],
  [{ success: false, error: 'lockout' }, 'failure'],
  [{ success: false, error: 'unknown: -1004, User interaction required' }, 'failure'],
  [{ success: false, error: 'not_available' }, 'unavailable'],
  [{ success: false, error: 'not_enrolled' }, 'unavailable'],
  [{ success: false, error: 'passcode_not_set' }, 'unavailable'],
])('maps %j to %s', async (libraryResult, expectedResult) => {
  authenticateAsync.mockResolvedValue(libraryResult);

  expect(await nativeBiometrics.authenticateWithBiometrics('Unlock')).toBe(expectedResult);
});

test('maps a rejection to failure', async () => {
  authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));

  expect(await nativeBiometrics.authenticateDeviceOwner('Unlock')).toBe('failure');
});

test('the biometric prompt refuses the device passcode', async () => {
  await nativeBiometrics.authenticateWithBiometrics('Unlock');

  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});

test('the owner prompt keeps the default passcode fallback', async () => {
  await nativeBiometrics.authenticateDeviceOwner('Reset PIN');

  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Reset PIN' });
});
