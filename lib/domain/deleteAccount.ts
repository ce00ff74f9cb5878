import type { Account, Ledger, MonthEntry } from './schema';

/** Returns true if `entry` has no balance besides that of `accountId`. */
export function hasOnlyAccount({ balances }: MonthEntry, accountId: string): boolean {
  return Object.keys(balances).every((id) => id === accountId);
}

/** Removes `account`, its balances and the entries that it leaves empty. */
export function deleteAccount(ledger: Ledger, account: Account): Ledger {
  const entries = ledger.entries
    .filter((entry) => !hasOnlyAccount(entry, account.id))
    .map((entry) => {
      const { [account.id]: deletedBalance, ...balances } = entry.balances;
      return deletedBalance ? { ...entry, balances } : entry;
    });

  // The accounts that replaced a deleted total become onboarding accounts, so that its months can be backfilled.
  const accounts = ledger.accounts
    .filter(({ id }) => id !== account.id)
    .map((remainingAccount) =>
      account.kind === 'total' && entries[0]?.balances[remainingAccount.id]
        ? { ...remainingAccount, includeFromMonth: null, isPreexisting: true }
        : remainingAccount,
    );
  return { ...ledger, accounts, entries };
}
