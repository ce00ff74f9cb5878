import type { Series } from '@/lib/csv/series/series';
import { toNameKey } from '@/lib/domain/account';
import type { Account, Ledger } from '@/lib/domain/schema';

import { findTotal } from './ledgerOverlap';

const MIN_EQUAL_BALANCE_COUNT = 3;

/**
 * Pairs series with existing accounts, each at most once: by name, and then by equal balances, which finds an
 * account that was renamed or matched by hand in an earlier import. A total matches the ledger's total.
 */
export function matchAccounts(allSeries: Series[], ledger: Ledger): Map<Series, Account> {
  const matches = new Map<Series, Account>();
  const unmatchedAccounts = new Set(ledger.accounts.filter(({ kind }) => kind !== 'total'));
  const total = findTotal(ledger.accounts);
  for (const series of allSeries) {
    if (total && series.kind === 'total') matches.set(series, total);
  }

  function addMatches(isMatch: (series: Series, account: Account) => boolean): void {
    for (const series of allSeries.filter((item) => !matches.has(item))) {
      const account = [...unmatchedAccounts].find((item) => isMatch(series, item));
      if (!account) continue;
      matches.set(series, account);
      unmatchedAccounts.delete(account);
    }
  }
  addMatches((series, account) => toNameKey(series.name) === toNameKey(account.name));
  addMatches((series, account) => series.isIncluded && hasEqualBalances(series, account, ledger));
  return matches;
}

function hasEqualBalances({ amounts }: Series, account: Account, { entries }: Ledger): boolean {
  let equalCount = 0;
  for (const { month, balances } of entries) {
    const [fileAmount, balance] = [amounts[month], balances[account.id]];
    if (!fileAmount || !balance) continue;
    if (Math.abs(fileAmount) !== Math.abs(balance.amount)) return false;
    equalCount += 1;
  }
  const nonZeroCount = Object.values(amounts).filter((amount) => amount !== 0).length;
  return equalCount > 0 && equalCount >= Math.min(MIN_EQUAL_BALANCE_COUNT, nonZeroCount);
}
