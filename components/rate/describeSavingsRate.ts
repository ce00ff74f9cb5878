import { roundToWholeUnits } from '@/lib/domain/cents';
import { MIN_RATE_ENTRY_COUNT, type SavingsRate } from '@/lib/domain/fitSavingsRate';
import { formatCount } from '@/lib/format/formatCount';
import { emphasizeText, type Phrase } from '@/lib/format/phrase';

export function describeSavingsRate({ rate, lowerBound, upperBound }: SavingsRate): Phrase {
  const subject = roundToWholeUnits(rate) > 0 ? 'You save' : 'Your savings rate is';
  if (roundToWholeUnits(lowerBound) === roundToWholeUnits(upperBound)) {
    return [`${subject} a steady `, { amount: rate }, ' a month.'];
  }
  return [
    [`${subject} about `, { amount: rate }, ' a month, '],
    ['very likely between ', { amount: lowerBound }, ' and ', { amount: upperBound }],
    { text: '.', spoken: ' per month.' },
  ];
}

export function describeMissingRate(entryCount: number): Phrase {
  const missingMonths = formatCount(
    MIN_RATE_ENTRY_COUNT - entryCount,
    entryCount === 0 ? 'month' : 'more month',
  );
  return ['Record ', emphasizeText(missingMonths), ' to see your savings rate.'];
}
