import type { Question } from '@/components/ui/QuestionDialog';
import type { PaidInTransfer, RemovalPlan } from '@/lib/domain/removeEntry';
import type { Account, Month, MonthEntry } from '@/lib/domain/schema';
import { formatCount } from '@/lib/format/formatCount';
import { formatList } from '@/lib/format/formatList';
import { formatMonth, formatMonthName } from '@/lib/format/formatMonth';
import { joinPhrases, type Phrase } from '@/lib/format/phrase';

const MAX_ITEMIZED_TRANSFER_COUNT = 2;

export function describeRemoval({ balances, netIncome, note }: MonthEntry, plan: RemovalPlan): string {
  const contents = [formatCount(Object.keys(balances).length, 'balance')];
  if (netIncome !== null) contents.push('take-home pay');
  if (note !== '') contents.push('note');
  const consequence = listConsequences(plan).join(' ') || 'Your figures are worked out again.';
  return `This deletes its ${formatList(contents)}. ${consequence}`;
}

function listConsequences({ carriedBalances, movedSales, reopenedAccounts }: RemovalPlan): string[] {
  const sentences = [
    ...movedSales.map(
      ({ account, targetMonth }) => `The sale of ${account.name} moves to ${formatMonth(targetMonth)}.`,
    ),
    ...reopenedAccounts.map(({ name }) => `It also undoes the sale of ${name} and reopens that account.`),
  ];
  if (carriedBalances.length > 0) {
    sentences.push(
      `The next recorded month keeps what it carries over for ${formatAccountNames(carriedBalances)}.`,
    );
  }
  return sentences;
}

/** The answer is whether to apply `transfers`. */
export function createPaidInQuestion(month: Month, transfers: PaidInTransfer[]): Question<boolean> {
  const targetMonths = [...new Set(transfers.map(({ targetMonth }) => targetMonth))].sort();
  return {
    icon: 'trending-up-outline',
    title: 'Keep the paid-in amount?',
    message: [
      `${formatMonthName(month)} has `,
      describeTransfers(transfers),
      `. Keeping it adds it to ${formatList(targetMonths.map(formatMonth))}. `,
      'Removing it can change your price effect and savings rate.',
    ],
    answers: [
      { value: true, label: 'Keep it', variant: 'primary' },
      { value: false, label: 'Remove it too', variant: 'destructive' },
    ],
  };
}

function describeTransfers(transfers: PaidInTransfer[]): Phrase {
  if (transfers.length <= MAX_ITEMIZED_TRANSFER_COUNT)
    return joinPhrases(transfers.map(describeTransfer), ' and ');
  return `a paid-in amount for ${formatAccountNames(transfers)}`;
}

function describeTransfer({ account, paidIn }: PaidInTransfer): Phrase {
  return [
    { amount: Math.abs(paidIn), isExact: true },
    paidIn > 0 ? ' paid into ' : ' withdrawn from ',
    account.name,
  ];
}

function formatAccountNames(updates: { account: Account }[]): string {
  return formatList(updates.map(({ account }) => account.name));
}
