import { data as isoCurrencies } from 'currency-codes';

export type Currency = { code: string; name: string };

const ISO_CODES = new Set(isoCurrencies.map((currency) => currency.code));

/** ISO 4217 also lists metals, accounting units and test codes, in which nobody holds an account. */
const NON_CIRCULATING_CODE = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|CG|OF|PF)..)$/;
const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'INR', 'JPY'];

/** A currency sign with an optional country prefix or suffix, such as `€`, `R$` or `$US`. */
const CURRENCY_SIGN = /^(?:[a-z]{0,3}[$¢£¤¥֏؋৳฿៛\u20a0-\u20c0]|\$[a-z]{2})$/i;
const CURRENCY_ABBREVIATION = /^(?:kr|zł|kč|ft|lei|s?fr|rs|rp|rm|r|s\/|tl|ksh|đ|лв|руб|грн|円|元|원)\.?$/i;

/** Returns true if `text` is a currency's sign, ISO code or customary abbreviation. */
export function isCurrencyLabel(text: string): boolean {
  return CURRENCY_SIGN.test(text) || ISO_CODES.has(text.toUpperCase()) || CURRENCY_ABBREVIATION.test(text);
}

/** Returns the currency of the device's region, or US dollars if the device reports no known one. */
export function getDefaultCurrencyCode(regionCurrencyCode: string | null): string {
  return regionCurrencyCode !== null && ISO_CODES.has(regionCurrencyCode) ? regionCurrencyCode : 'USD';
}

/** Returns the currencies whose code, name or country contains `query`, with the likeliest ones first. */
export function searchCurrencies(query: string, preferredCode: string): Currency[] {
  const searchText = query.trim().toUpperCase();
  const leadingCodes = [searchText, preferredCode, ...COMMON_CODES];
  const getRank = (code: string): number =>
    leadingCodes.includes(code) ? leadingCodes.indexOf(code) : leadingCodes.length;

  return isoCurrencies
    .filter(({ code }) => !NON_CIRCULATING_CODE.test(code))
    .filter(({ code, currency, countries }) =>
      [code, currency, ...countries].some((text) => text.toUpperCase().includes(searchText)),
    )
    .sort((first, second) => getRank(first.code) - getRank(second.code))
    .map(({ code, currency }) => ({ code, name: currency.trim() }));
}
