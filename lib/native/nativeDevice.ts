import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

import type { DeviceAdapter } from '@/lib/adapters';

export const nativeDevice: DeviceAdapter = {
  getRegion() {
    const [{ languageTag, regionCode, currencyCode, decimalSeparator, digitGroupingSeparator }] =
      getLocales();
    return {
      languageTag,
      regionCode,
      currencyCode,
      decimalSeparator: decimalSeparator ?? '.',
      groupSeparator: digitGroupingSeparator ?? '',
    };
  },
  getAppVersion: () => Constants.expoConfig?.version ?? 'unknown',
};
