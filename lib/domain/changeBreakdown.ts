import { sum } from 'd3-array';

import type { MonthStat } from './calculateMonthStats';
import { CENTS_PER_UNIT, negateAmount, roundToWholeUnits } from './cents';
import type { Cents } from './schema';

const PART_NAMES = ['saving', 'marketEffect', 'goalEffect', 'openingBalance'] as const;

type ChangePartName = (typeof PART_NAMES)[number];

/** A change in net worth and the parts that sum to it. `goalEffect` is the negated redeemed spending. */
export type ChangeBreakdown = Record<'change' | ChangePartName, Cents>;

export function calculateChangeBreakdown(monthStats: MonthStat[]): ChangeBreakdown {
  return {
    change: sum(monthStats, (stat) => stat.change),
    saving: sum(monthStats, (stat) => stat.adjustedSaving),
    marketEffect: sum(monthStats, (stat) => stat.marketEffect),
    goalEffect: negateAmount(sum(monthStats, (stat) => stat.redeemedSpend)),
    openingBalance: sum(monthStats, (stat) => stat.openingBalance),
  };
}

/**
 * Rounds `breakdown` to whole units by the largest remainder method: the parts still sum to `change`, and each
 * moves by less than one unit.
 */
export function roundChangeBreakdown(breakdown: ChangeBreakdown): ChangeBreakdown {
  const rounded = { ...breakdown, change: roundToWholeUnits(breakdown.change) };
  for (const name of PART_NAMES) rounded[name] = roundToWholeUnits(breakdown[name]);

  const residual = rounded.change - sum(PART_NAMES, (name) => rounded[name]);
  const direction = Math.sign(residual);
  const getRemainder = (name: ChangePartName): number => direction * (breakdown[name] - rounded[name]);
  const adjustedNames = [...PART_NAMES]
    .sort((first, second) => getRemainder(second) - getRemainder(first))
    .slice(0, Math.abs(residual) / CENTS_PER_UNIT);
  for (const name of adjustedNames) rounded[name] += direction * CENTS_PER_UNIT;
  return rounded;
}
