import { formatMonth } from '@/lib/format/formatMonth';
import type { Phrase } from '@/lib/format/phrase';

import type { ChartPoint } from './chartScale';

/** Returns a chart summary that names the first and the last of `points`. */
export function describeSeries(title: string, points: ChartPoint[]): Phrase {
  const [firstPhrase = '', lastPhrase] = points
    .filter((_point, index) => index === 0 || index === points.length - 1)
    .map(({ month, value }): Phrase => [{ amount: value }, ` in ${formatMonth(month)}`]);
  return [`${title}: `, lastPhrase ? ['from ', firstPhrase, ' to ', lastPhrase] : firstPhrase, '.'];
}
