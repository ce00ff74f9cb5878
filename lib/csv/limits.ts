import { APPROXIMATE_BALANCE_LIMIT, MAX_ACCOUNT_COUNT } from '@/constants/limits';

import { CsvError } from './CsvError';

/** Leaves room for a change column and a percentage column beside each account. */
const MAX_SERIES_COUNT = 3 * MAX_ACCOUNT_COUNT;
/** More than fit in the stored state. The exact size is checked when the import is saved. */
const MAX_BALANCE_COUNT = 30_000;

export function checkSeriesCount(seriesCount: number, maxCount: number = MAX_SERIES_COUNT): void {
  if (seriesCount <= maxCount) return;
  throw new CsvError(`This file has more than ${MAX_ACCOUNT_COUNT} accounts, the most Tallymoon holds.`);
}

export function checkBalanceCount(balanceCount: number): void {
  if (balanceCount <= MAX_BALANCE_COUNT) return;
  throw new CsvError(
    `Tallymoon holds ${APPROXIMATE_BALANCE_LIMIT}. Remove some months or accounts from the file.`,
  );
}
