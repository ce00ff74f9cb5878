import { setAccountBalances } from './accountUpdates';
import { addMonths } from './month';
import type { Balance, Ledger, Month, MonthEntry } from './schema';

export type PaidInUpdate = { accountId: string; month: Month; balance: Balance };

export type EntryChange = {
  entry: MonthEntry;
  /** Corrected figures of later entries. */
  paidInUpdates?: PaidInUpdate[];
  /** The account that `entry` records as sold. It is archived from the month after. */
  saleAccountId?: string;
};

/** Inserts `entry`, or replaces the entry of its month. */
export function recordEntry(
  ledger: Ledger,
  { entry, paidInUpdates = [], saleAccountId }: EntryChange,
): Ledger {
  const earlierEntries = ledger.entries.filter(({ month }) => month < entry.month);
  const laterEntries = ledger.entries.filter(({ month }) => month > entry.month);
  const accounts = ledger.accounts.map((account) =>
    account.id === saleAccountId ? { ...account, archivedFromMonth: addMonths(entry.month, 1) } : account,
  );
  let updatedLedger = { ...ledger, accounts, entries: [...earlierEntries, entry, ...laterEntries] };
  for (const { accountId, month, balance } of paidInUpdates) {
    updatedLedger = setAccountBalances(updatedLedger, accountId, { [month]: balance });
  }
  return updatedLedger;
}
