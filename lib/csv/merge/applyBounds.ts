import { getMonthRange } from '@/lib/csv/series/series';
import { reopenAccount } from '@/lib/domain/accountUpdates';
import { findFirstMissedEntry } from '@/lib/domain/calculateAccountHistory';
import { addMonths } from '@/lib/domain/month';
import type { Account, Ledger } from '@/lib/domain/schema';

import type { SeriesChoice } from './importPlan';
import { findPartialChoices } from './ledgerOverlap';

/** An answer no longer applies once the user matches an account whose stored balances contradict it. */
export function dropObsoleteAnswers(ledger: Ledger, choices: SeriesChoice[]): SeriesChoice[] {
  const { startingLate, stoppingEarly } = findPartialChoices(ledger, choices);
  return choices.map((choice) => ({
    ...choice,
    isOpened: choice.isOpened && startingLate.includes(choice),
    isClosed: choice.isClosed && stoppingEarly.includes(choice),
  }));
}

/** Reopens each archived account that has later amounts, so that the months without it stay as they are. */
export function reopenAccounts(ledger: Ledger, choices: SeriesChoice[]): Ledger {
  const reopenedAccounts = ledger.accounts.filter((account) => {
    const series = choices.find(({ accountId }) => accountId === account.id)?.series;
    const missedMonth = findFirstMissedEntry(account, ledger.entries)?.month;
    if (!series || !missedMonth || account.kind === 'total') return false;
    return !(missedMonth in series.amounts) && missedMonth < getMonthRange(series).lastMonth;
  });
  return reopenedAccounts.reduce(reopenAccount, ledger);
}

/** Applies the user's answers, and otherwise removes a bound that would exclude an imported balance. */
export function applyBounds(account: Account, { series, isOpened, isClosed }: SeriesChoice): Account {
  const { firstMonth, lastMonth } = getMonthRange(series);
  const { includeFromMonth, archivedFromMonth } = account;
  const startsEarlier = includeFromMonth !== null && firstMonth < includeFromMonth;
  const stopsLater = archivedFromMonth !== null && lastMonth >= archivedFromMonth;
  return {
    ...account,
    ...(startsEarlier && { includeFromMonth: null, isPreexisting: true }),
    ...(stopsLater && { archivedFromMonth: null }),
    ...(isOpened && { includeFromMonth: firstMonth, isPreexisting: false }),
    ...(isClosed && { archivedFromMonth: addMonths(lastMonth, 1) }),
  };
}
