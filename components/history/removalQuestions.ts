import type { Question } from '@/components/ui/QuestionDialog';
import { listMovedAccounts, type PaidInTransfer } from '@/lib/domain/removeEntry';
import type { Ledger, Month, MonthEntry } from '@/lib/domain/schema';
import { formatCount } from '@/lib/format/formatCount';
import { formatList } from '@/lib/format/formatList';
import { formatMonth, formatMonthName } from '@/lib/format/formatMonth';
import { joinPhrases, type Phrase } from '@/lib/format/phrase';

const MAX_ITEMIZED_TRANSFER_COUNT = 2;

export function describeRemoval(ledger: Ledger, { month, balances, netIncome, note }: MonthEntry): string {
  const contents = [formatCount(Object.keys(balances).length, 'balance')];
  if (netIncome !== null) contents.push('take-home pay');
  if (note !== '') contents.push('note');
  const movedNames = listMovedAccounts(ledger, month).map((account) => account.name);
  const consequence =
    movedNames.length > 0
      ? `The next recorded month keeps what it carries over for ${formatList(movedNames)}.`
      : 'Your figures are worked out again.';
  return `This deletes its ${formatList(contents)}. ${consequence}`;
}

/** The answer is whether to apply `transfers`. */
export function createPaidInQuestion(month: Month, transfers: PaidInTransfer[]): Question<boolean> {
  const targetMonths = [...new Set(transfers.map(({ targetEntry }) => targetEntry.month))].sort();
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
  return `a paid-in amount for ${formatList(transfers.map(({ account }) => account.name))}`;
}

function describeTransfer({ account, paidIn }: PaidInTransfer): Phrase {
  return [
    { amount: Math.abs(paidIn), isExact: true },
    paidIn > 0 ? ' paid into ' : ' withdrawn from ',
    account.name,
  ];
}
