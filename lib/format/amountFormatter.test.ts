import { codes } from 'currency-codes';
import fc from 'fast-check';

import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { REGIONS } from '@/test/support/regions';

import { createAmountFormatter } from './amountFormatter';
import { parseAmount } from './parseAmount';

const formatter = createAmountFormatter('USD', REGIONS.us, false);
const amountArbitrary = fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS });
const regionArbitrary = fc.constantFrom(...Object.values(REGIONS));

test.each([
  ['us', '−$1,234,567.80'],
  ['german', '−1.234.567,80\u00a0€'],
  ['swiss', '−CHF\u00a01’234’567.80'],
  ['indian', '−₹12,34,567.80'],
])('follows the %s region', (regionName, expectedText) => {
  const region = REGIONS[regionName];
  const { formatAmount } = createAmountFormatter(region.currencyCode, region, false);

  expect(formatAmount(-1234567_80, { isExact: true })).toBe(expectedText);
});

test('prefers the separators of the region to those of the language', () => {
  const { formatAmount } = createAmountFormatter('EUR', { ...REGIONS.german, languageTag: 'en-US' }, false);

  expect(formatAmount(1234_50, { isExact: true })).toBe('€1.234,50');
});

test('omits cents that are zero', () => {
  expect(formatter.formatAmount(5000_00, { isExact: true })).toBe('$5,000');
});

test.each([
  [1_50, '+$2'],
  [-1_50, '−$2'],
  [-49, '$0'],
  [49, '$0'],
])('rounds a change of %d cents to %s', (amount, expectedText) => {
  expect(formatter.formatAmount(amount, { isSigned: true })).toBe(expectedText);
});

test.each([
  [-240_00, 'minus 240 US dollars'],
  [1_00, '1 US dollar'],
])('speaks %d cents as %s', (amount, expectedText) => {
  expect(formatter.speakAmount(amount)).toBe(expectedText);
});

test.each([
  [
    [-5000_00, 0, 5000_00],
    ['−$5k', '$0', '$5k'],
  ],
  [
    [1_200_000_00, 1_250_000_00],
    ['$1.2M', '$1.25M'],
  ],
  [
    [1_201_000_00, 1_202_000_00],
    ['$1201k', '$1202k'],
  ],
  [
    [0, 500_00, 1000_00],
    ['$0', '$500', '$1k'],
  ],
  [
    [500_000_00, 1_000_000_00],
    ['$500k', '$1M'],
  ],
  [
    [5002_00, 5004_00],
    ['$5,002', '$5,004'],
  ],
])('labels the ticks %j distinctly', (ticks, expectedLabels) => {
  expect(formatter.formatTicks(ticks)).toEqual(expectedLabels);
});

test('masks the digits and the sign while amounts are hidden', () => {
  const { formatAmount, formatNumber, formatTicks, speakAmount } = createAmountFormatter(
    'USD',
    REGIONS.us,
    true,
  );

  const texts = [
    formatAmount(-1234_00),
    formatNumber(-1234_00),
    speakAmount(-1234_00),
    ...formatTicks([-5000_00, 0]),
  ];

  expect(texts.join(' ')).not.toMatch(/\d|−|minus/);
});

test('a formatted amount parses back', () => {
  fc.assert(
    fc.property(amountArbitrary, regionArbitrary, (amount, region) => {
      const text = createAmountFormatter(region.currencyCode, region, false).formatAmount(amount, {
        isExact: true,
      });

      expect(parseAmount(text, region.decimalSeparator)).toEqual({ ok: true, value: amount });
    }),
  );
});

test('the text of an input parses back', () => {
  fc.assert(
    fc.property(amountArbitrary, regionArbitrary, (amount, region) => {
      const text = createAmountFormatter(region.currencyCode, region, true).formatInput(amount);

      expect(parseAmount(text, region.decimalSeparator)).toEqual({ ok: true, value: amount });
    }),
  );
});

test('finds a symbol for every currency', () => {
  const symbols = codes().map((code) => createAmountFormatter(code, REGIONS.us, false).currencySymbol);

  expect(symbols).not.toContain('');
});
