import { checkSeriesCount } from '@/lib/csv/limits';
import { isBlankCell } from '@/lib/csv/rows/amountCells';
import { isDateCell } from '@/lib/csv/rows/dateCells';
import { isHeader } from '@/lib/csv/rows/labels';
import { toNameKey } from '@/lib/domain/account';

import { findColumnLabels, type ColumnLabels } from './findColumnLabels';
import type { DatedRow } from './findDatedRows';
import type { LongLayout, WideLayout } from './findLayout';
import { createCellError, createSecondTableError, describeColumn, type Table } from './table';

/** The unparsed cells of one series: those at `amountIndex` in `rows`. */
export type Readings = ColumnLabels & { rows: DatedRow[] };

export function collectWideReadings(table: Table, layout: WideLayout, datedRows: DatedRow[]): Readings[] {
  checkSingleDateColumn(table, layout, datedRows);
  return findColumnLabels(table, layout.amountIndexes, datedRows[0]?.index).map((labels) => ({
    ...labels,
    rows: datedRows.filter(({ cells }) => !isBlankCell(cells[labels.amountIndex] ?? '')),
  }));
}

/** The balances after a second column of dates belong to those dates, as in one block for each year. */
function checkSingleDateColumn(table: Table, { textIndexes }: WideLayout, datedRows: DatedRow[]): void {
  const { header, dateIndex, isTransposed } = table;
  const secondIndex = textIndexes.find(
    (index) =>
      index > dateIndex &&
      (isTransposed || header[index] === header[dateIndex]) &&
      datedRows.some(
        ({ cells }) =>
          cells[index] !== cells[dateIndex] && cells[index + 1] && isDateCell(cells[index] ?? ''),
      ),
  );
  if (secondIndex !== undefined) throw createSecondTableError(describeColumn(table, secondIndex));
}

export function collectLongReadings(table: Table, layout: LongLayout, datedRows: DatedRow[]): Readings[] {
  const { accountIndex, amountIndex } = layout;
  const groupIndexes = table.header.flatMap((cell, index) =>
    index !== accountIndex && isHeader(cell, 'group') ? [index] : [],
  );
  const readingsByKey = new Map<string, Readings>();
  for (const row of datedRows) {
    const { cells } = row;
    if (isBlankCell(cells[amountIndex] ?? '')) continue;
    const name = cells[accountIndex];
    if (!name) throw createCellError(table, row.index, accountIndex, 'needs the name of the account.');

    const group = groupIndexes.map((index) => cells[index]).join(' ');
    const key = toNameKey(`${name} / ${group}`);
    const readings = readingsByKey.get(key) ?? { name, group, amountIndex, rows: [] };
    readings.rows.push(row);
    checkSeriesCount(readingsByKey.set(key, readings).size);
  }
  return [...readingsByKey.values()];
}
