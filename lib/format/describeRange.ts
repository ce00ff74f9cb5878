import type { SavingsRate } from '@/lib/domain/fitSavingsRate';

import type { Phrase } from './phrase';

/** Returns `X to Y`, spoken as `between X and Y`. */
export function describeRange(lowerBound: Phrase, upperBound: Phrase): Phrase {
  return [{ text: '', spoken: 'between ' }, lowerBound, { text: ' to ', spoken: ' and ' }, upperBound];
}

/** Returns `$398 to $587`, spoken as `between 398 US dollars and 587 US dollars per month`. */
export function describeRateRange({ lowerBound, upperBound }: SavingsRate): Phrase {
  return [describeRange({ amount: lowerBound }, { amount: upperBound }), { text: '', spoken: ' per month' }];
}
