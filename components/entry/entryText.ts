import type { DatedAmount } from '@/lib/domain/getEntryContext';
import { addMonths, resolveReferenceDay } from '@/lib/domain/month';
import type { Balance, Cents, Month } from '@/lib/domain/schema';
import type { AmountFormatter } from '@/lib/format/amountFormatter';
import {
  formatCalendarDay,
  formatMonthName,
  formatRecentMonth,
  formatShortMonthName,
} from '@/lib/format/formatMonth';
import { formatPhrase, type Phrase } from '@/lib/format/phrase';

import type { AmountKind } from './amountInput';

const TYPO_FACTOR = 10;
/** The number of characters that fit beside a chip and a field. */
const MAX_HINT_LENGTH = 17;

/** Omits the year for the month after `entryMonth` and the eleven months before that one. */
export function formatNearbyMonth(month: Month, entryMonth: Month): string {
  return formatRecentMonth(month, addMonths(entryMonth, 1));
}

export function describeReferenceDay(month: Month, referenceDay: number): string {
  return `Balances on ${formatCalendarDay({ month, day: resolveReferenceDay(month, referenceDay) })}`;
}

/** Returns a hint such as `December: $2,396`, with a short month name if it would not fit on one line. */
export function describeReference(
  { month, amount }: DatedAmount,
  entryMonth: Month,
  formatter: AmountFormatter,
): Phrase {
  const monthText = formatNearbyMonth(month, entryMonth);
  const amountPhrase = [': ', { amount, isExact: true }];
  const isLong = formatPhrase([monthText, amountPhrase], formatter).length > MAX_HINT_LENGTH;
  const shortText = monthText.replace(formatMonthName(month), formatShortMonthName(month));
  return [{ text: isLong ? shortText : monthText, spoken: monthText }, amountPhrase];
}

/** Returns a question if `typed` looks like a typo beside `reference`, or null if it does not. */
export function describePossibleTypo(
  kind: AmountKind,
  typed: DatedAmount,
  reference: DatedAmount,
): string | null {
  if (typed.amount === 0 || reference.amount === 0) return null;
  const monthName = formatNearbyMonth(reference.month, typed.month);
  if (isTenfold(typed.amount, reference.amount))
    return `That is at least ten times ${monthName}’s amount. Is it right?`;
  if (isTenfold(reference.amount, typed.amount))
    return `That is a tenth of ${monthName}’s amount or less. Is it right?`;
  const isSignMissing = kind === 'total' && reference.amount < 0 && typed.amount > 0;
  return isSignMissing ? `${monthName} was below zero. If this month is too, tap +/−.` : null;
}

/** Returns a question if a value moves to or from 0 and `paidIn` does not explain it, or else null. */
export function describeMissingPaidIn({ amount, paidIn }: Balance, previousAmount: Cents): string | null {
  if (previousAmount > 0 && amount === 0 && (paidIn === null || paidIn > 0))
    return 'Did you sell it? Switch to “Withdrawn” and enter what you received. Otherwise its whole value counts as a price loss.';
  if (previousAmount === 0 && amount > 0 && paidIn === null)
    return 'Did you put money in? Enter it as paid in. Otherwise its whole value counts as a price gain.';
  return null;
}

function isTenfold(largerAmount: Cents, smallerAmount: Cents): boolean {
  return Math.abs(largerAmount) >= TYPO_FACTOR * Math.abs(smallerAmount);
}
