import { least } from 'd3-array';

import { filterAmounts, hasAmounts, type Series } from '@/lib/csv/series/series';
import { findActiveTotal } from '@/lib/domain/account';
import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import { addMonths, countMonthsBetween } from '@/lib/domain/month';
import type { Ledger } from '@/lib/domain/schema';

import { createChoice, listAccountChoices, type ImportPlan, type SeriesChoice } from './importPlan';
import { findTotal, findTotalConflict, listBalanceMonths } from './ledgerOverlap';
import { calculateChangeTolerance, listFileNetWorths, type MonthNetWorth } from './netWorths';

/** A typed total is often rounded or estimated. */
const TOLERATED_SHARE = 0.05;

export type TotalMismatch = { stored: MonthNetWorth; imported: MonthNetWorth };

/** Returns the stored total and the file's net worth in their nearest months, if they are too far apart to be the same money. */
export function findTotalMismatch(ledger: Ledger, choices: SeriesChoice[]): TotalMismatch | null {
  const totals: MonthNetWorth[] = calculateMonthStats(ledger).filter(({ isTotalOnly }) => isTotalOnly);
  const lastTotal = totals.at(-1);
  if (!lastTotal) return null;
  const netWorths = listFileNetWorths(choices);
  const imported = least(netWorths, (item) => countMonthsApart(item, lastTotal));
  if (!imported) return null;
  const stored = least(totals, (item) => countMonthsApart(item, imported)) ?? lastTotal;

  if (netWorths.every(({ month }) => month > lastTotal.month)) {
    const isConverted = !findActiveTotal(ledger.accounts);
    // `markOutsideAccounts` handles accounts that hold more than the total before them.
    const addsAccounts = listAccountChoices(choices).length > 0 && imported.netWorth > stored.netWorth;
    if (isConverted || addsAccounts) return null;
  }

  // Later months depend on answers that a repeated import no longer asks for.
  const earlierNetWorths = netWorths.filter(({ month }) => month <= imported.month);
  const tolerance = Math.max(
    calculateChangeTolerance([totals, earlierNetWorths], countMonthsApart(stored, imported)),
    TOLERATED_SHARE * Math.abs(stored.netWorth),
  );
  return Math.abs(imported.netWorth - stored.netWorth) > tolerance ? { stored, imported } : null;
}

/**
 * Returns choices that leave the stored totals as they are: the file's net worth where the total has no balance,
 * and its accounts after the total ends. A mismatched file neither extends nor converts the total.
 */
export function keepTotal(ledger: Ledger, { file, choices }: ImportPlan): SeriesChoice[] {
  const total = findTotal(ledger.accounts);
  if (!total) return choices;
  const isMismatched = findTotalMismatch(ledger, choices) !== null;
  if (!isMismatched && !findTotalConflict(ledger, choices)) return choices;

  const totalMonths = listBalanceMonths(ledger, total.id);
  const endMonth = total.archivedFromMonth ?? addMonths(String(totalMonths.at(-1)), 1);
  const laterChoices = listAccountChoices(choices)
    .map((choice) => ({
      ...choice,
      series: {
        ...choice.series,
        amounts: filterAmounts(choice.series.amounts, (month) => month >= endMonth),
      },
    }))
    .filter(({ series }) => hasAmounts(series));
  if (isMismatched) return total.archivedFromMonth === null ? [] : laterChoices;

  const addedNetWorths = listFileNetWorths(choices).filter(
    ({ month }) => month < endMonth && !totalMonths.includes(month),
  );
  const totalSeries: Series = {
    name: total.name,
    role: 'total',
    isIncluded: true,
    kind: 'total',
    amounts: Object.fromEntries(addedNetWorths.map(({ month, netWorth }) => [month, netWorth])),
    paidIn: {},
  };
  return hasAmounts(totalSeries) ? [createChoice(file, totalSeries, total), ...laterChoices] : laterChoices;
}

function countMonthsApart(first: MonthNetWorth, second: MonthNetWorth): number {
  return Math.abs(countMonthsBetween(first.month, second.month));
}
