import { extent, nice, ticks } from 'd3-array';

import { CENTS_PER_UNIT } from '@/lib/domain/cents';
import { countMonthsBetween } from '@/lib/domain/month';
import type { Cents, Month } from '@/lib/domain/schema';
import type { Phrase } from '@/lib/format/phrase';

const TARGET_TICK_COUNT = 3;
/** The smallest value range whose ticks are distinct whole units. */
const MIN_VALUE_RANGE = 4 * CENTS_PER_UNIT;
/** Room for the end marker at the edges of the plot. */
const PLOT_PADDING = 7;
/** The fraction of the value range by which a reference line may extend into `PLOT_PADDING`. */
const MAX_OVERSHOOT = 0.04;

/** `details` are further lines that the tooltip shows and screen readers speak after the value. */
export type ChartPoint = { month: Month; value: number; details?: Phrase[] };
export type ChartScale = { getX(month: Month): number; getY(value: number): number };
export type PlotSize = { width: number; height: number };

/** Returns round, ascending ticks that enclose `values`. They include 0 whenever the values cross it. */
export function calculateTicks(values: number[]): Cents[] {
  let [low = 0, high = 0] = extent(values);
  if (high - low < MIN_VALUE_RANGE) {
    const margin = Math.max(Math.abs(high) / 10, MIN_VALUE_RANGE);
    low = low < 0 ? low - margin : Math.max(0, low - margin);
    high += margin;
  }
  return ticks(...nice(low, high, TARGET_TICK_COUNT), TARGET_TICK_COUNT);
}

/** Returns ticks for `mainPoints`, extended to those of `allPoints` that the plot's padding cannot hold. */
export function calculateSeriesTicks(mainPoints: ChartPoint[], allPoints: ChartPoint[]): Cents[] {
  const [low = 0, high = 0] = extent(mainPoints, (point) => point.value);
  const margin = (high - low) * MAX_OVERSHOOT;
  const outliers = allPoints
    .map(({ value }) => value)
    .filter((value) => value < low - margin || value > high + margin);
  return calculateTicks([low, high, ...outliers]);
}

/** Maps calendar months and values to plot coordinates. A single month lies in the centre. */
export function createChartScale(
  firstMonth: Month,
  lastMonth: Month,
  valueTicks: Cents[],
  { width, height }: PlotSize,
): ChartScale {
  const monthSpan = countMonthsBetween(firstMonth, lastMonth);
  const [low = 0, high = 1] = extent(valueTicks);
  return {
    getX(month) {
      const fraction = monthSpan === 0 ? 0.5 : countMonthsBetween(firstMonth, month) / monthSpan;
      return PLOT_PADDING + fraction * (width - 2 * PLOT_PADDING);
    },
    getY: (value) => PLOT_PADDING + ((high - value) / (high - low)) * (height - 2 * PLOT_PADDING),
  };
}
