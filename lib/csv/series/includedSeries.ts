import { sum } from 'd3-array';

import { isHeader, toLabel } from '@/lib/csv/rows/labels';
import { isLiability } from '@/lib/domain/account';
import { CENTS_PER_UNIT } from '@/lib/domain/cents';
import type { Cents, Month } from '@/lib/domain/schema';

import {
  filterAmounts,
  hasAmounts,
  listMonths,
  sumAmounts,
  type AmountsByMonth,
  type Series,
} from './series';
import { findFileTotal } from './seriesRoles';

/** Fewer amounts could equal the sum of the others by chance. */
const MIN_DISTINCT_TOTAL_COUNT = 3;

export const SIDE_LABEL = /^(assets|liabilities)$/;
const GROUP_LABEL = /\b(assets|liabilities|debts?|loans|cards|cash|liquid|investments|retirement|equity)$/;

/** Makes a file's only balances its total if their name, such as `Balance` or `Value`, is not an account's. */
export function markUnnamedTotal(allSeries: Series[]): Series[] {
  if (allSeries.filter(({ role }) => role !== 'metric').length > 1) return allSeries;
  return allSeries.map((series) => {
    const isUnnamed = isHeader(series.name, 'balance') || isHeader(series.name, 'amount');
    return isUnnamed ? { ...series, role: 'total', kind: 'total' } : series;
  });
}

/** Includes the accounts that are not subtotals. Without any, it includes the total, or else the subtotals. */
export function markIncludedSeries(allSeries: Series[]): Series[] {
  const accounts = allSeries.filter(({ role }) => role === 'account');
  const fileTotal = findFileTotal(allSeries);
  return allSeries.map((series) => {
    if (accounts.length === 0) {
      const isIncluded = fileTotal ? series === fileTotal : series.role === 'subtotal';
      return { ...series, isIncluded };
    }
    const role = series.role === 'account' && isSubtotal(series, accounts) ? 'subtotal' : series.role;
    return { ...series, role, isIncluded: role === 'account' };
  });
}

/** Returns true if the file writes debts as negative amounts, and its total is the plain sum of its accounts. */
export function hasSignedAmounts(allSeries: Series[]): boolean {
  const accounts = allSeries.filter(({ role }) => role === 'account');
  const total = findFileTotal(allSeries);
  return (
    !!total &&
    accounts.some((series) => sumAmounts(series) < 0) &&
    isSumOf(
      Object.entries(total.amounts),
      accounts.map(({ amounts }) => amounts),
    )
  );
}

/** A name such as `Cash` or `Debts` can be an account or a sum, and the last series can be a total of any name. */
function isSubtotal(series: Series, accounts: Series[]): boolean {
  const label = toLabel(series.name);
  const isGroup = GROUP_LABEL.test(label);
  if (!isGroup && series !== accounts.at(-1)) return false;

  const sideCount = accounts.filter(({ name }) => SIDE_LABEL.test(toLabel(name))).length;
  if (SIDE_LABEL.test(label) && sideCount > 1) return accounts.length > sideCount;

  const others = accounts.filter((account) => account !== series).map(toSignedAmounts);
  const entries = Object.entries(series.amounts).filter(([, amount]) => amount !== 0);
  if (!isGroup) {
    const distinctCount = new Set(Object.values(series.amounts)).size;
    return others.length > 1 && distinctCount >= MIN_DISTINCT_TOTAL_COUNT && isSumOf(entries, others);
  }

  const minPartCount = SIDE_LABEL.test(label) ? 1 : 2;
  for (let start = 0; start < others.length; start += 1) {
    for (let end = start + minPartCount; end <= others.length; end += 1) {
      if (entries.length > 0 && isSumOf(entries, others.slice(start, end))) return true;
    }
  }
  return false;
}

function toSignedAmounts({ kind, amounts }: Series): AmountsByMonth {
  if (!isLiability(kind)) return amounts;
  return Object.fromEntries(Object.entries(amounts).map(([month, amount]) => [month, -Math.abs(amount)]));
}

/** Allows one unit for each part, because a spreadsheet exports the rounded values that it displays. */
function isSumOf(entries: [Month, Cents][], parts: AmountsByMonth[]): boolean {
  return entries.every(([month, amount]) => {
    const partSum = sum(parts, (part) => part[month]);
    return Math.abs(Math.abs(partSum) - Math.abs(amount)) < parts.length * CENTS_PER_UNIT;
  });
}

/** Removes the months in which every included amount is 0, which are the unused rows of a template. */
export function removeZeroMonths(allSeries: Series[]): { series: Series[]; zeroMonths: Month[] } {
  const includedSeries = allSeries.filter(({ isIncluded }) => isIncluded);
  const zeroMonths = listMonths(includedSeries).filter((month) =>
    includedSeries.every(({ amounts }) => !amounts[month]),
  );
  const usedMonths = new Set(listMonths(includedSeries).filter((month) => !zeroMonths.includes(month)));
  const series = allSeries.map((item) => ({
    ...item,
    // A formula total is also 0 in the months whose accounts are empty.
    amounts: filterAmounts(item.amounts, (month) => usedMonths.has(month) || item.amounts[month] !== 0),
  }));
  return { series: series.filter(hasAmounts), zeroMonths };
}
