import { sum } from 'd3-array';

import type { ChartPoint } from '@/components/chart/chartScale';
import type { MonthStat } from '@/lib/domain/calculateMonthStats';
import { toMonthIndex } from '@/lib/domain/month';

export function listSavingPoints(monthStats: MonthStat[]): ChartPoint[] {
  return monthStats.map(({ month, cumulativeSaving, adjustedSaving }) => ({
    month,
    value: cumulativeSaving,
    details:
      adjustedSaving === null ? [] : [['Adjusted saving ', { amount: adjustedSaving, isSigned: true }]],
  }));
}

/** Returns the two ends of the least-squares line, which has slope `rate` and passes through the centroid. */
export function listFitPoints(monthStats: MonthStat[], rate: number): ChartPoint[] {
  const intercept =
    sum(monthStats, (stat) => stat.cumulativeSaving - rate * toMonthIndex(stat.month)) / monthStats.length;
  const endStats = [...monthStats.slice(0, 1), ...monthStats.slice(-1)];
  // Without rounding, a floating-point error just below 0 would add a negative tick to the axis.
  return endStats.map(({ month }) => ({ month, value: Math.round(intercept + rate * toMonthIndex(month)) }));
}
