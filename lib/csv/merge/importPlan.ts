import { listMonths, sumAmounts, type BalanceFile, type Series } from '@/lib/csv/series/series';
import { isLiability, toSignedAmount } from '@/lib/domain/account';
import { negateAmount } from '@/lib/domain/cents';
import type { Account, AccountKind, Cents, Month } from '@/lib/domain/schema';

/** How one series enters the ledger. */
export type SeriesChoice = {
  series: Series;
  isIncluded: boolean;
  /** The existing account that receives the balances; null creates one. */
  accountId: string | null;
  kind: AccountKind;
  /** True if the file writes what is owed as a negative amount. */
  isNegated: boolean;
  /** True if the account was opened where its amounts start, so that its first balance counts as saving. */
  isOpened: boolean;
  /** True if the account was closed where its amounts stop; otherwise its last balance is carried. */
  isClosed: boolean;
  monthlyPaidIn: Cents | null;
  /** What the sale of an investment or property brought; null means its last value. */
  proceeds: Cents | null;
};

export type ImportPlan = {
  file: BalanceFile;
  choices: SeriesChoice[];
  /** True if stored totals stay where the file overlaps or contradicts them. */
  keepsTotal: boolean;
  /** The names of the accounts that the total before them did not include; null until the user answers. */
  outsideTotalNames: string[] | null;
};

export function createChoice(file: BalanceFile, series: Series, account: Account | undefined): SeriesChoice {
  return {
    series,
    isIncluded: series.isIncluded,
    accountId: account?.id ?? null,
    ...chooseKind(file, series, account?.kind ?? series.kind),
    isOpened: false,
    isClosed: false,
    monthlyPaidIn: null,
    proceeds: null,
  };
}

export function listIncludedChoices(choices: SeriesChoice[]): SeriesChoice[] {
  return choices.filter(({ isIncluded }) => isIncluded);
}

/** Returns the included choices that are not a total. */
export function listAccountChoices(choices: SeriesChoice[]): SeriesChoice[] {
  return choices.filter(({ isIncluded, kind }) => isIncluded && kind !== 'total');
}

export function listChoiceMonths(choices: SeriesChoice[]): Month[] {
  return listMonths(choices.map(({ series }) => series));
}

export function toStoredAmount({ isNegated }: SeriesChoice, fileAmount: Cents): Cents {
  return isNegated ? negateAmount(fileAmount) : fileAmount;
}

/** Returns what the series adds to net worth in `month`, or 0 if it has no amount there. */
export function getSignedAmount(choice: SeriesChoice, month: Month): Cents {
  return toSignedAmount(choice.kind, toStoredAmount(choice, choice.series.amounts[month] ?? 0));
}

/** Returns `kind` with the sign under which a liability is mostly owed. The balance export is never negated. */
export function chooseKind(
  file: BalanceFile,
  series: Series,
  kind: AccountKind,
): Pick<SeriesChoice, 'kind' | 'isNegated'> {
  const isNegated = isLiability(kind) && file.exportFormat !== 'balances' && sumAmounts(series) <= 0;
  return { kind, isNegated };
}

/** Returns true for an investment whose every deposit would count as a price gain. */
export function lacksPaidIn({ isIncluded, kind, series }: SeriesChoice): boolean {
  const hasChanges = Object.keys(series.amounts).length > 1;
  return isIncluded && kind === 'investment' && hasChanges && Object.keys(series.paidIn).length === 0;
}
