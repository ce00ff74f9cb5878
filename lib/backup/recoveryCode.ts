import { range } from 'd3-array';
import * as z from 'zod';

import type { CryptoAdapter } from '@/lib/adapters';
import { formatCount } from '@/lib/format/formatCount';

/** Crockford's base32, which omits I, L, O and U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const GROUP_COUNT = 6;
export const GROUP_LENGTH = 4;
const CODE_LENGTH = GROUP_COUNT * GROUP_LENGTH;

export const WRONG_CODE_MESSAGE = "This code doesn't open the backup";

/** Returns 24 random characters. They are uniform, because the alphabet's size divides 256. */
export async function createRecoveryCode(crypto: CryptoAdapter): Promise<string> {
  const bytes = await crypto.getRandomBytes(CODE_LENGTH);
  return Array.from(bytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
}

/** Returns `GROUP_COUNT` groups. The last ones are short or empty if `code` is incomplete. */
export function splitCode(code: string): string[] {
  return range(0, CODE_LENGTH, GROUP_LENGTH).map((offset) => code.slice(offset, offset + GROUP_LENGTH));
}

/** Removes white space and dashes of any kind, and maps lower-case and look-alike letters to the alphabet. */
export function normalizeCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
}

/** Parses a typed code into the secret from which the key is derived. */
export const recoveryCodeSchema = z
  .string()
  .transform(normalizeCode)
  .superRefine((code, context) => {
    const invalidCharacter = [...code].find((character) => !ALPHABET.includes(character));
    if (code === '') {
      context.addIssue('Enter your recovery code.');
    } else if (invalidCharacter) {
      context.addIssue(`${WRONG_CODE_MESSAGE}. No recovery code contains “${invalidCharacter}”.`);
    } else if (code.length !== CODE_LENGTH) {
      const typedLength = formatCount(code.length, 'character');
      context.addIssue(`${WRONG_CODE_MESSAGE}. It has ${typedLength} instead of ${CODE_LENGTH}.`);
    }
  });
