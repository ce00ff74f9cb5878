import getStudentQuantile from '@stdlib/stats-base-dists-t-quantile';
import { sum } from 'd3-array';

import type { MonthStat } from './calculateMonthStats';
import { toMonthIndex } from './month';

export const MIN_RATE_ENTRY_COUNT = 4;

/** The upper quantile of a two-sided 90% interval. */
const INTERVAL_QUANTILE = 0.95;

/** In unrounded cents per month. */
export type SavingsRate = { rate: number; lowerBound: number; upperBound: number; entryCount: number };

type WeightedStat = { stat: MonthStat; slopeWeight: number };

/** Returns the least-squares slope of cumulative saving with its 90% interval; null for too few entries. */
export function fitSavingsRate(monthStats: MonthStat[]): SavingsRate | null {
  const entryCount = monthStats.length;
  if (entryCount < MIN_RATE_ENTRY_COUNT) return null;

  const weightedStats = addSlopeWeights(monthStats);
  const rate = sum(weightedStats, ({ stat, slopeWeight }) => slopeWeight * stat.cumulativeSaving);
  const margin =
    getStudentQuantile(INTERVAL_QUANTILE, entryCount - 2) * calculateStandardError(weightedStats);
  return { rate, lowerBound: rate - margin, upperBound: rate + margin, entryCount };
}

/** The slope is a weighted sum of the values. The weights use calendar months, which accounts for gaps. */
function addSlopeWeights(monthStats: MonthStat[]): WeightedStat[] {
  const indexedStats = monthStats.map((stat) => ({ stat, monthIndex: toMonthIndex(stat.month) }));
  const meanIndex = sum(indexedStats, ({ monthIndex }) => monthIndex) / monthStats.length;
  const sumOfSquares = sum(indexedStats, ({ monthIndex }) => (monthIndex - meanIndex) ** 2);
  return indexedStats.map(({ stat, monthIndex }) => ({
    stat,
    slopeWeight: (monthIndex - meanIndex) / sumOfSquares,
  }));
}

/**
 * A running sum carries each month's deviation into all later points, so the usual standard error, which
 * assumes independent residuals, is far too small. This one treats the increments as independent instead.
 */
function calculateStandardError(weightedStats: WeightedStat[]): number {
  const increments = weightedStats.slice(1).map(({ stat, slopeWeight }) => ({
    saving: stat.adjustedSaving ?? 0,
    elapsedMonths: stat.elapsedMonths,
    slopeWeight,
  }));
  const meanSaving =
    sum(increments, ({ saving }) => saving) / sum(increments, ({ elapsedMonths }) => elapsedMonths);
  const variance =
    sum(
      increments,
      ({ saving, elapsedMonths }) => (saving - meanSaving * elapsedMonths) ** 2 / elapsedMonths,
    ) /
    (increments.length - 1);

  // An increment moves its own point and every later one, so its weight is the suffix sum of theirs.
  let weightSuffixSum = 0;
  let varianceFactor = 0;
  for (const { slopeWeight, elapsedMonths } of increments.reverse()) {
    weightSuffixSum += slopeWeight;
    varianceFactor += weightSuffixSum ** 2 * elapsedMonths;
  }
  return Math.sqrt(variance * varianceFactor);
}
