import { CsvError } from '@/lib/csv/CsvError';
import type { Row } from '@/lib/csv/rows/parseRows';

const LETTER_COUNT = 26;
const MAX_QUOTE_LENGTH = 30;

/** A file's cells with the dates running down one column. */
export type Table = {
  rows: Row[];
  header: Row;
  headerIndex: number;
  dateIndex: number;
  /** True if the file has one column for each month, so that `rows` are its columns. */
  isTransposed: boolean;
};

/** Returns the name that a spreadsheet shows for a row of `table`: `Row 3`, or `Column C` if transposed. */
export function describeRow({ isTransposed }: Pick<Table, 'isTransposed'>, rowIndex: number): string {
  return isTransposed ? `Column ${toColumnLetters(rowIndex)}` : `Row ${rowIndex + 1}`;
}

export function describeColumn({ isTransposed }: Table, columnIndex: number): string {
  return describeRow({ isTransposed: !isTransposed }, columnIndex);
}

/** Creates an error such as `Row 3, column B: “1.2.3” is not an amount.`, with the position in the file. */
export function createCellError(
  { rows, isTransposed }: Pick<Table, 'rows' | 'isTransposed'>,
  rowIndex: number,
  columnIndex: number,
  predicate: string,
): CsvError {
  const [fileRowIndex, fileColumnIndex] = isTransposed ? [columnIndex, rowIndex] : [rowIndex, columnIndex];
  const position = `Row ${fileRowIndex + 1}, column ${toColumnLetters(fileColumnIndex)}`;
  const cell = rows[rowIndex]?.[columnIndex] ?? '';
  if (cell === '') return new CsvError(`${position}: an empty cell ${predicate}`);
  const quote = cell.length > MAX_QUOTE_LENGTH ? `${cell.slice(0, MAX_QUOTE_LENGTH)}…` : cell;
  return new CsvError(`${position}: “${quote}” ${predicate}`, `${position}: this cell ${predicate}`);
}

export function createDateError(
  table: Pick<Table, 'rows' | 'isTransposed' | 'dateIndex'>,
  rowIndex: number,
): CsvError {
  const predicate = 'is not a date. Write it with its year, like 2026-01-31 or Jan 2026.';
  return createCellError(table, rowIndex, table.dateIndex, predicate);
}

export function createSecondTableError(position: string): CsvError {
  return new CsvError(`${position} starts a second table. Save each table as a file of its own.`);
}

function toColumnLetters(columnIndex: number): string {
  const prefix =
    columnIndex < LETTER_COUNT ? '' : toColumnLetters(Math.floor(columnIndex / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % LETTER_COUNT));
}
