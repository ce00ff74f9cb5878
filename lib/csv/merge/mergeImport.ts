import { TOTAL_ACCOUNT_NAME } from '@/constants/accountKinds';
import { createUniqueName } from '@/lib/csv/createUniqueName';
import { filterAmounts, hasAmounts, type Series } from '@/lib/csv/series/series';
import { getNextSortOrder, toNameKey } from '@/lib/domain/account';
import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import { addMonths } from '@/lib/domain/month';
import type { Account, Ledger } from '@/lib/domain/schema';
import { INITIAL_STATE } from '@/lib/domain/storedState';

import { applyBounds, dropObsoleteAnswers, reopenAccounts } from './accountBounds';
import {
  createChoice,
  listAccountChoices,
  listIncludedChoices,
  type ImportPlan,
  type SeriesChoice,
} from './importPlan';
import { findTotal, findTotalConflict, listBalanceMonths } from './ledgerOverlap';
import { mergeEntries, reuseUnchangedEntries, type RecordSource } from './mergeEntries';
import { separateTotal } from './separateTotal';

/** Returns `ledger` with the included series of `plan`. It is valid if the preview reports no problem. */
export function mergeImport(ledger: Ledger, plan: ImportPlan, source: RecordSource): Ledger {
  const total = findTotal(ledger.accounts);
  const includedChoices = dropObsoleteAnswers(ledger, listIncludedChoices(plan.choices));
  const choices =
    total && plan.keepsTotal && findTotalConflict(ledger, includedChoices)
      ? sumIntoTotal(ledger, total, { ...plan, choices: includedChoices }, source)
      : includedChoices;

  const accountsById = new Map(ledger.accounts.map((account) => [account.id, account]));
  const usedNameKeys = new Set(ledger.accounts.map(({ name }) => toNameKey(name)));
  const firstSortOrder = getNextSortOrder(ledger.accounts);
  const choicesByAccountId = new Map<string, SeriesChoice>();
  choices.forEach((choice, index) => {
    const account = accountsById.get(choice.accountId ?? '') ?? {
      id: source.createId(),
      name: createUniqueName(choice.kind === 'total' ? TOTAL_ACCOUNT_NAME : choice.series.name, usedNameKeys),
      kind: choice.kind,
      sortOrder: firstSortOrder + index,
      createdAt: source.timestamp,
      includeFromMonth: null,
      archivedFromMonth: null,
      isPreexisting: true,
    };
    accountsById.set(account.id, choice.kind === 'total' ? account : applyBounds(account, choice));
    choicesByAccountId.set(account.id, choice);
  });

  const mergedLedger = separateTotal({
    ...ledger,
    accounts: [...accountsById.values()],
    entries: mergeEntries(
      reopenAccounts(ledger, choices).entries,
      choicesByAccountId,
      plan.file.netIncome,
      source,
    ),
  });
  return { ...mergedLedger, entries: reuseUnchangedEntries(mergedLedger.entries, ledger.entries) };
}

/** Returns choices that add the file's net worth to `total` where it has no balance, and accounts after it ends. */
function sumIntoTotal(
  ledger: Ledger,
  total: Account,
  plan: ImportPlan,
  source: RecordSource,
): SeriesChoice[] {
  const totalMonths = listBalanceMonths(ledger, total.id);
  const endMonth = total.archivedFromMonth ?? addMonths(String(totalMonths.at(-1)), 1);
  const fileStats = calculateMonthStats(mergeImport(INITIAL_STATE.ledger, plan, source));
  const addedStats = fileStats.filter(({ month }) => month < endMonth && !totalMonths.includes(month));
  const amounts = Object.fromEntries(addedStats.map(({ month, netWorth }) => [month, netWorth]));

  const totalSeries: Series = {
    name: total.name,
    role: 'total',
    isIncluded: true,
    kind: 'total',
    amounts,
    paidIn: {},
  };
  const laterChoices = listAccountChoices(plan.choices).map((choice) => ({
    ...choice,
    series: { ...choice.series, amounts: filterAmounts(choice.series.amounts, (month) => month >= endMonth) },
  }));
  return [createChoice(plan.file, totalSeries, total), ...laterChoices].filter(({ series }) =>
    hasAmounts(series),
  );
}
