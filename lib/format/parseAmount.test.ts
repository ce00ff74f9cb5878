import fc from 'fast-check';

import { parseAmount } from './parseAmount';

test.each([
  ['5000', '.', 5000_00],
  ['5,000', '.', 5000_00],
  ['5.000', ',', 5000_00],
  ['27,50', ',', 27_50],
  ['8.5', ',', 8_50],
  ['8,5', '.', 8_50],
  ['0', '.', 0],
  ['-0', '.', 0],
  ['.5', '.', 50],
  ['12.', '.', 12_00],
  ['19.99', '.', 19_99],
  ['2.480,10 €', ',', 2480_10],
  ['2 480,10', ',', 2480_10],
  ["2'480.10", '.', 2480_10],
  [' $1,234.56 ', ',', 1234_56],
  ['1,23,456.70', '.', 123456_70],
  ['-300', '.', -300_00],
  ['−$300', '.', -300_00],
  ['(300.00)', '.', -300_00],
  ['EUR 40', ',', 40_00],
  ['١٢٣٫٤٥', '.', 123_45],
  ['１２００', '.', 1200_00],
  ['999999999999.99', '.', 999999999999_99],
  ['1,234,567', ',', 1234567_00],
  ['$-45.10', '.', -45_10],
  ['45,10-', ',', -45_10],
  ['+40', '.', 40_00],
  ['Fr. 1’200.–', '.', 1200_00],
  ['300,- €', ',', 300_00],
  ['R$ 1.234,56', ',', 1234_56],
  ['1 200 kr.', ',', 1200_00],
  ['Rs.500', '.', 500_00],
  ['$.50', '.', 50],
])('reads %j with decimal separator %j as %d cents', (text, decimalSeparator, expectedCents) => {
  expect(parseAmount(text, decimalSeparator)).toEqual({ ok: true, value: expectedCents });
});

test.each([
  ['1000000000000', '.', 'below one trillion'],
  ['5.000', '.', 'two decimal places'],
  ['5,000', ',', 'two decimal places'],
  ['0,500', '.', 'two decimal places'],
  ['1,234.567', '.', 'two decimal places'],
  ['2.48.0', '.', 'wrong place'],
  ['1.234.56', '.', 'wrong place'],
  ['12 34', '.', 'wrong place'],
  ['1e5', '.', 'digits only'],
  ['12k', '.', 'digits only'],
  ['100 CR', '.', 'digits only'],
  ['12%', '.', 'digits only'],
  ['--5', '.', 'digits only'],
  ['100+20', '.', 'digits only'],
  ['', '.', 'Enter an amount'],
])('rejects %j with decimal separator %j and names the cause', (text, decimalSeparator, expectedCause) => {
  expect(parseAmount(text, decimalSeparator)).toEqual({
    ok: false,
    error: expect.stringContaining(expectedCause),
  });
});

test('returns whole cents or an error for any text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789.,' -+()$ek٫٣") });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const result = parseAmount(text, '.');

      expect(result.ok ? Number.isSafeInteger(result.value) : result.error.length > 0).toBe(true);
    }),
  );
});
