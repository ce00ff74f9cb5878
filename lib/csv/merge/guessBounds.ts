import { max, median, pairs, sum } from 'd3-array';

import { getMonthRange, type BalanceFile } from '@/lib/csv/series/series';
import { hasMarketValue } from '@/lib/domain/account';
import type { Cents, Ledger, Month } from '@/lib/domain/schema';

import { getSignedAmount, listAccountChoices, listChoiceMonths, type SeriesChoice } from './importPlan';
import { findPartialChoices } from './ledgerOverlap';

type MonthChange = {
  month: Month;
  /** Of the accounts that have an amount in this month and the one before. */
  continuingChange: Cents;
  /** Of the accounts whose amounts start in this month or stop in the one before. */
  boundaryChange: Cents;
};

/** Sets `isOpened` and `isClosed` for the accounts whose amounts start late or stop early. */
export function guessBounds(file: BalanceFile, ledger: Ledger, choices: SeriesChoice[]): SeriesChoice[] {
  const { startingLate, stoppingEarly } = findPartialChoices(ledger, choices);
  if (startingLate.length + stoppingEarly.length === 0) return choices;

  const accountChoices = listAccountChoices(choices);
  const months = listChoiceMonths(accountChoices);
  const transferMonths = findTransferMonths(listMonthChanges(accountChoices, months));

  function wasClosed({ series, kind }: SeriesChoice): boolean {
    const { lastMonth } = getMonthRange(series);
    // The spreadsheet export fills in carried balances, so an empty cell there means archived.
    if (series.amounts[lastMonth] === 0 || file.exportFormat === 'months') return true;
    // Tallymoon records a balance of 0 before it archives an investment or property.
    if (file.exportFormat === 'balances' && hasMarketValue(kind)) return false;

    const indexes = months.flatMap((month, index) => (month in series.amounts ? [index] : []));
    const longestGap = max(pairs(indexes, (previous, next) => next - previous - 1)) ?? 0;
    const laterMonths = months.filter((month) => month > lastMonth);
    return laterMonths.length > longestGap && transferMonths.has(String(laterMonths[0]));
  }

  return choices.map((choice) => ({
    ...choice,
    isOpened: startingLate.includes(choice) && transferMonths.has(getMonthRange(choice.series).firstMonth),
    isClosed: stoppingEarly.includes(choice) && wasClosed(choice),
  }));
}

function listMonthChanges(choices: SeriesChoice[], months: Month[]): MonthChange[] {
  const accounts = choices.map((choice) => ({ choice, ...getMonthRange(choice.series) }));
  return pairs(months, (previousMonth, month) => {
    const sumChanges = (items: typeof accounts): Cents =>
      sum(items, ({ choice }) => getSignedAmount(choice, month) - getSignedAmount(choice, previousMonth));
    const continuing = accounts.filter(
      ({ choice }) => previousMonth in choice.series.amounts && month in choice.series.amounts,
    );
    const bounded = accounts.filter(
      ({ firstMonth, lastMonth }) => firstMonth === month || lastMonth === previousMonth,
    );
    return { month, continuingChange: sumChanges(continuing), boundaryChange: sumChanges(bounded) };
  });
}

/**
 * Returns the months in which the balances that start or stop can be transfers. They cannot if counting them
 * more than doubles the month's deviation from the median change, as an old pension does.
 */
function findTransferMonths(changes: MonthChange[]): Set<Month> {
  const regularChanges = changes
    .filter((change) => change.boundaryChange === 0)
    .map((change) => change.continuingChange);
  const medianChange = median(regularChanges) ?? 0;
  const medianDeviation = median(regularChanges, (change) => Math.abs(change - medianChange)) ?? 0;
  const transfers = changes.filter(({ continuingChange, boundaryChange }) => {
    const deviation = continuingChange - medianChange;
    return Math.abs(deviation + boundaryChange) <= 2 * Math.max(Math.abs(deviation), medianDeviation);
  });
  return new Set(transfers.map(({ month }) => month));
}
