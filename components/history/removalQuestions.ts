import type { Question } from '@/components/ui/QuestionDialog';
import type { PaidInTransfer } from '@/lib/domain/removeEntry';
import type { Month, MonthEntry } from '@/lib/domain/schema';
import { formatCount } from '@/lib/format/formatCount';
import { formatList } from '@/lib/format/formatList';
import { formatMonth, formatMonthName } from '@/lib/format/formatMonth';
import { joinPhrases, type Phrase } from '@/lib/format/phrase';

export function describeRemoval({ balances, netIncome, note }: MonthEntry): string {
  const contents = [formatCount(Object.keys(balances).length, 'balance')];
  if (netIncome !== null) contents.push('take-home pay');
  if (note !== '') contents.push('note');
  return `This deletes its ${formatList(contents)}. Your figures are worked out again.`;
}

/** The answer is whether to apply `transfers`. */
export function createPaidInQuestion(month: Month, transfers: PaidInTransfer[]): Question<boolean> {
  const targetMonths = [...new Set(transfers.map(({ targetEntry }) => targetEntry.month))].sort();
  return {
    icon: 'trending-up-outline',
    title: 'Keep the paid-in amount?',
    message: [
      `${formatMonthName(month)} has `,
      joinPhrases(transfers.map(describeTransfer), ' and '),
      `. Keeping it adds it to ${formatList(targetMonths.map(formatMonth))}. `,
      'Removing it can change your price effect and savings rate.',
    ],
    answers: [
      { value: true, label: 'Keep it', variant: 'primary' },
      { value: false, label: 'Remove it too', variant: 'destructive' },
    ],
  };
}

function describeTransfer({ account, paidIn }: PaidInTransfer): Phrase {
  return [
    { amount: Math.abs(paidIn), isExact: true },
    paidIn > 0 ? ' paid into ' : ' withdrawn from ',
    account.name,
  ];
}
