import type { MonthStat } from '@/lib/domain/calculateMonthStats';
import { addMonths } from '@/lib/domain/month';
import type { Month } from '@/lib/domain/schema';
import { describeChange } from '@/lib/format/describeChange';
import { formatRecentMonth } from '@/lib/format/formatMonth';
import type { Phrase } from '@/lib/format/phrase';

/** Returns the sentence that opens Home. */
export function describeNetWorth(
  { month, netWorth, change, elapsedMonths }: MonthStat,
  currentMonth: Month,
): Phrase {
  const opening = ['Your net worth is ', { amount: netWorth }];
  if (change === null) return [opening, '.'];
  const previousMonthName = formatRecentMonth(addMonths(month, -elapsedMonths), currentMonth);
  return [opening, ', ', describeChange(change), ` since ${previousMonthName}.`];
}
