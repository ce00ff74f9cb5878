import { greatest, max } from 'd3-array';
import Papa from 'papaparse';

import { CsvError } from '@/lib/csv/CsvError';

/** The comma is last, so it loses a tie: with decimal commas it also splits every row of a semicolon file. */
const DELIMITERS = ['\t', ';', ','];
const SAMPLE_LENGTH = 5000;
const MAX_ROW_COUNT = 100_000;
const MAX_CELL_COUNT = 600_000;
/** Longer than any name, date or amount. Truncating bounds the time that a pattern spends on one cell. */
const MAX_CELL_LENGTH = 300;

export type Row = string[];

/** Splits `text` into trimmed cells. Empty rows are kept, so that an index matches the spreadsheet's row. */
export function parseRows(text: string): Row[] {
  // papaparse accepts one kind of line end in a file, and an opening quote only directly after a delimiter.
  const normalizedText = text.replace(/\r\n?/g, '\n').replace(/("[^"]*")|([,;\t]) +(?=")/g, '$1$2');
  const { data, errors } = Papa.parse<Row>(normalizedText, {
    delimiter: findDelimiter(normalizedText.slice(0, SAMPLE_LENGTH)),
    newline: '\n',
    preview: MAX_ROW_COUNT + 1,
  });
  if (data.length > MAX_ROW_COUNT || data.length * countColumns(data) > MAX_CELL_COUNT) {
    throw new CsvError('This file has too many rows or columns. Keep one reading a month and try again.');
  }
  const [error] = errors;
  if (error) throw new CsvError(`Row ${(error.row ?? 0) + 1} has a quotation mark without its partner.`);
  return data.map((row) => row.map((cell) => cell.trim().slice(0, MAX_CELL_LENGTH)));
}

export function countColumns(rows: Row[]): number {
  return max(rows, (row) => row.length) ?? 0;
}

export function getColumn(rows: Row[], columnIndex: number): string[] {
  return rows.map((row) => row[columnIndex] ?? '');
}

/** Returns the delimiter that splits the most rows. papaparse's own guess fails below title rows. */
function findDelimiter(sample: string): string | undefined {
  return greatest(
    DELIMITERS,
    (delimiter) => Papa.parse<Row>(sample, { delimiter }).data.filter((row) => row.length > 1).length,
  );
}
