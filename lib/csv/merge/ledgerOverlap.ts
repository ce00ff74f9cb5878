import { getMonthRange } from '@/lib/csv/series/series';
import type { Account, Ledger, Month } from '@/lib/domain/schema';

import { listAccountChoices, listChoiceMonths, type SeriesChoice } from './importPlan';

export type TotalConflict = { replacedMonths: Month[]; removedMonths: Month[]; lastMonth: Month };

export function listBalanceMonths({ entries }: Ledger, accountId: string | null | undefined): Month[] {
  return accountId ? entries.filter(({ balances }) => balances[accountId]).map(({ month }) => month) : [];
}

/** Returns the months that were recorded as accounts, not as a total. */
export function listAccountMonths({ accounts, entries }: Ledger): Month[] {
  const total = findTotal(accounts);
  return entries.filter(({ balances }) => !total || !balances[total.id]).map(({ month }) => month);
}

/** Returns the months with a stored or imported account balance, oldest first. */
export function listMergedMonths(ledger: Ledger, choices: SeriesChoice[]): Month[] {
  const fileMonths = listChoiceMonths(listAccountChoices(choices));
  return [...new Set([...fileMonths, ...listAccountMonths(ledger)])].sort();
}

export function findTotal(accounts: Account[]): Account | undefined {
  return accounts.find(({ kind }) => kind === 'total');
}

/** Returns the months with a stored total that the file's accounts would replace, or remove for lack of amounts. */
export function findTotalConflict(ledger: Ledger, choices: SeriesChoice[]): TotalConflict | null {
  const fileMonths = listChoiceMonths(listAccountChoices(choices));
  const [firstMonth] = fileMonths;
  const total = findTotal(ledger.accounts);
  const months = listBalanceMonths(ledger, total?.id).filter((month) => firstMonth && month >= firstMonth);
  const lastMonth = months.at(-1);
  if (!lastMonth) return null;
  return {
    lastMonth,
    replacedMonths: months.filter((month) => fileMonths.includes(month)),
    removedMonths: months.filter((month) => !fileMonths.includes(month)),
  };
}

/** Returns the accounts whose balances, stored or imported, start after or stop before those of the others. */
export function findPartialChoices(
  ledger: Ledger,
  choices: SeriesChoice[],
): { startingLate: SeriesChoice[]; stoppingEarly: SeriesChoice[] } {
  const accountChoices = listAccountChoices(choices);
  const allMonths = listMergedMonths(ledger, choices);

  const startingLate = accountChoices.filter(({ series, accountId }) => {
    const { firstMonth } = getMonthRange(series);
    return (
      firstMonth !== allMonths[0] && listBalanceMonths(ledger, accountId).every((month) => month > firstMonth)
    );
  });
  const stoppingEarly = accountChoices.filter(({ series, accountId }) => {
    const { lastMonth } = getMonthRange(series);
    return (
      lastMonth !== allMonths.at(-1) &&
      listBalanceMonths(ledger, accountId).every((month) => month < lastMonth)
    );
  });
  return { startingLate, stoppingEarly };
}
