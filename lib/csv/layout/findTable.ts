import { greatest, range } from 'd3-array';

import { CsvError } from '@/lib/csv/CsvError';
import { isNumericCell, isTextCell } from '@/lib/csv/rows/amountCells';
import { isDateCell } from '@/lib/csv/rows/dateCells';
import { findHeaderIndex, isHeader } from '@/lib/csv/rows/labels';
import { countColumns, getColumn, type Row } from '@/lib/csv/rows/parseRows';
import { findRoleByName } from '@/lib/csv/series/seriesRoles';

import { joinSplitDates } from './joinSplitDates';
import { createDateError, type Table } from './table';

/** The first date must be within this many rows and columns. */
const SEARCH_LIMIT = 250;
const SAMPLE_SIZE = 12;
const MAX_DATES_IN_DATA_ROW = 2;

/** Finds the dates and the header. A file with one column for each month is transposed. */
export function findTable(rows: Row[]): Table {
  const table = findOrientedTable(rows, false) ?? findOrientedTable(transposeRows(rows), true);
  if (!table) throw createMissingTableError(rows.slice(0, SEARCH_LIMIT));
  return table;
}

function transposeRows(rows: Row[]): Row[] {
  return range(countColumns(rows)).map((columnIndex) => getColumn(rows, columnIndex));
}

function findOrientedTable(sourceRows: Row[], isTransposed: boolean): Table | null {
  const rows = joinSplitDates(sourceRows);
  const searchedRows = rows.slice(0, SEARCH_LIMIT);
  // Above a header such as "Date", a row with a date and an amount belongs to a summary.
  const startIndex = searchedRows.slice(0, SAMPLE_SIZE).findIndex(isDateHeaderRow);

  for (const [rowIndex, row] of searchedRows.entries()) {
    if (rowIndex < startIndex) continue;
    if (countDates(row) > MAX_DATES_IN_DATA_ROW) return null;
    const dateIndexes = range(Math.min(row.length, SEARCH_LIMIT)).filter((index) =>
      isDateCell(row[index] ?? ''),
    );
    const laterRows = searchedRows.slice(rowIndex);
    const fullestIndex = greatest(dateIndexes, (index) => countDates(getColumn(laterRows, index)));
    if (fullestIndex === undefined) continue;
    if (!row.some((cell, index) => !dateIndexes.includes(index) && isNumericCell(cell))) continue;

    // A transposed file can have its titles, sections and totals in a column before the accounts.
    const isName = (cell: string, index: number): boolean =>
      isTextCell(cell) && (!isTransposed || (!!row[index] && findRoleByName(cell) === 'account'));
    const header = findHeader(rows.slice(0, rowIndex), fullestIndex, isName);
    if (!header) return null;
    const dateIndex = dateIndexes.find((index) => isHeader(header[index] ?? '', 'date')) ?? fullestIndex;
    return { rows, header, headerIndex: rows.indexOf(header), dateIndex, isTransposed };
  }
  return null;
}

/**
 * Of the rows above the first balance, the header has the most distinct names; titles, groups and units have
 * fewer. Returns undefined if there is none, or if its names are dates and the table must be transposed.
 */
function findHeader(
  rows: Row[],
  dateIndex: number,
  isName: (cell: string, index: number) => boolean,
): Row | undefined {
  const candidates = rows.filter((row) => row.some(isTextCell) && !isDateCell(row[dateIndex] ?? ''));
  const header = greatest(candidates.reverse(), (row) => {
    const cornerCell = row[dateIndex] ?? '';
    const tieBreaker = isHeader(cornerCell, 'date') || isHeader(cornerCell, 'account') ? 0.5 : 0;
    return (
      new Set(row.filter((cell, index) => index !== dateIndex && index < SEARCH_LIMIT && isName(cell, index)))
        .size + tieBreaker
    );
  });
  return header && countDates(header) < sampleCells(header).length / 2 ? header : undefined;
}

function isDateHeaderRow(row: Row): boolean {
  return findHeaderIndex(sampleCells(row), 'date') >= 0 && countDates(row) === 0;
}

function countDates(cells: string[]): number {
  return sampleCells(cells).filter(isDateCell).length;
}

function sampleCells(row: Row): string[] {
  return row.filter((cell) => cell !== '').slice(0, SAMPLE_SIZE);
}

/** Names the first cell below a date header, if that cell is the cause. */
function createMissingTableError(rows: Row[]): CsvError {
  const headerIndex = rows.findIndex(isDateHeaderRow);
  const dateIndex = findHeaderIndex(rows[headerIndex] ?? [], 'date');
  const rowIndex = rows.findIndex((row, index) => index > headerIndex && row[dateIndex]);
  const cell = rows[rowIndex]?.[dateIndex];
  if (cell && !isDateCell(cell)) return createDateError({ rows, dateIndex, isTransposed: false }, rowIndex);
  return new CsvError(
    'No balances were found. The file needs account names, amounts, and dates with a year, like 2026-01-31 or Jan 2026.',
  );
}
