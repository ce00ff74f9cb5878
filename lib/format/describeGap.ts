import type { MonthStat } from '@/lib/domain/calculateMonthStats';
import { addMonths } from '@/lib/domain/month';

import { formatRecentMonth } from './formatMonth';

/** Returns, for example, `Change since August` for an entry that follows a gap. */
export function describeGap({ month, elapsedMonths }: MonthStat): string {
  return `Change since ${formatRecentMonth(addMonths(month, -elapsedMonths), month)}`;
}
