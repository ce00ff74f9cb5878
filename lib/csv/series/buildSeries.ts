import { sum } from 'd3-array';

import { MAX_ACCOUNT_COUNT } from '@/constants/limits';
import { createUniqueName } from '@/lib/csv/createUniqueName';
import { SUMMARY_HEADERS, unescapeFormula, type ExportFormat } from '@/lib/csv/exportFormat';
import type { Readings } from '@/lib/csv/layout/collectReadings';
import { describeColumn, type Table } from '@/lib/csv/layout/table';
import { checkBalanceCount, checkSeriesCount } from '@/lib/csv/limits';
import { findNumberFormat } from '@/lib/csv/rows/amountCells';
import { findHeaderIndex } from '@/lib/csv/rows/labels';
import { accountKindSchema, type AccountKind } from '@/lib/domain/schema';

import { guessAccountKind } from './guessAccountKind';
import { parseColumn } from './parseReadings';
import { hasAmounts, type AmountsByMonth, type BalanceFile, type Series, type SeriesRole } from './series';
import { findRoleByName } from './seriesRoles';

type Source = { table: Table; exportFormat: ExportFormat | null; allReadings: Readings[] };

/** Parses `allReadings`, which have one row for each month, and gives each series a name, role and kind. */
export function buildSeries(source: Source): Pick<BalanceFile, 'series' | 'netIncome'> {
  const { table, exportFormat, allReadings } = source;
  const roles = new Map(allReadings.map((readings) => [readings, findRole(readings, source)]));
  const accountReadings = allReadings.filter((readings) => roles.get(readings) === 'account');
  checkSeriesCount(accountReadings.length, MAX_ACCOUNT_COUNT);
  checkBalanceCount(sum(accountReadings, ({ rows }) => rows.length));

  const balanceReadings = allReadings.filter((readings) => roles.get(readings) !== 'metric');
  const numberFormat = findNumberFormat(balanceReadings.flatMap(listCells));
  // In other files such a column could be cumulative or daily.
  const paidInIndex = exportFormat === 'balances' ? findHeaderIndex(table.header, 'paidIn') : -1;
  const netIncomeIndex = exportFormat === 'balances' ? findHeaderIndex(table.header, 'netIncome') : -1;
  const usedNameKeys = new Set<string>();

  const series = [...roles].map(([readings, role]): Series => {
    const amounts = parseColumn(table, readings.rows, readings.amountIndex, {
      numberFormat,
      isLenient: role === 'metric' || (role !== 'account' && accountReadings.length > 0),
    });
    return {
      name: createUniqueName(findName(readings, source), usedNameKeys),
      role,
      isIncluded: role === 'account',
      kind: role === 'total' ? 'total' : findKind(readings, amounts, source),
      amounts,
      paidIn: parseColumn(table, readings.rows, paidInIndex, { numberFormat }),
    };
  });
  const incomeRows = accountReadings.flatMap(({ rows }) => rows.filter(({ cells }) => cells[netIncomeIndex]));
  const monthlyIncomeRows = [...new Map(incomeRows.map((row) => [row.month, row])).values()];
  return {
    series: series.filter(hasAmounts),
    netIncome: parseColumn(table, monthlyIncomeRows, netIncomeIndex, { numberFormat }),
  };
}

function listCells({ rows, amountIndex }: Readings): string[] {
  return rows.map(({ cells }) => cells[amountIndex] ?? '');
}

function findRole(readings: Readings, { table, exportFormat }: Source): SeriesRole {
  const isSummaryColumn =
    table.header.slice(readings.amountIndex).filter(Boolean).length <= SUMMARY_HEADERS.length;
  if (exportFormat === 'balances' || (exportFormat === 'months' && !isSummaryColumn)) return 'account';
  const percentageCount = listCells(readings).filter((cell) => cell.includes('%')).length;
  return percentageCount > readings.rows.length / 2 ? 'metric' : findRoleByName(readings.name);
}

/** A name that occurs in several groups gets its group as a prefix. */
function findName({ name, group, amountIndex }: Readings, { table, allReadings }: Source): string {
  const needsGroup = allReadings.some((other) => other.name === name && other.group !== group);
  const fullName = unescapeFormula(needsGroup ? `${group} ${name}` : name);
  return fullName.normalize('NFC').replace(/\s+/g, ' ').trim() || describeColumn(table, amountIndex);
}

function findKind(readings: Readings, amounts: AmountsByMonth, source: Source): AccountKind {
  const { name, group } = readings;
  const statedKind = accountKindSchema.options.find((kind) => kind === group.toLowerCase());
  if (source.exportFormat === 'balances' && statedKind) return statedKind;
  if (source.exportFormat === 'months' && isExportedTotal(readings, source)) return 'total';
  return guessAccountKind(name, group, Object.values(amounts));
}

/** A single total is named like one, and ends before every other account starts. */
function isExportedTotal(readings: Readings, source: Source): boolean {
  if (findRoleByName(readings.name) !== 'total') return false;
  const lastMonth = String(readings.rows.at(-1)?.month);
  return source.allReadings
    .filter((other) => other !== readings && findRole(other, source) === 'account')
    .every(({ rows }) => rows.every(({ month }) => month > lastMonth));
}
