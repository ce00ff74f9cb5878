import { hasMarketValue, isLiability } from '@/lib/domain/account';
import type { AccountStat } from '@/lib/domain/calculateAccountHistory';
import type { Account, AccountKind, Month } from '@/lib/domain/schema';
import type { AccountsOverview } from '@/lib/domain/summarizeAccounts';
import { describeChange } from '@/lib/format/describeChange';
import { formatMonth, formatRecentMonth } from '@/lib/format/formatMonth';
import { emphasizeText, type Phrase } from '@/lib/format/phrase';

/** Returns the sentence that opens the Accounts tab. */
export function describeAccounts(overview: AccountsOverview, hasActiveTotal: boolean): Phrase {
  const { summaries, assetTotal, liabilityTotal } = overview;
  if (summaries.length === 0) return 'You have no accounts yet.';
  if (!summaries.some((summary) => summary.latestStat)) return 'You have not recorded a balance yet.';
  if (hasActiveTotal) return ['You track a single total of ', { amount: assetTotal - liabilityTotal }, '.'];
  const owedAmount = liabilityTotal === 0 ? 'nothing' : { amount: liabilityTotal };
  return ['You have ', { amount: assetTotal }, ' and owe ', owedAmount, '.'];
}

/** Returns the sentence that opens the screen of `account`. */
export function describeAccount(account: Account, history: AccountStat[], currentMonth: Month): Phrase {
  const latestStat = history.at(-1);
  const previousStat = history.at(-2);
  if (account.archivedFromMonth !== null) {
    const ending = latestStat ? [', with a last balance of ', { amount: latestStat.amount }, '.'] : '.';
    const state = account.kind === 'total' ? 'Your accounts replace this total' : 'This account is archived';
    return [`${state} from `, emphasizeText(formatMonth(account.archivedFromMonth)), ending];
  }
  if (!latestStat) return 'This account has no balance yet.';

  const { amount } = latestStat;
  if (isLiability(account.kind) && amount < 0) return ['This card is ', { amount: -amount }, ' in credit.'];
  const opening = [getOpeningWords(account.kind), { amount }];
  if (!previousStat) return [opening, '.'];
  const previousMonthName = formatRecentMonth(previousStat.month, currentMonth);
  if (latestStat.isCarried) return [opening, `, carried over from ${previousMonthName}.`];
  return [opening, ', ', describeChange(amount - previousStat.amount), ` since ${previousMonthName}.`];
}

function getOpeningWords(kind: AccountKind): string {
  if (isLiability(kind)) return 'You owe ';
  return hasMarketValue(kind) ? 'It is worth ' : 'The balance is ';
}
