import { hasMarketValue, isAccountActive } from './account';
import type { Account, Cents, Month, MonthEntry } from './schema';

export type AccountStat = {
  month: Month;
  /** For a liability, the amount owed. */
  amount: Cents;
  /** Null for the account's first balance. */
  change: Cents | null;
  paidIn: Cents | null;
  marketEffect: Cents;
  isCarried: boolean;
};

/** Returns one statistic for each entry in which `account` counts, oldest first. */
export function calculateAccountHistory(account: Account, entries: MonthEntry[]): AccountStat[] {
  const history: AccountStat[] = [];
  let lastAmount: Cents | undefined;
  for (const { month, balances } of entries) {
    const balance = balances[account.id];
    const amount = balance?.amount ?? lastAmount;
    if (amount === undefined || !isAccountActive(account, month)) continue;

    const change = lastAmount === undefined ? null : amount - lastAmount;
    const paidIn = balance?.paidIn ?? null;
    const marketEffect = change !== null && hasMarketValue(account.kind) ? change - (paidIn ?? 0) : 0;
    history.push({ month, amount, change, paidIn, marketEffect, isCarried: !balance });
    lastAmount = amount;
  }
  return history;
}

/** Returns the history of `account` without its carried months. */
export function listStoredBalances(account: Account, entries: MonthEntry[]): AccountStat[] {
  return calculateAccountHistory(account, entries).filter((stat) => !stat.isCarried);
}

/** Returns the first entry in which `account` no longer counts because it is archived. */
export function findFirstMissedEntry(
  { archivedFromMonth }: Account,
  entries: MonthEntry[],
): MonthEntry | undefined {
  return archivedFromMonth === null ? undefined : entries.find(({ month }) => month >= archivedFromMonth);
}
