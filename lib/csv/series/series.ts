import { sum } from 'd3-array';

import type { ExportFormat } from '@/lib/csv/exportFormat';
import type { AccountKind, Cents, Month } from '@/lib/domain/schema';

export type AmountsByMonth = Record<Month, Cents>;

/** A `total` is the net worth, a `subtotal` sums some accounts, and a `metric` is any other figure. */
export type SeriesRole = 'account' | 'total' | 'subtotal' | 'metric';

export type Series = {
  /** Unique in its file, and a valid account name. */
  name: string;
  role: SeriesRole;
  isIncluded: boolean;
  /** As stated in the file, or else guessed. */
  kind: AccountKind;
  /** Signed as in the file, oldest first, and never empty. */
  amounts: AmountsByMonth;
  paidIn: AmountsByMonth;
};

/** Months, rows or columns that were left out, in the user's words. */
export type Omission = { reason: string; items: string[] };

export type BalanceFile = {
  series: Series[];
  netIncome: AmountsByMonth;
  /** Null unless Tallymoon exported the file. */
  exportFormat: ExportFormat | null;
  omissions: Omission[];
  /** Sentences for the user about values that may be wrong. */
  warnings: string[];
};

/** Returns the months in which any of `series` has an amount, oldest first. */
export function listMonths(series: Pick<Series, 'amounts'>[]): Month[] {
  return [...new Set(series.flatMap(({ amounts }) => Object.keys(amounts)))].sort();
}

export function getMonthRange({ amounts }: Series): { firstMonth: Month; lastMonth: Month } {
  const months = Object.keys(amounts);
  return { firstMonth: String(months[0]), lastMonth: String(months.at(-1)) };
}

export function sumAmounts({ amounts }: Series): Cents {
  return sum(Object.values(amounts));
}

export function filterAmounts(amounts: AmountsByMonth, isKept: (month: Month) => boolean): AmountsByMonth {
  return Object.fromEntries(Object.entries(amounts).filter(([month]) => isKept(month)));
}

export function hasAmounts({ amounts }: Pick<Series, 'amounts'>): boolean {
  return Object.keys(amounts).length > 0;
}
