import { median, pairs, sum } from 'd3-array';

import { getMonthRange } from '@/lib/csv/series/series';
import { countMonthsBetween } from '@/lib/domain/month';
import type { Cents, Month } from '@/lib/domain/schema';

import {
  getSignedAmount,
  listAccountChoices,
  listChoiceMonths,
  listIncludedChoices,
  type SeriesChoice,
} from './importPlan';

const MEDIAN_CHANGE_FACTOR = 3;

export type MonthNetWorth = { month: Month; netWorth: Cents };

/** Returns the net worth that the included series give on their own. A total counts only before the accounts. */
export function listFileNetWorths(choices: SeriesChoice[]): MonthNetWorth[] {
  const totals = sumByMonth(listIncludedChoices(choices).filter(({ kind }) => kind === 'total'));
  const accountSums = sumByMonth(listAccountChoices(choices));
  const [firstSum] = accountSums;
  return firstSum ? [...totals.filter(({ month }) => month < firstSum.month), ...accountSums] : totals;
}

/** Returns the largest change over `monthCount` months that is ordinary beside the changes within `histories`. */
export function calculateChangeTolerance(histories: MonthNetWorth[][], monthCount: number): Cents {
  const monthlyChanges = histories.flatMap((history) =>
    pairs(
      history,
      (previous, next) =>
        Math.abs(next.netWorth - previous.netWorth) / countMonthsBetween(previous.month, next.month),
    ),
  );
  return MEDIAN_CHANGE_FACTOR * (median(monthlyChanges) ?? 0) * Math.max(monthCount, 1);
}

function sumByMonth(choices: SeriesChoice[]): MonthNetWorth[] {
  const cursors = choices.map((choice) => ({ choice, amount: 0, ...getMonthRange(choice.series) }));
  return listChoiceMonths(choices).map((month) => {
    for (const cursor of cursors) {
      const { choice, lastMonth } = cursor;
      if (month in choice.series.amounts) cursor.amount = getSignedAmount(choice, month);
      else if (choice.isClosed && month > lastMonth) cursor.amount = 0;
    }
    return { month, netWorth: sum(cursors, ({ amount }) => amount) };
  });
}
