import { range } from 'd3-array';

import { testCrypto } from '@/test/support/testCrypto';

import { createRecoveryCode, recoveryCodeSchema, splitCode } from './recoveryCode';

const CODE = '7KQM2XHD9WRT4NBFC6ZP01VA';

test('a code is 24 characters of Crockford base32', async () => {
  expect(await createRecoveryCode(testCrypto)).toMatch(/^[0-9A-HJKMNP-TV-Z]{24}$/);
});

test('maps 8 byte values to each of the 32 characters', async () => {
  const crypto = { ...testCrypto, getRandomBytes: async () => Uint8Array.from(range(256)) };

  expect(await createRecoveryCode(crypto)).toBe('0123456789ABCDEFGHJKMNPQRSTVWXYZ'.repeat(8));
});

test('splits an incomplete code into six groups', () => {
  expect(splitCode('7KQM2X')).toEqual(['7KQM', '2X', '', '', '', '']);
});

test.each([
  ['lower case', '7kqm2xhd9wrt4nbfc6zp01va'],
  ['hyphens', '7KQM-2XHD-9WRT-4NBF-C6ZP-01VA'],
  ['typographic dashes', '7KQM–2XHD—9WRT\u20114NBF-C6ZP-01VA'],
  ['spaces and line breaks', ' 7KQM 2XHD\u00a09WRT\r\n4NBF\tC6ZP 01VA\n'],
  ['O for 0 and I for 1', '7KQM2XHD9WRT4NBFC6ZPOIVA'],
  ['o for 0 and l for 1', '7KQM2XHD9WRT4NBFC6ZPolVA'],
])('accepts %s', (_, text) => {
  expect(recoveryCodeSchema.parse(text)).toBe(CODE);
});

test.each([
  [' - ', 'Enter your recovery code.'],
  [CODE.slice(1), '23 characters instead of 24'],
  [`${CODE}A`, '25 characters instead of 24'],
  [CODE.replace('V', 'u'), 'No recovery code contains “U”'],
])('names the cause for "%s"', (text, expectedMessage) => {
  expect(recoveryCodeSchema.safeParse(text).error.issues[0].message).toContain(expectedMessage);
});
