import { sort, sum } from 'd3-array';

import { hasMarketValue, toSignedAmount } from '@/lib/domain/account';
import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import type { Account, Cents, Ledger, MonthEntry } from '@/lib/domain/schema';

import { findTotal } from './ledgerOverlap';
import { calculateChangeTolerance } from './netWorths';

/** Accounts explain a change if they leave no more than this share of it. */
const UNEXPLAINED_SHARE = 0.1;

/** The step from the last total to the first account balances. */
export type Conversion = {
  entry: MonthEntry;
  /** Those with a balance in `entry`. */
  accounts: Account[];
  change: Cents;
  tolerance: Cents;
  isUnusual: boolean;
};

/** Returns the conversion in `mergedLedger`, unless `storedLedger` already has it. */
export function findNewConversion(storedLedger: Ledger, mergedLedger: Ledger): Conversion | null {
  const endMonth = findTotal(mergedLedger.accounts)?.archivedFromMonth;
  if (!endMonth || endMonth === findTotal(storedLedger.accounts)?.archivedFromMonth) return null;

  const stats = calculateMonthStats(mergedLedger);
  const index = stats.findIndex(({ month }) => month >= endMonth);
  const [stat, entry] = [stats[index], mergedLedger.entries[index]];
  if (!stat || !entry) return null;

  const accounts = mergedLedger.accounts.filter(({ id }) => entry.balances[id]);
  const change = stat.change ?? 0;
  const tolerance = calculateChangeTolerance([stats.slice(0, index), stats.slice(index)], stat.elapsedMonths);
  return { entry, accounts, change, tolerance, isUnusual: Math.abs(change) > tolerance };
}

/** Makes the accounts that were outside the total preexisting, so that their first balances are not saving. */
export function markOutsideAccounts(
  ledger: Ledger,
  conversion: Conversion,
  answeredNames: string[] | null,
): Ledger {
  const outsideNames =
    conversion.isUnusual && answeredNames
      ? answeredNames
      : guessOutsideAccounts(conversion).map(({ name }) => name);
  const accounts = ledger.accounts.map((account) =>
    conversion.accounts.includes(account)
      ? { ...account, isPreexisting: outsideNames.includes(account.name) }
      : account,
  );
  return { ...ledger, accounts };
}

/** Returns the stored answer if it explains the change, or else the fewest accounts that do. */
function guessOutsideAccounts({ entry, accounts, change, tolerance }: Conversion): Account[] {
  function getRemainder(group: Account[]): Cents {
    return Math.abs(
      change - sum(group, ({ id, kind }) => toSignedAmount(kind, entry.balances[id]?.amount ?? 0)),
    );
  }
  const maxRemainder = Math.max(tolerance, UNEXPLAINED_SHARE * Math.abs(change));
  const storedGroup = accounts.filter(({ isPreexisting }) => isPreexisting);
  if (getRemainder(storedGroup) <= maxRemainder) return storedGroup;

  const groups = listCandidateGroups(accounts).filter((group) => getRemainder(group) <= maxRemainder);
  return sort(groups, (group) => group.length, getRemainder)[0] ?? storedGroup;
}

/** Returns no account, each one, each pair, and all investments and property with and without the debts. */
function listCandidateGroups(accounts: Account[]): Account[][] {
  return [
    [],
    ...accounts.map((account) => [account]),
    ...accounts.flatMap((first, index) => accounts.slice(index + 1).map((second) => [first, second])),
    accounts.filter(({ kind }) => hasMarketValue(kind)),
    accounts.filter(({ kind }) => hasMarketValue(kind) || kind === 'debt'),
  ];
}
