import type { DatedAmount } from '@/lib/domain/getEntryContext';
import { addMonths, resolveReferenceDay } from '@/lib/domain/month';
import type { Cents, Month } from '@/lib/domain/schema';
import { formatCalendarDay, formatRecentMonth } from '@/lib/format/formatMonth';

import type { AmountKind } from './amountInput';

const TYPO_FACTOR = 10;

/** Omits the year for the month after `entryMonth` and the eleven months before that one. */
export function formatNearbyMonth(month: Month, entryMonth: Month): string {
  return formatRecentMonth(month, addMonths(entryMonth, 1));
}

export function describeReferenceDay(month: Month, referenceDay: number): string {
  return `Balances on ${formatCalendarDay({ month, day: resolveReferenceDay(month, referenceDay) })}`;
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

function isTenfold(largerAmount: Cents, smallerAmount: Cents): boolean {
  return Math.abs(largerAmount) >= TYPO_FACTOR * Math.abs(smallerAmount);
}
