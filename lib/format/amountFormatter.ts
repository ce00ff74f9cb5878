import type { Region } from '@/lib/adapters';
import { CENTS_PER_UNIT, roundToWholeUnits } from '@/lib/domain/cents';
import type { Cents } from '@/lib/domain/schema';

export const MINUS_SIGN = '−';
export const AMOUNT_MASK = '••••';
const SPOKEN_AMOUNT_MASK = 'a hidden amount';

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const LAKH_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;
const LAKH_REGION_CODES = ['BD', 'BT', 'IN', 'NP'];

const AXIS_UNITS = [
  { size: 1e12 * CENTS_PER_UNIT, letter: 'T' },
  { size: 1e9 * CENTS_PER_UNIT, letter: 'B' },
  { size: 1e6 * CENTS_PER_UNIT, letter: 'M' },
  { size: 1e3 * CENTS_PER_UNIT, letter: 'k' },
];

export type AmountOptions = {
  /** Keeps the cents of an amount that has them. By default amounts are rounded to whole units. */
  isExact?: boolean;
  /** Marks a positive amount with a plus. */
  isSigned?: boolean;
};

export type AmountFormatter = {
  /** Returns, for example, `−$1,240`. */
  formatAmount(amount: number, options?: AmountOptions): string;
  /** Returns, for example, `−1,240`. */
  formatNumber(amount: number, options?: AmountOptions): string;
  /** Returns, for example, `minus 1,240 US dollars`. */
  speakAmount(amount: number, options?: AmountOptions): string;
  /** Returns short, distinct labels such as `$12.5k` for the ticks of one axis. */
  formatTicks(ticks: Cents[]): string[];
  /** Returns the editable text of a field, such as `1240.50`. `AmountField` masks it while it is not focused. */
  formatInput(amount: Cents): string;
  currencySymbol: string;
  decimalSeparator: string;
  isHidden: boolean;
};

/** Creates the formatter through which every amount is shown or spoken. `isHidden` masks them all. */
export function createAmountFormatter(currency: string, region: Region, isHidden: boolean): AmountFormatter {
  const { decimalSeparator, groupSeparator, languageTag, regionCode } = region;
  const [prefix = '', suffix = ''] = getCurrencyAffixes(1, languageTag, currency, 'symbol');
  const singularName = getCurrencyAffixes(1, 'en', currency, 'name').join('').trim();
  const pluralName = getCurrencyAffixes(2, 'en', currency, 'name').join('').trim();
  const groupBoundary = LAKH_REGION_CODES.includes(regionCode ?? '') ? LAKH_BOUNDARY : THOUSANDS_BOUNDARY;

  function formatDigits(amount: Cents, separator: string = groupSeparator): string {
    const cents = Math.abs(amount) % CENTS_PER_UNIT;
    const units = String((Math.abs(amount) - cents) / CENTS_PER_UNIT).replace(groupBoundary, separator);
    return cents === 0 ? units : units + decimalSeparator + String(cents).padStart(2, '0');
  }

  function formatNumber(amount: number, options: AmountOptions = {}): string {
    if (isHidden) return AMOUNT_MASK;
    const roundedAmount = roundAmount(amount, options);
    return getSign(roundedAmount, options) + formatDigits(roundedAmount);
  }

  function formatAmount(amount: number, options: AmountOptions = {}): string {
    if (isHidden) return AMOUNT_MASK;
    const roundedAmount = roundAmount(amount, options);
    return getSign(roundedAmount, options) + prefix + formatDigits(roundedAmount) + suffix;
  }

  function speakAmount(amount: number, options: AmountOptions = {}): string {
    if (isHidden) return SPOKEN_AMOUNT_MASK;
    const name = Math.abs(roundAmount(amount, options)) === CENTS_PER_UNIT ? singularName : pluralName;
    return `${formatNumber(amount, options).replace(MINUS_SIGN, 'minus ').replace('+', 'plus ')} ${name}`;
  }

  function formatTicks(ticks: Cents[]): string[] {
    // The largest unit in which every tick has at most two decimals.
    const unit = AXIS_UNITS.find(
      ({ size }) =>
        ticks.some((tick) => Math.abs(tick) >= size) && ticks.every((tick) => tick % (size / 100) === 0),
    );
    return ticks.map((tick) => {
      const tickUnit = unit && AXIS_UNITS.find(({ size }) => size <= Math.min(unit.size, Math.abs(tick)));
      if (isHidden || !tickUnit) return formatAmount(tick);
      const digits = String(Math.abs(tick) / tickUnit.size).replace('.', decimalSeparator);
      return getSign(tick, {}) + prefix + digits + tickUnit.letter + suffix;
    });
  }

  return {
    formatAmount,
    formatNumber,
    speakAmount,
    formatTicks,
    formatInput: (amount) => (amount < 0 ? '-' : '') + formatDigits(amount, ''),
    currencySymbol: (prefix + suffix).trim(),
    decimalSeparator,
    isHidden,
  };
}

function roundAmount(amount: number, { isExact }: AmountOptions): Cents {
  return isExact ? Math.round(amount) : roundToWholeUnits(amount);
}

function getSign(amount: Cents, { isSigned }: AmountOptions): string {
  if (amount < 0) return MINUS_SIGN;
  return isSigned && amount > 0 ? '+' : '';
}

/** Returns the text before and after `digit` as an amount. Hermes on iOS has no `formatToParts`. */
function getCurrencyAffixes(
  digit: number,
  languageTag: string,
  currency: string,
  currencyDisplay: 'symbol' | 'name',
): string[] {
  return new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency,
    currencyDisplay,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  })
    .format(digit)
    .replace(/[\u061c\u200e\u200f]/g, '')
    .split(/\p{Nd}/u);
}
