import { addMonths } from './month';
import type { Cents, Ledger, Month, MonthEntry } from './schema';

export type PaidInUpdate = { accountId: string; month: Month; paidIn: Cents | null };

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
  const laterEntries = ledger.entries
    .filter(({ month }) => month > entry.month)
    .map((laterEntry) => paidInUpdates.reduce(applyPaidInUpdate, laterEntry));
  const accounts = ledger.accounts.map((account) =>
    account.id === saleAccountId ? { ...account, archivedFromMonth: addMonths(entry.month, 1) } : account,
  );
  return { ...ledger, accounts, entries: [...earlierEntries, entry, ...laterEntries] };
}

function applyPaidInUpdate(entry: MonthEntry, { accountId, month, paidIn }: PaidInUpdate): MonthEntry {
  const balance = entry.balances[accountId];
  if (entry.month !== month || !balance) return entry;
  return { ...entry, balances: { ...entry.balances, [accountId]: { ...balance, paidIn } } };
}
