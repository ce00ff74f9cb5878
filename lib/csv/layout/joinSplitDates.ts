import { isDateCell, isMonthName } from '@/lib/csv/rows/dateCells';
import { findHeaderIndex } from '@/lib/csv/rows/labels';
import type { Row } from '@/lib/csv/rows/parseRows';

const YEAR = /^(19|20)\d\d$/;
const SAMPLE_SIZE = 10;

/** Moves the year into the month cell if it has a cell of its own. An empty year repeats the one above. */
export function joinSplitDates(rows: Row[]): Row[] {
  const columns = findSplitColumns(rows);
  if (!columns) return rows;

  const { yearIndex, monthIndex } = columns;
  let year = '';
  return rows.map((row) => {
    year = YEAR.exec(row[yearIndex] ?? '')?.[0] ?? year;
    if (year === '') return row;
    const joinedRow = [...row];
    const date = `${row[monthIndex]} ${year}`;
    if (row[yearIndex] === year) joinedRow[yearIndex] = '';
    if (isDateCell(date)) joinedRow[monthIndex] = date;
    return joinedRow;
  });
}

/** Finds the columns by their headers, or else by a year directly before or above a month name. */
function findSplitColumns(rows: Row[]): { yearIndex: number; monthIndex: number } | null {
  for (const [rowIndex, row] of rows.slice(0, SAMPLE_SIZE).entries()) {
    const cells = row.slice(0, SAMPLE_SIZE);
    const yearIndex = findHeaderIndex(cells, 'year');
    const monthIndex = findHeaderIndex(cells, 'month');
    if (yearIndex >= 0 && monthIndex >= 0) return { yearIndex, monthIndex };

    const index = cells.findIndex((cell) => YEAR.test(cell));
    if (index < 0) continue;
    if (isMonthName(cells[index + 1] ?? '')) return { yearIndex: index, monthIndex: index + 1 };
    if (isMonthName(rows[rowIndex + 1]?.[index] ?? '')) return { yearIndex: index, monthIndex: index };
  }
  return null;
}
