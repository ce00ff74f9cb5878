import { group } from 'd3-array';

import { calculateAccountHistory, findFirstMissedEntry, type AccountStat } from './calculateAccountHistory';
import { negateAmount } from './cents';
import type { Account, Cents, Month, MonthEntry } from './schema';

/** `value` equals `startValue + paidIn + marketEffect`. */
export type InvestmentStat = {
  month: Month;
  value: Cents;
  startValue: Cents;
  paidIn: Cents;
  marketEffect: Cents;
};

/** Returns the running totals of `accounts` for each entry from their first balance on, oldest first. */
export function calculateInvestmentHistory(accounts: Account[], entries: MonthEntry[]): InvestmentStat[] {
  const incrementsByMonth = group(
    accounts.flatMap((account) => listIncrements(account, entries)),
    (increment) => increment.month,
  );
  const totals = { value: 0, startValue: 0, paidIn: 0, marketEffect: 0 };
  const history: InvestmentStat[] = [];
  for (const { month } of entries) {
    const increments = incrementsByMonth.get(month) ?? [];
    for (const increment of increments) {
      totals.value += increment.value;
      totals.startValue += increment.startValue;
      totals.paidIn += increment.paidIn;
      totals.marketEffect += increment.marketEffect;
    }
    if (increments.length > 0 || history.length > 0) history.push({ month, ...totals });
  }
  return history;
}

/** A value that remains when `account` is archived counts as withdrawn, because it has no market effect. */
function listIncrements(account: Account, entries: MonthEntry[]): InvestmentStat[] {
  const history = calculateAccountHistory(account, entries);
  const increments = history.map(toIncrement);
  const lastStat = history.at(-1);
  const missedEntry = findFirstMissedEntry(account, entries);
  if (!lastStat || !missedEntry) return increments;

  const value = negateAmount(lastStat.amount);
  return [...increments, { month: missedEntry.month, value, startValue: 0, paidIn: value, marketEffect: 0 }];
}

function toIncrement({ month, amount, change, paidIn, marketEffect }: AccountStat): InvestmentStat {
  if (change !== null) return { month, value: change, startValue: 0, paidIn: paidIn ?? 0, marketEffect };

  // A first balance has no market effect, so a `paidIn` above `amount` would imply a negative start.
  const startValue = Math.max(amount - (paidIn ?? 0), 0);
  return { month, value: amount, startValue, paidIn: amount - startValue, marketEffect };
}
