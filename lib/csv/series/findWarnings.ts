import { group } from 'd3-array';

import type { Readings } from '@/lib/csv/layout/collectReadings';
import { describeRow, type Table } from '@/lib/csv/layout/table';
import { findHeaderIndex } from '@/lib/csv/rows/labels';
import { toNameKey } from '@/lib/domain/account';
import { isCurrencyLabel } from '@/lib/format/currencies';
import { formatList } from '@/lib/format/formatList';
import { formatMonth } from '@/lib/format/formatMonth';

/** Returns a sentence for each reason why the amounts may not mean what the user expects. */
export function findWarnings(table: Table, allReadings: Readings[]): string[] {
  return [
    describeCurrencies(listCellUnits(table, allReadings)) ?? describeCurrencies(listNameUnits(allReadings)),
    describeRepeatedDate(table, allReadings),
    describeSimilarNames(allReadings),
  ].filter((warning) => warning !== null);
}

function listCellUnits(table: Table, allReadings: Readings[]): string[] {
  const currencyIndex = findHeaderIndex(table.header, 'currency');
  return allReadings.map(({ rows, amountIndex }) => {
    const cells = rows[0]?.cells ?? [];
    return cells[currencyIndex] ?? cells[amountIndex]?.replace(/[-−+()\d.,'’\s]/g, '') ?? '';
  });
}

/** Returns the signs and upper-case words of the names. In lower case, `Bob` and `all` are not currency codes. */
function listNameUnits(allReadings: Readings[]): string[] {
  const words = allReadings.flatMap(({ name }) => name.split(/[-\s()[\]_,]+/));
  return words.filter((word) => word === word.toUpperCase());
}

function describeCurrencies(units: string[]): string | null {
  const currencies = [...new Set(units.filter(isCurrencyLabel))];
  if (currencies.length < 2) return null;
  return `This file has amounts in ${formatList(currencies)}. Tallymoon does not convert them.`;
}

function describeSimilarNames(allReadings: Readings[]): string | null {
  const names = new Set(allReadings.map(({ name }) => name));
  const spellings = group(names, (name) => toNameKey(name.normalize('NFKC').replace(/[-_.,\s]/g, '')));
  const similarNames = [...spellings.values()].find((items) => items.length > 1)?.map((name) => `“${name}”`);
  if (!similarNames) return null;
  return `${formatList(similarNames)} count as separate accounts. If they are one, give them the same name in the file.`;
}

function describeRepeatedDate(table: Table, allReadings: Readings[]): string | null {
  for (const { name, rows, amountIndex } of allReadings) {
    const cellsByDate = new Map<string, string | undefined>();
    for (const { month, day, cells, index } of rows) {
      const date = `${month}-${day}`;
      const cell = cells[amountIndex];
      if ((cellsByDate.get(date) ?? cell) !== cell) {
        return `${describeRow(table, index)} gives ${name} a second amount for the same date in ${formatMonth(month)}. Only the last one counts.`;
      }
      cellsByDate.set(date, cell);
    }
  }
  return null;
}
