import { MIN_MONTH } from '@/constants/limits';
import { isNumericCell, isTextCell } from '@/lib/csv/rows/amountCells';
import { isMonthName } from '@/lib/csv/rows/dateCells';
import { toLabel } from '@/lib/csv/rows/labels';
import type { Row } from '@/lib/csv/rows/parseRows';
import { findRoleByName } from '@/lib/csv/series/seriesRoles';
import { getYear, type CalendarDay } from '@/lib/domain/month';

import { createCellError, createDateError, createSecondTableError, describeRow, type Table } from './table';

const SUMMARY_LABEL = /^(fy ?)?\d{4}$|^q[1-4]\b|\b(sum|average|avg|growth|ytd|goal|target)\b/;

export type DatedRow = CalendarDay & { index: number; cells: Row };

/**
 * Returns the rows below the header that have a date, and the indexes of the summary and footer rows that have
 * amounts without one. Any other row with amounts is an error, so that a mistyped date never drops a month.
 * With `inheritsDate`, an empty date repeats the one above.
 */
export function findDatedRows(
  table: Table,
  daysByCell: Map<string, CalendarDay>,
  inheritsDate: boolean,
): { datedRows: DatedRow[]; skippedIndexes: number[] } {
  const { rows, headerIndex, dateIndex } = table;
  const dateFlags = rows.map((row, index) => index > headerIndex && daysByCell.has(row[dateIndex] ?? ''));
  const [firstIndex, lastIndex] = [dateFlags.indexOf(true), dateFlags.lastIndexOf(true)];
  const datedRows: DatedRow[] = [];
  const skippedIndexes: number[] = [];

  rows.forEach((cells, index) => {
    if (index <= headerIndex) return;
    const dateCell = cells[dateIndex] ?? '';
    const date = daysByCell.get(dateCell);
    if (date) {
      datedRows.push({ month: date.month, day: date.day, index, cells });
      return;
    }

    const isBetweenDates = firstIndex < index && index < lastIndex;
    if ((isBetweenDates && isRepeatedHeader(table, cells, index)) || !cells.some(isNumericCell)) return;

    const previousRow = datedRows.at(-1);
    // A transposed table can have columns such as a credit limit before its first month.
    const isOutsideTable = index > lastIndex || (table.isTransposed && index < firstIndex);
    if (isSummaryLabel(dateCell || (cells.find(isTextCell) ?? ''))) skippedIndexes.push(index);
    else if (inheritsDate && dateCell === '' && previousRow) datedRows.push({ ...previousRow, index, cells });
    else if (isOutsideTable && !resemblesDate(dateCell)) skippedIndexes.push(index);
    else throw createDateError(table, index);
  });

  for (const row of datedRows) checkDatedRow(table, row);
  return { datedRows, skippedIndexes };
}

function isSummaryLabel(cell: string): boolean {
  return cell !== '' && (SUMMARY_LABEL.test(toLabel(cell)) || findRoleByName(cell) !== 'account');
}

/** Returns true for a mistyped date, a formula error, or a month name without its year. */
function resemblesDate(cell: string): boolean {
  return /\d|^#./.test(cell) || isMonthName(cell);
}

/** Throws for a header with other names, because the balances below it belong to other accounts. */
function isRepeatedHeader(table: Table, cells: Row, rowIndex: number): boolean {
  const { header, dateIndex } = table;
  if (cells.every((cell, index) => index === dateIndex || cell === '' || cell === header[index])) return true;
  const names = cells.filter(isTextCell);
  if (names.length > 1 && names.some((name) => header.includes(name)) && !cells.some(isNumericCell)) {
    throw createSecondTableError(describeRow(table, rowIndex));
  }
  return false;
}

function checkDatedRow(table: Table, { month, index, cells }: DatedRow): void {
  if (month < MIN_MONTH) {
    const predicate = `is before ${getYear(MIN_MONTH)}, the earliest year Tallymoon holds.`;
    throw createCellError(table, index, table.dateIndex, predicate);
  }
  if (cells.length <= table.header.length) return;
  const extraIndex = cells.findIndex(
    (cell, columnIndex) => columnIndex >= table.header.length && cell !== '',
  );
  if (extraIndex >= 0) {
    const predicate = 'has no heading above it. If an amount in this row has a comma, put it in quotes.';
    throw createCellError(table, index, extraIndex, predicate);
  }
}
