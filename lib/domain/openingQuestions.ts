import { isAccountActive } from './account';
import type { Account, Ledger, Month, MonthEntry } from './schema';

/** Whether the user already had `account` in `emptyMonth`, the last entry before its first balance. */
export type OpeningQuestion = { account: Account; emptyMonth: Month; firstMonth: Month };

type Opening = { emptyEntry?: MonthEntry; firstEntry?: MonthEntry };

/** Returns a question for each account whose `isPreexisting` the change to `updatedLedger` puts in doubt. */
export function findOpeningQuestions(ledger: Ledger, updatedLedger: Ledger): OpeningQuestion[] {
  return ledger.accounts.flatMap((account) => {
    const { emptyEntry, firstEntry } = findOpening(updatedLedger.entries, account.id);
    if (!emptyEntry || !firstEntry || !isAccountActive(account, emptyEntry.month)) return [];
    if (isAnswered(account, emptyEntry, findOpening(ledger.entries, account.id))) return [];
    return [{ account, emptyMonth: emptyEntry.month, firstMonth: firstEntry.month }];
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

function findOpening(entries: MonthEntry[], accountId: string): Opening {
  const firstIndex = entries.findIndex((entry) => entry.balances[accountId]);
  return { emptyEntry: entries[firstIndex - 1], firstEntry: entries[firstIndex] };
}

function isAnswered(account: Account, emptyEntry: MonthEntry, storedOpening: Opening): boolean {
  // The account form asks when an account is added after an entry.
  if (!storedOpening.firstEntry) return account.createdAt >= emptyEntry.enteredAt;
  // An answer holds until the first balance moves to or before the entry that it was about.
  return storedOpening.emptyEntry !== undefined && storedOpening.emptyEntry.month <= emptyEntry.month;
}
