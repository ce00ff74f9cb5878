import { isAccountActive } from './account';
import type { Account, Ledger, Month, MonthEntry } from './schema';

/** Whether the user already had `account` in `emptyMonth`, the last entry before its first balance. */
export type OpeningQuestion = { account: Account; emptyMonth: Month; firstMonth: Month };

/**
 * Returns a question for each account whose `isPreexisting` is not settled for `updatedLedger`: its first balance
 * has an entry before it for the first time, or has moved to or before the entry that the last answer was about.
 */
export function findOpeningQuestions(ledger: Ledger, updatedLedger: Ledger): OpeningQuestion[] {
  return ledger.accounts.flatMap((account) => {
    const stored = findOpeningMonths(ledger.entries, account.id);
    const { emptyMonth, firstMonth } = findOpeningMonths(updatedLedger.entries, account.id);
    if (!stored.firstMonth || !firstMonth || !emptyMonth || !isAccountActive(account, emptyMonth)) return [];
    const isSettled = stored.emptyMonth !== undefined && stored.emptyMonth <= emptyMonth;
    return isSettled ? [] : [{ account, emptyMonth, firstMonth }];
  });
}

/** Sets `isPreexisting` from `answers`, which is keyed by account id. */
export function applyOpeningAnswers(ledger: Ledger, answers: Map<string, boolean>): Ledger {
  const accounts = ledger.accounts.map((account) => {
    const isPreexisting = answers.get(account.id);
    return isPreexisting === undefined ? account : { ...account, isPreexisting };
  });
  return { ...ledger, accounts };
}

function findOpeningMonths(
  entries: MonthEntry[],
  accountId: string,
): { emptyMonth?: Month; firstMonth?: Month } {
  const firstIndex = entries.findIndex((entry) => entry.balances[accountId]);
  return { emptyMonth: entries[firstIndex - 1]?.month, firstMonth: entries[firstIndex]?.month };
}
