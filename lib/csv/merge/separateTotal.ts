import { addMonths, getLaterMonth } from '@/lib/domain/month';
import type { Account, Ledger, Month, MonthEntry } from '@/lib/domain/schema';

import { findTotal } from './ledgerOverlap';

/**
 * Makes the total end where the first account balance is, so that the two never count in the same month.
 * Later balances of the total are removed, and so is a total that has no earlier one.
 */
export function separateTotal(ledger: Ledger): Ledger {
  const total = findTotal(ledger.accounts);
  if (!total || ledger.accounts.length === 1) return ledger;

  const firstAccountEntry = ledger.entries.find(({ balances }) =>
    Object.keys(balances).some((accountId) => accountId !== total.id),
  );
  const entries = ledger.entries.flatMap((entry) =>
    firstAccountEntry && entry.month >= firstAccountEntry.month ? removeBalance(entry, total.id) : [entry],
  );
  const lastTotalMonth = entries.filter(({ balances }) => balances[total.id]).at(-1)?.month;
  const storedEndMonth = total.archivedFromMonth;

  const isStoredEndValid =
    storedEndMonth !== null &&
    (lastTotalMonth === undefined || lastTotalMonth < storedEndMonth) &&
    (firstAccountEntry === undefined || storedEndMonth <= firstAccountEntry.month);
  if (isStoredEndValid) return { ...ledger, entries, accounts: endTotal(ledger.accounts, storedEndMonth) };

  // The accounts of an earlier conversion no longer follow the total directly.
  const accounts = ledger.accounts.map((account) =>
    storedEndMonth !== null && account.includeFromMonth === storedEndMonth
      ? { ...account, includeFromMonth: null, isPreexisting: true }
      : account,
  );
  if (lastTotalMonth === undefined) {
    return { ...ledger, entries, accounts: accounts.filter(({ id }) => id !== total.id) };
  }

  // The total held the accounts that follow it. One with a start month keeps the answer that the user gave for it.
  const convertedAccounts = accounts.map((account) => {
    const followsTotal = firstAccountEntry ? account.id in firstAccountEntry.balances : account !== total;
    return followsTotal && account.includeFromMonth === null ? { ...account, isPreexisting: false } : account;
  });
  const endMonth = firstAccountEntry?.month ?? addMonths(lastTotalMonth, 1);
  return { ...ledger, entries, accounts: endTotal(convertedAccounts, endMonth) };
}

/** Returns no entry if the balance was its only one. */
function removeBalance(entry: MonthEntry, accountId: string): MonthEntry[] {
  if (!entry.balances[accountId]) return [entry];
  const otherBalances = Object.entries(entry.balances).filter(([id]) => id !== accountId);
  return otherBalances.length === 0 ? [] : [{ ...entry, balances: Object.fromEntries(otherBalances) }];
}

function endTotal(accounts: Account[], endMonth: Month): Account[] {
  return accounts.map((account) =>
    account.kind === 'total'
      ? { ...account, archivedFromMonth: endMonth }
      : { ...account, includeFromMonth: getLaterMonth(account.includeFromMonth ?? endMonth, endMonth) },
  );
}
