import { hasMarketValue, isAccountActive, isLiability, sortAccounts } from './account';
import { findPaidInCorrection, getPaidInStartMonth, type PaidInCorrection } from './paidInCorrection';
import type { Account, Balance, Cents, Ledger, Month, MonthEntry } from './schema';

export type DatedAmount = { month: Month; amount: Cents };

export type AccountContext = {
  account: Account;
  storedBalance: Balance | null;
  /** The latest earlier balance, which is carried if the entry has none. */
  previousAmount: DatedAmount | null;
  nextAmount: DatedAmount | null;
  paidInStartMonth: Month;
  /** Applies only if the entry gains or loses its balance for this account. */
  correction: PaidInCorrection | null;
  /** The month of the next entry, if that entry would carry this balance. */
  carryingMonth: Month | null;
  /** True if the form records the sale of this account. */
  isSold: boolean;
  /** True if the account is archived after a sale and has no later balance, so that it must stay at 0. */
  hasStoredSale: boolean;
};

export type EntryContext = {
  month: Month;
  storedEntry: MonthEntry | null;
  /** The accounts that are active in `month`: a sold one, then assets, then liabilities. */
  accounts: AccountContext[];
  nearestIncome: DatedAmount | null;
};

/** Collects what `ledger` holds in and around `month`, for recording or editing that month. */
export function getEntryContext(ledger: Ledger, month: Month, saleAccountId?: string): EntryContext {
  const { entries } = ledger;
  const storedEntry = entries.find((entry) => entry.month === month) ?? null;
  const earlierEntries = entries.filter((entry) => entry.month < month).reverse();
  const laterEntries = entries.filter((entry) => entry.month > month);
  const [nextEntry] = laterEntries;

  function getAccountContext(account: Account): AccountContext {
    const getAmount = (entry: MonthEntry): Cents | null => entry.balances[account.id]?.amount ?? null;
    const isCarriedNext =
      nextEntry && getAmount(nextEntry) === null && isAccountActive(account, nextEntry.month);
    const storedBalance = storedEntry?.balances[account.id] ?? null;
    const previousAmount = findFirstAmount(earlierEntries, getAmount);
    const nextAmount = findFirstAmount(laterEntries, getAmount);
    const endsAtZero = !nextAmount && (storedBalance ?? previousAmount)?.amount === 0;
    return {
      account,
      storedBalance,
      previousAmount,
      nextAmount,
      paidInStartMonth: getPaidInStartMonth(entries, account.id, month),
      correction: findPaidInCorrection(entries, account, month),
      carryingMonth: isCarriedNext ? nextEntry.month : null,
      isSold: account.id === saleAccountId,
      hasStoredSale: endsAtZero && hasMarketValue(account.kind) && account.archivedFromMonth !== null,
    };
  }

  const getGroupIndex = ({ id, kind }: Account): number =>
    id === saleAccountId ? -1 : Number(isLiability(kind));
  return {
    month,
    storedEntry,
    accounts: sortAccounts(ledger.accounts)
      .filter((account) => isAccountActive(account, month))
      .sort((first, second) => getGroupIndex(first) - getGroupIndex(second))
      .map(getAccountContext),
    nearestIncome: findFirstAmount([...earlierEntries, ...laterEntries], (entry) => entry.netIncome),
  };
}

function findFirstAmount(
  entries: MonthEntry[],
  getAmount: (entry: MonthEntry) => Cents | null,
): DatedAmount | null {
  for (const entry of entries) {
    const amount = getAmount(entry);
    if (amount !== null) return { month: entry.month, amount };
  }
  return null;
}
