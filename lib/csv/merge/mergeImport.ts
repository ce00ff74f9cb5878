import { TOTAL_ACCOUNT_NAME } from '@/constants/accountKinds';
import { createUniqueName } from '@/lib/csv/createUniqueName';
import { getNextSortOrder, toNameKey } from '@/lib/domain/account';
import type { Ledger } from '@/lib/domain/schema';

import { applyBounds, dropObsoleteAnswers, reopenAccounts } from './applyBounds';
import { listIncludedChoices, type ImportPlan, type SeriesChoice } from './importPlan';
import { keepTotal } from './keepTotal';
import { mergeEntries, reuseUnchangedEntries, type RecordSource } from './mergeEntries';
import { findNewConversion, markOutsideAccounts } from './outsideAccounts';
import { separateTotal } from './separateTotal';
import { addTrades } from './trades';

/** Returns `ledger` with the included series of `plan`. It is valid if the preview reports no problem. */
export function mergeImport(ledger: Ledger, plan: ImportPlan, source: RecordSource): Ledger {
  let choices = dropObsoleteAnswers(ledger, listIncludedChoices(plan.choices));
  if (plan.keepsTotal) choices = keepTotal(ledger, { ...plan, choices });
  choices = addTrades(ledger, { ...plan, choices });

  let mergedLedger = separateTotal(mergeChoices(ledger, { ...plan, choices }, source));
  const conversion = findNewConversion(ledger, mergedLedger);
  if (conversion) mergedLedger = markOutsideAccounts(mergedLedger, conversion, plan.outsideTotalNames);
  return { ...mergedLedger, entries: reuseUnchangedEntries(mergedLedger.entries, ledger.entries) };
}

/** Writes each choice to its account, which it creates if there is none. */
function mergeChoices(ledger: Ledger, { file, choices }: ImportPlan, source: RecordSource): Ledger {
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

  const { entries } = reopenAccounts(ledger, choices);
  return {
    ...ledger,
    accounts: [...accountsById.values()],
    entries: mergeEntries(entries, choicesByAccountId, file.netIncome, source),
  };
}
