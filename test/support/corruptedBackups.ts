import fc from 'fast-check';

import { BACKUP_FIXTURE } from './fixtures';

const FIELDS = JSON.parse(BACKUP_FIXTURE.text);
const fieldArbitrary = fc.constantFrom(...Object.keys(FIELDS));
const binaryFieldArbitrary = fc.constantFrom('salt', 'nonce', 'ciphertext');

function replaceField(field: string, value: unknown) {
  return JSON.stringify({ ...FIELDS, [field]: value });
}

function flipBit({ field, offset, bitIndex }) {
  const bytes = Buffer.from(FIELDS[field], 'base64');
  bytes[offset % bytes.length] ^= 1 << bitIndex;
  return replaceField(field, bytes.toString('base64'));
}

function truncateField({ field, offset }) {
  const bytes = Buffer.from(FIELDS[field], 'base64');
  return replaceField(field, bytes.subarray(0, offset % bytes.length).toString('base64'));
}

/** Arbitraries for the text of the backup fixture after one corruption. */
export const CORRUPTED_BACKUPS = {
  'a flipped bit in its salt, nonce or ciphertext': fc
    .record({ field: binaryFieldArbitrary, offset: fc.nat(), bitIndex: fc.nat(7) })
    .map(flipBit),
  'a truncated salt, nonce or ciphertext': fc
    .record({ field: binaryFieldArbitrary, offset: fc.nat() })
    .map(truncateField),
  'a missing field or a value of the wrong type': fc
    .tuple(fieldArbitrary, fc.constantFrom(undefined, null, true, 0, [], {}))
    .map(([field, value]) => replaceField(field, value)),
  'truncated text': fc
    .nat(BACKUP_FIXTURE.text.lastIndexOf('}'))
    .map((length) => BACKUP_FIXTURE.text.slice(0, length)),
};
