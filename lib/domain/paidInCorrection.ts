import { hasMarketValue } from './account';
import { addMonths } from './month';
import type { Account, Balance, Cents, Month, MonthEntry } from './schema';

/** The `paidIn` of an account's next balance, whose period changes when a balance before it is added or cleared. */
export type PaidInCorrection = {
  month: Month;
  amount: Cents;
  /** The month since which `paidIn` counts after the change. */
  startMonth: Month;
  storedStartMonth: Month;
  storedPaidIn: Cents | null;
  /** The balance that is cleared; null if one is added. */
  clearedBalance: Balance | null;
};

/** Returns the month since which a `paidIn` in `month` counts: that of the previous balance, or else entry. */
export function getPaidInStartMonth(entries: MonthEntry[], accountId: string, month: Month): Month {
  const earlierEntries = entries.filter((entry) => entry.month < month);
  const startEntry = earlierEntries.findLast((entry) => entry.balances[accountId]) ?? earlierEntries.at(-1);
  return startEntry?.month ?? addMonths(month, -1);
}

/** Returns what needs correcting if `month` gains a balance for `account`, or loses the one that it has. */
export function findPaidInCorrection(
  entries: MonthEntry[],
  { id, kind }: Account,
  month: Month,
): PaidInCorrection | null {
  const nextEntry = entries.find((entry) => entry.month > month && entry.balances[id]);
  const nextBalance = nextEntry?.balances[id];
  if (!nextBalance || !hasMarketValue(kind)) return null;

  const clearedBalance = entries.find((entry) => entry.month === month)?.balances[id] ?? null;
  // What was paid in before the first entry is in no month's saving, so it must not move into a later one.
  if (clearedBalance && entries[0]?.month === month) return null;

  const { amount, paidIn: storedPaidIn } = nextBalance;
  const storedStartMonth = getPaidInStartMonth(entries, id, nextEntry.month);
  const startMonth = clearedBalance ? getPaidInStartMonth(entries, id, month) : month;
  if (startMonth === storedStartMonth && storedPaidIn !== null) return null;
  return { month: nextEntry.month, amount, startMonth, storedStartMonth, storedPaidIn, clearedBalance };
}

/** Returns true if a stored deposit or withdrawal must now also cover months of which nothing is known. */
export function isCorrectionRequired({
  startMonth,
  storedStartMonth,
  storedPaidIn,
  clearedBalance,
}: PaidInCorrection): boolean {
  return !clearedBalance && startMonth < storedStartMonth && Boolean(storedPaidIn);
}

/** Returns the next `paidIn` that keeps the account's sum of `paidIn` when `addedPaidIn` is recorded before it. */
export function suggestNextPaidIn(correction: PaidInCorrection, addedPaidIn: Cents | null): Cents | null {
  const { startMonth, storedStartMonth, storedPaidIn, clearedBalance } = correction;
  if (clearedBalance?.paidIn) return (storedPaidIn ?? 0) + clearedBalance.paidIn;
  if (storedPaidIn === null || isCorrectionRequired(correction)) return null;
  return startMonth > storedStartMonth ? storedPaidIn - (addedPaidIn ?? 0) : storedPaidIn;
}
