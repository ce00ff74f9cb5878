import { greatest, range } from 'd3-array';

import { CsvError } from '@/lib/csv/CsvError';
import type { ExportFormat } from '@/lib/csv/exportFormat';
import { checkSeriesCount } from '@/lib/csv/limits';
import { isBlankCell, isNumericCell } from '@/lib/csv/rows/amountCells';
import { findHeaderIndex, isHeader } from '@/lib/csv/rows/labels';
import { getColumn, type Row } from '@/lib/csv/rows/parseRows';
import { findRoleByName } from '@/lib/csv/series/seriesRoles';

import type { Table } from './table';

const SAMPLED_CELL_COUNT = 24;
/** Low, so that a column with several bad cells is reported as such instead of being left out as text. */
const MIN_NUMERIC_SHARE = 1 / 3;
/** A formula error such as `#REF!`, or an approximation such as `~12k`. */
const BAD_AMOUNT = /^#[a-z]+[!?/]|^\W{0,2}\d+([.,]\d+)? ?[km*?]?$/i;

/** One column for each account. */
export type WideLayout = { kind: 'wide'; amountIndexes: number[]; textIndexes: number[] };
/** One row for each date and account. */
export type LongLayout = { kind: 'long'; accountIndex: number; amountIndex: number };

export function findLayout(table: Table, exportFormat: ExportFormat | null): WideLayout | LongLayout {
  const { rows, header, headerIndex, dateIndex, isTransposed } = table;
  checkSeriesCount(header.filter((cell) => cell !== '').length);
  const dataRows = rows.slice(headerIndex + 1).filter((row) => /\d/.test(row[dateIndex] ?? ''));
  const wideLayout = classifyColumns(table, dataRows);
  if (isTransposed || exportFormat === 'months') return wideLayout;

  const { amountIndexes, textIndexes } = wideLayout;
  if (isTransactionList(table, textIndexes)) {
    throw new CsvError('This file lists transactions. Tallymoon needs each account’s balance on a date.');
  }

  const namedIndex = [findHeaderIndex(header, 'balance'), findHeaderIndex(header, 'amount')].find(
    (index) => index >= 0,
  );
  const amountIndex = namedIndex ?? (amountIndexes.length === 1 ? amountIndexes[0] : undefined);
  const accountIndex = findHeaderIndex(header, 'account');
  // Without a balance header, numbers below "Account" are one account's balances and not account numbers.
  if (textIndexes.includes(accountIndex) || (accountIndex >= 0 && namedIndex !== undefined)) {
    if (amountIndex === undefined) throw new CsvError('Name the column that holds the balances “Balance”.');
    return { kind: 'long', accountIndex, amountIndex };
  }

  if (amountIndex === undefined || findRoleByName(header[amountIndex] ?? '') === 'total') return wideLayout;
  const repeatedIndex = findRepeatedNameIndex(table, dataRows, textIndexes);
  return repeatedIndex === undefined
    ? wideLayout
    : { kind: 'long', accountIndex: repeatedIndex, amountIndex };
}

function isTransactionList({ header, dateIndex }: Table, textIndexes: number[]): boolean {
  const isStatement = (['description', 'amount', 'balance'] as const).every(
    (kind) => findHeaderIndex(header, kind) >= 0,
  );
  return (
    isStatement || [dateIndex, ...textIndexes].some((index) => isHeader(header[index] ?? '', 'transaction'))
  );
}

function classifyColumns({ header, dateIndex, isTransposed }: Table, dataRows: Row[]): WideLayout {
  const layout: WideLayout = { kind: 'wide', amountIndexes: [], textIndexes: [] };
  for (const index of range(isTransposed ? dateIndex : 0, header.length)) {
    if (index === dateIndex) continue;
    const cells = getColumn(dataRows, index).filter((cell) => !isBlankCell(cell));
    const sample = cells.slice(0, SAMPLED_CELL_COUNT);
    if (sample.length === 0) continue;
    const minShare = isHeader(header[index] ?? '', 'note') ? 1 : MIN_NUMERIC_SHARE;
    const numericCount = sample.filter((cell) => BAD_AMOUNT.test(cell) || isNumericCell(cell)).length;
    const isNumeric = numericCount >= sample.length * minShare;
    (isNumeric ? layout.amountIndexes : layout.textIndexes).push(index);
  }
  return layout;
}

/** Finds an account column below an unknown header: it has a name in every row, and names or dates repeat. */
function findRepeatedNameIndex(
  { dateIndex }: Table,
  dataRows: Row[],
  textIndexes: number[],
): number | undefined {
  const countValues = (index: number): number => new Set(getColumn(dataRows, index)).size;
  const candidates = textIndexes.filter(
    (index) =>
      dataRows.every((row) => row[index]) &&
      countValues(index) > 1 &&
      Math.min(countValues(index), countValues(dateIndex)) < dataRows.length,
  );
  return greatest(candidates, countValues);
}
