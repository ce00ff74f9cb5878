import { index } from 'd3-array';

import type { AmountsByMonth } from '@/lib/csv/series/series';
import { hasMarketValue } from '@/lib/domain/account';
import { countMonthsBetween } from '@/lib/domain/month';
import type { Cents, Month, MonthEntry } from '@/lib/domain/schema';

import { listChoiceMonths, toStoredAmount, type SeriesChoice } from './importPlan';

/** Supplies the ids and the creation time of new accounts and entries. */
export type RecordSource = { createId: () => string; timestamp: string };

/** Returns copies of `storedEntries` with the balances of each choice, and new entries for the other months. */
export function mergeEntries(
  storedEntries: MonthEntry[],
  choicesByAccountId: Map<string, SeriesChoice>,
  netIncome: AmountsByMonth,
  { createId, timestamp }: RecordSource,
): MonthEntry[] {
  const storedByMonth = index(storedEntries, ({ month }) => month);
  const months = new Set([...storedByMonth.keys(), ...listChoiceMonths([...choicesByAccountId.values()])]);
  const drafts = [...months].sort().map((month): MonthEntry => {
    const storedEntry = storedByMonth.get(month);
    return {
      ...(storedEntry ?? { id: createId(), month, note: '', enteredAt: timestamp }),
      netIncome: netIncome[month] ?? storedEntry?.netIncome ?? null,
      balances: { ...storedEntry?.balances },
    };
  });

  for (const [accountId, choice] of choicesByAccountId) writeBalances(drafts, accountId, choice);

  return drafts;
}

/** Replaces each of `drafts` by the stored entry of its month if their figures are equal. */
export function reuseUnchangedEntries(drafts: MonthEntry[], storedEntries: MonthEntry[]): MonthEntry[] {
  const storedByMonth = index(storedEntries, ({ month }) => month);
  return drafts.map((draft) => {
    const storedEntry = storedByMonth.get(draft.month);
    return storedEntry && hasEqualFigures(draft, storedEntry) ? storedEntry : draft;
  });
}

/** Mutates `drafts`. A paid-in amount comes from the file, or else the stored balance, or else the user's answer. */
function writeBalances(drafts: MonthEntry[], accountId: string, choice: SeriesChoice): void {
  const { series, kind, monthlyPaidIn } = choice;
  let previousMonth: Month | null = null;
  // A stored `paidIn` covers the whole gap before it, so the part that moves into the gap is subtracted.
  let paidInWithinGap: Cents | null = null;

  for (const { month, balances } of drafts) {
    const storedBalance = balances[accountId];
    const fileAmount = series.amounts[month];
    const amount = fileAmount === undefined ? storedBalance?.amount : toStoredAmount(choice, fileAmount);
    if (amount === undefined) continue;

    const storedPaidIn = storedBalance?.paidIn ?? null;
    const remainingPaidIn: Cents | null =
      storedPaidIn === null ? null : storedPaidIn - (paidInWithinGap ?? 0);
    const answeredPaidIn =
      monthlyPaidIn !== null && previousMonth !== null && fileAmount !== undefined
        ? monthlyPaidIn * countMonthsBetween(previousMonth, month)
        : null;
    const paidIn: Cents | null = series.paidIn[month] ?? remainingPaidIn ?? answeredPaidIn;
    balances[accountId] = { amount, paidIn: hasMarketValue(kind) ? paidIn : null };

    previousMonth = month;
    if (storedBalance) paidInWithinGap = 0;
    else if (paidInWithinGap !== null) paidInWithinGap += paidIn ?? 0;
  }
}

function hasEqualFigures(draft: MonthEntry, storedEntry: MonthEntry): boolean {
  return (
    draft.netIncome === storedEntry.netIncome &&
    Object.keys(draft.balances).every((accountId) => {
      const balance = draft.balances[accountId];
      const storedBalance = storedEntry.balances[accountId];
      return balance?.amount === storedBalance?.amount && balance?.paidIn === storedBalance?.paidIn;
    })
  );
}
