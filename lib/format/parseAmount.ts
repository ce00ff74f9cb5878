import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { CENTS_PER_UNIT, negateAmount } from '@/lib/domain/cents';
import type { Cents } from '@/lib/domain/schema';
import type { Result } from '@/lib/result';

import { isCurrencyLabel } from './currencies';

const AMOUNT_ERRORS = {
  empty: 'Enter an amount.',
  notNumeric: 'Use digits only, without letters or other signs.',
  tooManyDecimals: 'Use at most two decimal places.',
  misplacedSeparator: 'A comma, point or space is in the wrong place.',
  tooLarge: 'Enter an amount below one trillion.',
};

/** The code points of the digit zero in Arabic, Persian, Devanagari and Bengali script. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

const PRINTABLE_ASCII = /^[ -~]*$/;
/** Captures the text before the digits, the digits with their separators, and the text after them. */
const AMOUNT_PARTS = /^((?:[a-z/]\.|[^\d.,])*)([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,]-*)?(\D*)$/i;
const DECIMAL_PARTS = /^(.*)([.,])(\d{1,2})$/;
/** Groups of three, or of two in Indian style, with one separator throughout. */
const GROUPED_INTEGER = /^[1-9]\d*([.,' ])(?:\d{2,3}\1)*\d{3}$/;
const NEGATIVE_SIGNS = ['-', '()'];
const POSITIVE_SIGNS = ['', '+'];

/**
 * Parses a typed or pasted amount. Either `.` or `,` before one or two final digits is the decimal mark,
 * because some keypads offer only one. `decimalSeparator` only decides a single mark before three digits.
 * An error is a message for the user.
 */
export function parseAmount(text: string, decimalSeparator: string): Result<Cents> {
  const normalizedText = normalizeCharacters(text).trim();
  if (normalizedText === '') return { ok: false, error: AMOUNT_ERRORS.empty };

  const [, prefix = '', digits, suffix = ''] = AMOUNT_PARTS.exec(normalizedText) ?? [];
  const sign = parseSign(prefix, suffix);
  if (digits === undefined || sign === null) return { ok: false, error: AMOUNT_ERRORS.notNumeric };

  const magnitude = parseMagnitude(digits, decimalSeparator === ',' ? ',' : '.');
  return magnitude.ok && sign === 'negative' ? { ok: true, value: negateAmount(magnitude.value) } : magnitude;
}

/** Maps the digits, separators and dashes of other scripts to ASCII, and drops direction marks. */
function normalizeCharacters(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’ʼ٬]/g, "'")
    .replace(/٫/g, '.')
    .replace(/[^ -~]/g, toAsciiDigit);
}

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => zero <= codePoint && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

/** Returns null if the text around the digits holds anything but one sign and currency labels. */
function parseSign(prefix: string, suffix: string): 'positive' | 'negative' | null {
  if (prefix === '' && suffix === '') return 'positive';

  const affixes = `${prefix} ${suffix}`;
  const labels = affixes.match(/[^-+()\s]+/g) ?? [];
  if (!labels.every(isCurrencyLabel)) return null;

  const signs = affixes.replace(/[^-+()]/g, '');
  if (NEGATIVE_SIGNS.includes(signs)) return 'negative';
  return POSITIVE_SIGNS.includes(signs) ? 'positive' : null;
}

function parseMagnitude(digits: string, regionDecimalMark: string): Result<Cents> {
  const [, integerText = digits, decimalMark, fractionText = ''] = DECIMAL_PARTS.exec(digits) ?? [];
  const integerDigits = integerText.replace(/\D/g, '');
  const separatorCount = integerText.length - integerDigits.length;

  if (separatorCount > 0) {
    const groupMark = GROUPED_INTEGER.exec(integerText)?.[1];
    const isRegionDecimal = !decimalMark && separatorCount === 1 && groupMark === regionDecimalMark;
    if (groupMark === undefined || groupMark === decimalMark || isRegionDecimal) {
      const hasLongFraction = /[.,]\d{3,}$/.test(digits);
      return {
        ok: false,
        error: hasLongFraction ? AMOUNT_ERRORS.tooManyDecimals : AMOUNT_ERRORS.misplacedSeparator,
      };
    }
  }

  const value = Number(integerDigits) * CENTS_PER_UNIT + Number(fractionText.padEnd(2, '0'));
  return value > MAX_AMOUNT_CENTS ? { ok: false, error: AMOUNT_ERRORS.tooLarge } : { ok: true, value };
}
