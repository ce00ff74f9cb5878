import { getLocales } from 'expo-localization';

import type { Region } from '@/lib/adapters';
import { searchCurrencies } from '@/lib/format/currencies';

export function getBrowserRegion(): Region {
  const [{ regionCode, decimalSeparator, digitGroupingSeparator }] = getLocales();
  return {
    // `navigator.language` can be a POSIX locale name, which Intl rejects.
    languageTag: new Intl.NumberFormat().resolvedOptions().locale,
    regionCode,
    currencyCode: regionCode && findCurrencyCode(regionCode),
    decimalSeparator: decimalSeparator ?? '.',
    groupSeparator: digitGroupingSeparator ?? ',',
  };
}

/** A browser does not report its region's currency, so it is looked up by the country's English name. */
function findCurrencyCode(regionCode: string): string | null {
  const countryName = String(new Intl.DisplayNames('en', { type: 'region' }).of(regionCode));
  return searchCurrencies(countryName, '')[0]?.code ?? null;
}
