import { max } from 'd3-array';

import { MIN_MONTH } from '@/constants/limits';

import { listStoredBalances } from './calculateAccountHistory';
import { addMonths, getLaterMonth } from './month';
import type { Account, Ledger, Month, MonthEntry } from './schema';

/** Returns the month in which a converted total ended. No account may start before it. */
export function findTotalEndMonth(accounts: Account[]): Month | undefined {
  return max(accounts, (account) => (account.kind === 'total' ? account.archivedFromMonth : null));
}

/** Returns the initial `includeFromMonth` of a new account. Before the first entry it covers every month. */
export function getDefaultIncludeMonth({ accounts, entries }: Ledger, suggestedMonth: Month): Month | null {
  const totalEndMonth = findTotalEndMonth(accounts);
  if (totalEndMonth) return getLaterMonth(totalEndMonth, suggestedMonth);
  return entries.length > 0 ? suggestedMonth : null;
}

/** Returns the latest `includeFromMonth`, up to next month, that excludes no stored balance of `account`. */
export function getMaxIncludeMonth(account: Account, entries: MonthEntry[], currentMonth: Month): Month {
  const [firstBalance] = listStoredBalances(account, entries);
  return firstBalance?.month ?? account.archivedFromMonth ?? addMonths(currentMonth, 1);
}

/** Returns the earliest `archivedFromMonth` that excludes no stored balance of `account`. */
export function getMinArchiveMonth(account: Account, entries: MonthEntry[]): Month {
  const lastBalance = listStoredBalances(account, entries).at(-1);
  return lastBalance ? addMonths(lastBalance.month, 1) : (account.includeFromMonth ?? MIN_MONTH);
}
