import { MIN_MONTH } from '@/constants/limits';

import { allowsNegativeAmount, hasMarketValue, isAccountActive } from './account';
import { getLaterMonth } from './month';
import type { Account, Goal, Ledger, MonthEntry } from './schema';

/** Describes the first broken rule between the records of `ledger`, or returns null if there is none. */
export function findLedgerViolation({ accounts, entries, goals }: Ledger): string | null {
  return findAccountViolation(accounts) ?? findEntryViolation(entries, accounts) ?? findGoalViolation(goals);
}

function findAccountViolation(accounts: Account[]): string | null {
  if (hasDuplicateIds(accounts)) return 'Account ids are not unique';
  for (const total of accounts.filter((account) => account.kind === 'total')) {
    const overlappingAccount = accounts.find((account) => account !== total && shareMonths(account, total));
    if (overlappingAccount) return `Account ${overlappingAccount.id} overlaps total ${total.id}`;
  }
  return null;
}

function findEntryViolation(entries: MonthEntry[], accounts: Account[]): string | null {
  let previousMonth = '';
  for (const { month, balances } of entries) {
    if (month <= previousMonth) return `Entry ${month} does not follow entry ${previousMonth}`;
    previousMonth = month;

    let balanceCount = 0;
    for (const account of accounts) {
      const { id, kind } = account;
      const balance = balances[id];
      if (!balance) continue;
      balanceCount += 1;
      if (!isAccountActive(account, month)) return `Account ${id} is inactive in entry ${month}`;
      if (balance.amount < 0 && !allowsNegativeAmount(kind)) return `Account ${id} is negative in ${month}`;
      if (balance.paidIn !== null && !hasMarketValue(kind)) return `Account ${id} has paidIn in ${month}`;
    }
    if (balanceCount < Object.keys(balances).length) return `Entry ${month} refers to an unknown account`;
    if (balanceCount === 0) return `Entry ${month} has no balance`;
  }
  return null;
}

function findGoalViolation(goals: Goal[]): string | null {
  if (hasDuplicateIds(goals)) return 'Goal ids are not unique';
  const invalidGoal = goals.find((goal) => !hasFieldsOfState(goal));
  return invalidGoal ? `The fields of goal ${invalidGoal.id} contradict state ${invalidGoal.state}` : null;
}

function hasFieldsOfState({ state, reachedMonth, redeemedAmount, redeemedMonth }: Goal): boolean {
  if (state === 'redeemed') return reachedMonth !== null && redeemedAmount !== null && redeemedMonth !== null;
  if (redeemedAmount !== null || redeemedMonth !== null) return false;
  return state === 'reached' ? reachedMonth !== null : reachedMonth === null;
}

function hasDuplicateIds(records: { id: string }[]): boolean {
  return new Set(records.map((record) => record.id)).size < records.length;
}

function shareMonths(first: Account, second: Account): boolean {
  const laterStart = getLaterMonth(first.includeFromMonth ?? MIN_MONTH, second.includeFromMonth ?? MIN_MONTH);
  return isAccountActive(first, laterStart) && isAccountActive(second, laterStart);
}
