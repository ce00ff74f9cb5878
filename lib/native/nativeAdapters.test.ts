import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { AccessibilityInfo } from 'react-native';

import { describePlatform } from '@/test/support/describePlatform';

import { nativeAdapters } from './nativeAdapters';

jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-haptics');
jest.mock('expo-localization');
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule('expo-secure-store'),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
}));

const { storage, secureStore, haptics, screenReader, device } = nativeAdapters;

test('storage writes to AsyncStorage', async () => {
  await storage.setItem('key', 'value');

  expect(await AsyncStorage.getItem('key')).toBe('value');
});

describe('secureStore', () => {
  const options = { keychainAccessible: 'thisDeviceOnly' };

  test('writes values that stay on this device', async () => {
    await secureStore.setItem('key', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', options);
  });

  test('deletes a value', async () => {
    await secureStore.deleteItem('key');

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('key', options);
  });

  test('reads null for a missing key', async () => {
    SecureStore.getItemAsync.mockResolvedValue(null);

    expect(await secureStore.getItem('key')).toBeNull();
  });

  test('rejects for an unreadable key', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

    await expect(secureStore.getItem('key')).rejects.toThrow('Could not decrypt');
  });
});

describePlatform('ios', () => {
  test.each([
    ['selection', 'selectionAsync', []],
    ['success', 'notificationAsync', ['success']],
    ['error', 'notificationAsync', ['error']],
  ])('haptics plays %s with %s', (kind, functionName, expectedArguments) => {
    const libraryFunction = jest.requireMock('expo-haptics')[functionName].mockResolvedValue();

    haptics.playHaptic(kind);

    expect(libraryFunction).toHaveBeenLastCalledWith(...expectedArguments);
  });
});

describePlatform('android', () => {
  test.each([
    ['selection', 'clock-tick'],
    ['success', 'confirm'],
    ['error', 'reject'],
  ])('haptics requests %s as %s, also on a device without that effect', (kind, expectedEffect) => {
    Haptics.performAndroidHapticsAsync.mockRejectedValue(new Error('A haptics engine is not available'));

    haptics.playHaptic(kind);

    expect(Haptics.performAndroidHapticsAsync).toHaveBeenLastCalledWith(expectedEffect);
  });
});

describe('screenReader', () => {
  test('queues an announcement', () => {
    screenReader.announceText('Saved');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
      queue: true,
    });
  });

  test('sends a focus event', () => {
    const element = {};

    screenReader.focusElement(element);

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
  });
});

describe('device', () => {
  test('takes the separators of the region, not of the language', () => {
    const locale = { languageTag: 'en-US', regionCode: 'DE', currencyCode: 'EUR', decimalSeparator: ',' };
    getLocales.mockReturnValue([{ ...locale, digitGroupingSeparator: '.' }]);

    expect(device.getRegion()).toEqual({ ...locale, groupSeparator: '.' });
  });

  test('uses a decimal point and no grouping if the separators are null', () => {
    getLocales.mockReturnValue([{ languageTag: 'en', decimalSeparator: null, digitGroupingSeparator: null }]);

    expect(device.getRegion()).toMatchObject({ decimalSeparator: '.', groupSeparator: '' });
  });

  test('reads the version from the app config', () => {
    expect(device.getAppVersion()).toBe('1.2.3');
  });
});
