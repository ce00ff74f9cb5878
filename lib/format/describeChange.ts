import { roundToWholeUnits } from '@/lib/domain/cents';
import type { Cents } from '@/lib/domain/schema';

import type { Phrase } from './phrase';

/** Returns `up $350`, `down $40` or `unchanged`, in whole units, for use in a sentence. */
export function describeChange(change: Cents): Phrase {
  if (change === 0) return 'unchanged';
  if (roundToWholeUnits(change) === 0) return 'almost unchanged';
  return [change > 0 ? 'up ' : 'down ', { amount: Math.abs(change) }];
}
