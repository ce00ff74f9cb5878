import { pairs, sum } from 'd3-array';

import { isMonthName, parseDateCells } from '@/lib/csv/rows/dateCells';
import { findHeaderIndex } from '@/lib/csv/rows/labels';
import { getColumn, type Row } from '@/lib/csv/rows/parseRows';
import { getMonthNumber, MONTHS_PER_YEAR } from '@/lib/domain/month';

const YEAR = /^(19|20)\d\d$/;
const LEAP_YEAR = 2000;
const HALF_YEAR = MONTHS_PER_YEAR / 2;
const SAMPLE_SIZE = 10;

/**
 * Moves the year into the month cell if it has a cell of its own. An empty year continues the one above, and
 * rolls over where the months pass the end of a year.
 */
export function joinSplitDates(rows: Row[]): Row[] {
  const columns = findSplitColumns(rows);
  if (!columns) return rows;

  const { yearIndex, monthIndex } = columns;
  const years = getColumn(rows, yearIndex).map((cell) => (YEAR.test(cell) ? Number(cell) : null));
  const monthNumbers = parseMonthNumbers(getColumn(rows, monthIndex));
  const direction = findDirection(
    years.filter((year) => year !== null),
    monthNumbers.filter((monthNumber) => monthNumber !== null),
  );

  let year: number | null = null;
  let previousMonthNumber: number | null = null;
  return rows.map((row, index) => {
    const [writtenYear, monthNumber] = [years[index], monthNumbers[index]];
    const joinedRow = [...row];
    if (writtenYear) {
      year = writtenYear;
      previousMonthNumber = null;
      joinedRow[yearIndex] = '';
    }
    if (!year || !monthNumber) return joinedRow;

    const step = monthNumber - (previousMonthNumber ?? monthNumber);
    const passesYearEnd = step * direction <= -HALF_YEAR;
    if (passesYearEnd) year += direction;
    previousMonthNumber = monthNumber;
    joinedRow[monthIndex] = `${row[monthIndex]} ${year}`;
    return joinedRow;
  });
}

/** Returns 1 to 12 for each cell that is a date once it has a year, and null for the others. */
function parseMonthNumbers(cells: string[]): (number | null)[] {
  const dates = cells.map((cell) => `${cell} ${LEAP_YEAR}`);
  const { daysByCell } = parseDateCells(dates);
  return dates.map((date) => {
    const day = daysByCell.get(date);
    return day ? getMonthNumber(day.month) : null;
  });
}

/** Returns 1 if the oldest date is first, or -1 if the newest is. With one year, most steps between months decide. */
function findDirection(years: number[], monthNumbers: number[]): 1 | -1 {
  const yearSteps = pairs(years, (year, nextYear) => Math.sign(nextYear - year));
  const monthSteps = pairs(monthNumbers, (monthNumber, nextMonthNumber) => {
    const step = nextMonthNumber - monthNumber;
    return Math.sign(Math.abs(step) > HALF_YEAR ? -step : step);
  });
  return sum(new Set(years).size > 1 ? yearSteps : monthSteps) < 0 ? -1 : 1;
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
