import type { DatedRow } from '@/lib/csv/layout/findDatedRows';
import { createCellError, type Table } from '@/lib/csv/layout/table';
import { isBlankCell, parseAmountCell, type NumberFormat } from '@/lib/csv/rows/amountCells';
import { resolveReferenceDay } from '@/lib/domain/month';
import type { Month } from '@/lib/domain/schema';

import type { AmountsByMonth } from './series';

/** Returns the row nearest `referenceDay` in each month, oldest first. The later day, then row, wins a tie. */
export function findMonthlyRows(rows: DatedRow[], referenceDay: number): DatedRow[] {
  const rowsByMonth = new Map<Month, DatedRow>();
  for (const row of rows) {
    const nearestRow = rowsByMonth.get(row.month);
    if (!nearestRow || isNearer(row, nearestRow, referenceDay)) rowsByMonth.set(row.month, row);
  }
  return [...rowsByMonth.values()].sort((first, second) => (first.month < second.month ? -1 : 1));
}

function isNearer(row: DatedRow, otherRow: DatedRow, referenceDay: number): boolean {
  const targetDay = resolveReferenceDay(row.month, referenceDay);
  const difference = Math.abs(row.day - targetDay) - Math.abs(otherRow.day - targetDay);
  return difference === 0 ? row.day >= otherRow.day : difference < 0;
}

type ColumnOptions = {
  numberFormat: NumberFormat;
  /** Skips invalid cells and accepts percentages, for formula columns, which often start with `#DIV/0!`. */
  isLenient?: boolean;
};

/** Parses the cells of `rows` at `columnIndex`. A `columnIndex` of -1 gives no amounts. */
export function parseColumn(
  table: Table,
  rows: DatedRow[],
  columnIndex: number,
  { numberFormat, isLenient = false }: ColumnOptions,
): AmountsByMonth {
  const amounts: AmountsByMonth = {};
  if (columnIndex < 0) return amounts;
  for (const { cells, month, index } of rows) {
    const cell = cells[columnIndex] ?? '';
    if (isBlankCell(cell)) continue;
    const amount = parseAmountCell(isLenient ? cell.replace('%', '') : cell, numberFormat);
    if (amount.ok) amounts[month] = amount.value;
    else if (!isLenient)
      throw createCellError(table, index, columnIndex, `is not an amount. ${amount.error}`);
  }
  return amounts;
}
