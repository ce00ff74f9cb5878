import { hasMarketValue, sortAccounts } from './account';
import { calculateAccountHistory, findFirstMissedEntry } from './calculateAccountHistory';
import { negateAmount } from './cents';
import type { Account, Balance, Ledger, Month } from './schema';

/** Replaces the account with the id of `account`, or adds `account` if there is none. */
export function upsertAccount(ledger: Ledger, account: Account): Ledger {
  const accounts = ledger.accounts.some(({ id }) => id === account.id)
    ? ledger.accounts.map((storedAccount) => (storedAccount.id === account.id ? account : storedAccount))
    : [...ledger.accounts, account];
  return { ...ledger, accounts };
}

/** Writes the balances of one account into the existing entries of their months. */
export function setAccountBalances(
  ledger: Ledger,
  accountId: string,
  balancesByMonth: Record<Month, Balance>,
): Ledger {
  const entries = ledger.entries.map((entry) => {
    const balance = balancesByMonth[entry.month];
    return balance ? { ...entry, balances: { ...entry.balances, [accountId]: balance } } : entry;
  });
  return { ...ledger, entries };
}

/** Permutes the accounts in `orderedIds` among their own positions. Every other account keeps its position. */
export function reorderAccounts(ledger: Ledger, orderedIds: string[]): Ledger {
  const pendingIds = [...orderedIds];
  const allIds = sortAccounts(ledger.accounts).map(({ id }) =>
    orderedIds.includes(id) ? pendingIds.shift() : id,
  );
  const accounts = ledger.accounts.map((account) => ({ ...account, sortOrder: allIds.indexOf(account.id) }));
  return { ...ledger, accounts };
}

/**
 * Makes `account` active again without changing any month's figures. A 0 balance in the first missed entry stops
 * the last amount from being carried, and its `paidIn` stops the drop from becoming a market effect.
 */
export function reopenAccount(ledger: Ledger, account: Account): Ledger {
  const reopenedLedger = upsertAccount(ledger, { ...account, archivedFromMonth: null });
  const lastStat = calculateAccountHistory(account, ledger.entries).at(-1);
  const missedEntry = findFirstMissedEntry(account, ledger.entries);
  if (!lastStat || !missedEntry) return reopenedLedger;

  const paidIn = hasMarketValue(account.kind) ? negateAmount(lastStat.amount) : null;
  return setAccountBalances(reopenedLedger, account.id, { [missedEntry.month]: { amount: 0, paidIn } });
}
