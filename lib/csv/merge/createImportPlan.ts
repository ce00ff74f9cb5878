import { max, median, pairs, sum } from 'd3-array';

import { getMonthRange, type BalanceFile } from '@/lib/csv/series/series';
import { findActiveTotal, hasMarketValue } from '@/lib/domain/account';
import type { Cents, Ledger, Month } from '@/lib/domain/schema';

import {
  createChoice,
  getSignedAmount,
  listAccountChoices,
  listChoiceMonths,
  type ImportPlan,
  type SeriesChoice,
} from './importPlan';
import { findPartialChoices, findTotalConflict } from './ledgerOverlap';
import { matchAccounts } from './matchAccounts';

/** Returns the answers that the preview starts with. They never remove a stored month. */
export function createImportPlan(file: BalanceFile, ledger: Ledger): ImportPlan {
  const matches = matchAccounts(file.series, ledger);
  const choices = file.series.map((series) => createChoice(file, series, matches.get(series)));
  const removedMonths = findTotalConflict(ledger, choices)?.removedMonths ?? [];
  return {
    file,
    choices: guessBounds(file, ledger, choices),
    keepsTotal: removedMonths.length > 0 || !findActiveTotal(ledger.accounts),
  };
}

/** Sets `isOpened` and `isClosed` for the accounts whose amounts start late or stop early. */
function guessBounds(file: BalanceFile, ledger: Ledger, choices: SeriesChoice[]): SeriesChoice[] {
  const { startingLate, stoppingEarly } = findPartialChoices(ledger, choices);
  if (startingLate.length + stoppingEarly.length === 0) return choices;

  const accountChoices = listAccountChoices(choices);
  const months = listChoiceMonths(accountChoices);
  const transferMonths = findTransferMonths(accountChoices, months);

  function wasClosed({ series, kind }: SeriesChoice): boolean {
    const { lastMonth } = getMonthRange(series);
    // The spreadsheet export fills in carried balances, so an empty cell there means archived.
    if (series.amounts[lastMonth] === 0 || file.exportFormat === 'months') return true;
    // Tallymoon records a balance of 0 before it archives an investment or property.
    if (file.exportFormat === 'balances' && hasMarketValue(kind)) return false;

    const indexes = months.flatMap((month, index) => (month in series.amounts ? [index] : []));
    const longestGap = max(pairs(indexes, (previous, next) => next - previous - 1)) ?? 0;
    const laterMonths = months.filter((month) => month > lastMonth);
    if (laterMonths.length <= longestGap) return false;
    // A single missing month at the end is usually not filled in yet.
    return laterMonths.length > 1 || laterMonths.some((month) => transferMonths.has(month));
  }

  return choices.map((choice) => ({
    ...choice,
    isOpened: startingLate.includes(choice) && transferMonths.has(getMonthRange(choice.series).firstMonth),
    isClosed: stoppingEarly.includes(choice) && wasClosed(choice),
  }));
}

/**
 * Returns the months in which the balances that start or stop can be transfers. They cannot if counting them
 * puts the month's change more than twice as far from the usual change, as an old pension does.
 */
function findTransferMonths(choices: SeriesChoice[], months: Month[]): Set<Month> {
  const accounts = choices.map((choice) => ({ choice, ...getMonthRange(choice.series) }));
  const changes = pairs(months).map(([previousMonth, month]) => {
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
  const usualChange =
    median(
      changes.filter((change) => change.boundaryChange === 0),
      (change) => change.continuingChange,
    ) ?? 0;
  const transfers = changes.filter(({ continuingChange, boundaryChange }) => {
    const deviation = continuingChange - usualChange;
    return Math.abs(deviation + boundaryChange) <= 2 * Math.abs(deviation);
  });
  return new Set(transfers.map(({ month }) => month));
}
