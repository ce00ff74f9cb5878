import { isTextCell } from '@/lib/csv/rows/amountCells';
import { isHeader, toLabel } from '@/lib/csv/rows/labels';
import { getColumn, type Row } from '@/lib/csv/rows/parseRows';
import { SIDE_LABEL } from '@/lib/csv/series/includedSeries';

import type { Table } from './table';

const SECTION_LABEL =
  /\b(assets|liabilities|debts|loans|cards|investments|retirement|accounts|owe|own|have)$/;
const SECTION_END_LABEL = /^(sub)?total\b/;

export type ColumnLabels = {
  amountIndex: number;
  name: string;
  /** The section, type or bank that the file gives the series, such as `Liabilities`. */
  group: string;
};

/** Returns the labels of each column in `amountIndexes`. A group is written once and applies until the next. */
export function findColumnLabels(
  table: Table,
  amountIndexes: number[],
  firstDataIndex?: number,
): ColumnLabels[] {
  const { header, dateIndex, isTransposed } = table;
  const groupRows = findGroupRows(table, firstDataIndex);
  const allLabels: ColumnLabels[] = [];
  let group = '';
  header.forEach((headerCell, index) => {
    const groupCell = getColumn(groupRows, index).filter(isTextCell).join(' ');
    const name = headerCell || groupCell;
    const label = toLabel(name);
    const hasAmounts = amountIndexes.includes(index);
    group = groupCell || group;
    if (hasAmounts) allLabels.push({ amountIndex: index, name, group });

    // What precedes the dates is a title, such as "Assets and liabilities".
    if (index === dateIndex || SECTION_END_LABEL.test(label)) group = '';
    else if (hasAmounts ? isTransposed && SIDE_LABEL.test(label) : SECTION_LABEL.test(label)) group = name;
  });
  return allLabels;
}

/** Returns the row above the header unless it is a title or, if transposed, the other label columns. */
function findGroupRows(
  { rows, header, headerIndex, dateIndex, isTransposed }: Table,
  firstDataIndex?: number,
): Row[] {
  if (isTransposed) {
    return rows
      .slice(0, firstDataIndex)
      .filter((row) => row !== header && !isHeader(row[dateIndex] ?? '', 'note'));
  }
  const rowAbove = rows[headerIndex - 1] ?? [];
  return rowAbove.filter((cell, index) => index !== dateIndex && isTextCell(cell)).length > 1
    ? [rowAbove]
    : [];
}
