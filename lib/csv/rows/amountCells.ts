import type { Cents } from '@/lib/domain/schema';
import { isCurrencyLabel } from '@/lib/format/currencies';
import { parseAmount } from '@/lib/format/parseAmount';
import type { Result } from '@/lib/result';

const BLANK = /^(?:[-–—−]*|n\/?a)$/i;
const PLAIN_NUMBER = /^-?\d+(?:[.,]\d+)?$/;
const DOTTED_DATE = /^(?:\d{4}\.\d\d?\.\d\d?|\d\d?\.\d\d?\.\d{2,4})$/;
const DIGITS = /\d(?:[\d.,'’\s]*\d)?(?:e[-+]\d+)?/i;
const EXPONENT_NUMBER = /^-?\d(?:[.,]\d+)?e[-+]\d+$/i;
/** Captures the last mark of a number and the digits after it. */
const LAST_MARK = /([.,])(\d+)\D*$/;
/** A number such as `1.234`, whose only mark can be a decimal mark or a group mark. */
const AMBIGUOUS_NUMBER = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;

export type NumberFormat = {
  /** Null if no balance has a fraction, so that a mark before three digits groups thousands. */
  decimalMark: '.' | ',' | null;
  /** True if the file has unrounded formula results, such as `1204.5678`. */
  hasLongFractions: boolean;
};

export function isBlankCell(cell: string): boolean {
  return cell.length <= 3 && BLANK.test(cell);
}

/** Returns true for digits with a sign, currency or percent sign, even if their separators are invalid. */
export function isNumericCell(cell: string): boolean {
  if (PLAIN_NUMBER.test(cell) || isAccountingZero(cell)) return true;
  if (cell === '' || DOTTED_DATE.test(cell)) return false;
  return parseAmount(cell.replace(DIGITS, '1').replace('%', ''), '.').ok;
}

export function isTextCell(cell: string): boolean {
  return !isBlankCell(cell) && !isNumericCell(cell);
}

/** Decides the format of a whole file. The decimal mark is the one that most fractions in `cells` use. */
export function findNumberFormat(cells: string[]): NumberFormat {
  const fractions = cells.map(findFraction).filter((fraction) => fraction !== null);
  if (fractions.length === 0) return { decimalMark: null, hasLongFractions: false };
  const commaCount = fractions.filter(({ mark }) => mark === ',').length;
  return {
    decimalMark: commaCount > fractions.length / 2 ? ',' : '.',
    hasLongFractions: fractions.some(({ digitCount }) => digitCount > 2),
  };
}

/** Returns null unless the last mark of `cell` can only be a decimal mark. */
function findFraction(cell: string): { mark: string; digitCount: number } | null {
  const match = LAST_MARK.exec(cell);
  if (!match) return null;
  const mark = String(match[1]);
  const digitCount = String(match[2]).length;
  const canBeGroup = digitCount === 3 && (AMBIGUOUS_NUMBER.test(cell) || cell.indexOf(mark) < match.index);
  return canBeGroup ? null : { mark, digitCount };
}

/** Parses `cell` like a typed amount, and also the notations that only spreadsheets write. */
export function parseAmountCell(
  cell: string,
  { decimalMark, hasLongFractions }: NumberFormat,
): Result<Cents> {
  if (EXPONENT_NUMBER.test(cell)) return parseAmount(Number(cell.replace(',', '.')).toFixed(2), '.');

  const match = LAST_MARK.exec(cell);
  if (!match) return isAccountingZero(cell) ? { ok: true, value: 0 } : parseAmount(cell, '.');

  const mark = String(match[1]);
  const digits = String(match[2]);
  if (mark === decimalMark) {
    return hasLongFractions && digits.length > 2 ? parseRounded(cell, mark, digits) : parseAmount(cell, mark);
  }
  if (digits.length === 3 || decimalMark === null) return parseAmount(cell, mark === ',' ? '.' : ',');
  return { ok: false, error: `The other amounts have a decimal ${mark === ',' ? 'point' : 'comma'}.` };
}

/** The accounting format writes 0 as a dash beside the currency, as in `$ -`. */
function isAccountingZero(cell: string): boolean {
  return cell.includes('-') && isCurrencyLabel(cell.replace('-', '').trim());
}

function parseRounded(cell: string, decimalMark: string, fractionDigits: string): Result<Cents> {
  const truncated = parseAmount(cell.replace(/([.,]\d\d)\d+(\D*)$/, '$1$2'), decimalMark);
  if (!truncated.ok || fractionDigits.charAt(2) < '5') return truncated;
  return { ok: true, value: truncated.value + (/[-−(]/.test(cell) ? -1 : 1) };
}
