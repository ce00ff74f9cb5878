import { MINUS_SIGN } from './amountFormatter';
import type { PhrasePart } from './phrase';

/** Returns `percentage` rounded to a whole percent, such as `−4%`, with its spoken form. */
export function formatPercentage(percentage: number): PhrasePart {
  const magnitude = Math.round(Math.abs(percentage));
  return percentage < 0 && magnitude > 0
    ? { text: `${MINUS_SIGN}${magnitude}%`, spoken: `minus ${magnitude} percent` }
    : { text: `${magnitude}%`, spoken: `${magnitude} percent` };
}
