import { checkShortYears } from '@/lib/csv/layout/checkShortYears';
import { collectLongReadings, collectWideReadings } from '@/lib/csv/layout/collectReadings';
import { findDatedRows } from '@/lib/csv/layout/findDatedRows';
import { findLayout } from '@/lib/csv/layout/findLayout';
import { findTable } from '@/lib/csv/layout/findTable';
import { describeRow, type Table } from '@/lib/csv/layout/table';
import { parseDateCells, type AmbiguousDate, type DateOrder } from '@/lib/csv/rows/dateCells';
import { getColumn, parseRows } from '@/lib/csv/rows/parseRows';
import { buildSeries } from '@/lib/csv/series/buildSeries';
import { findWarnings } from '@/lib/csv/series/findWarnings';
import { correctKindBySign } from '@/lib/csv/series/guessAccountKind';
import { findMonthlyRows } from '@/lib/csv/series/parseReadings';
import {
  hasSignedAmounts,
  markIncludedSeries,
  markUnnamedTotal,
  removeZeroMonths,
} from '@/lib/csv/series/includedSeries';
import type { BalanceFile } from '@/lib/csv/series/series';
import type { Month } from '@/lib/domain/schema';
import { formatMonth } from '@/lib/format/formatMonth';

import { CsvError } from './CsvError';
import { findExportFormat } from './exportFormat';

type ParseOptions = {
  currentMonth: Month;
  referenceDay: number;
  dateOrder?: DateOrder;
  areAmountsHidden?: boolean;
};

export type ParseResult =
  | ({ ok: true } & BalanceFile)
  /** With `ambiguousDate`, parsing succeeds once `dateOrder` is given. */
  | { ok: false; error: string; ambiguousDate?: AmbiguousDate };

/** Reads the balance history in `text`, in any supported layout. An error is a message for the user. */
export function parseBalanceCsv(text: string, options: ParseOptions): ParseResult {
  try {
    return parseTable(findTable(parseRows(text)), options);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { ok: false, error: options.areAmountsHidden ? error.maskedMessage : error.message };
  }
}

function parseTable(table: Table, { currentMonth, referenceDay, dateOrder }: ParseOptions): ParseResult {
  const exportFormat = findExportFormat(table.header);
  const layout = findLayout(table, exportFormat);
  const isLong = layout.kind === 'long';

  const dateCells = getColumn(table.rows.slice(table.headerIndex + 1), table.dateIndex);
  const { daysByCell, ambiguousDate } = parseDateCells(dateCells, dateOrder);
  if (ambiguousDate) {
    const error = `The date “${ambiguousDate.text}” could have the day or the month first.`;
    return { ok: false, error, ambiguousDate };
  }
  checkShortYears(table, daysByCell, currentMonth);

  const { datedRows, skippedIndexes } = findDatedRows(table, daysByCell, isLong);
  const fileReadings = isLong
    ? collectLongReadings(table, layout, datedRows)
    : collectWideReadings(table, layout, datedRows);
  const allReadings = fileReadings.map((readings) => ({
    ...readings,
    rows: findMonthlyRows(readings.rows, referenceDay).filter(({ month }) => month <= currentMonth),
  }));

  const { series: parsedSeries, netIncome } = buildSeries({ table, exportFormat, allReadings });
  const { series, zeroMonths } = exportFormat
    ? { series: parsedSeries, zeroMonths: [] }
    : removeZeroMonths(markIncludedSeries(markUnnamedTotal(parsedSeries)));
  if (series.length === 0) throw new CsvError('Every month in this file is empty, zero or in the future.');

  const futureMonths = datedRows.map(({ month }) => month).filter((month) => month > currentMonth);
  const textHeaders = isLong ? [] : layout.textIndexes.flatMap((index) => table.header[index] || []);
  const omissions = [
    { reason: 'Months in the future', items: [...new Set(futureMonths)].sort().map(formatMonth) },
    { reason: 'Months with only zeros', items: zeroMonths.map(formatMonth) },
    { reason: 'Amounts without a date', items: skippedIndexes.map((index) => describeRow(table, index)) },
    { reason: 'Text instead of amounts', items: textHeaders },
  ].filter(({ items }) => items.length > 0);
  const isSigned = exportFormat === 'months' || hasSignedAmounts(series);
  return {
    ok: true,
    series: isSigned ? series.map(correctKindBySign) : series,
    netIncome,
    exportFormat,
    omissions,
    warnings: findWarnings(table, fileReadings),
  };
}
