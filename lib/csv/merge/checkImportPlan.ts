import { ACCOUNT_KINDS } from '@/constants/accountKinds';
import { MAX_ACCOUNT_COUNT } from '@/constants/limits';
import { findFileTotal } from '@/lib/csv/series/seriesRoles';
import { allowsNegativeAmount, isLiability } from '@/lib/domain/account';
import type { Ledger } from '@/lib/domain/schema';
import { formatCount } from '@/lib/format/formatCount';
import { formatList } from '@/lib/format/formatList';
import { formatMonth } from '@/lib/format/formatMonth';

import {
  listAccountChoices,
  listChoiceMonths,
  listIncludedChoices,
  toStoredAmount,
  type ImportPlan,
  type SeriesChoice,
} from './importPlan';
import { listAccountMonths, listBalanceMonths } from './ledgerOverlap';

/** Returns why the included `choices` cannot be imported, as a message for the user, or null if they can. */
export function findPlanProblem(choices: SeriesChoice[], mergedLedger: Ledger): string | null {
  if (choices.length === 0) return 'Select at least one account.';
  if (choices.filter(({ kind }) => kind === 'total').length > 1) return 'Select only one total.';
  const sharedAccount = mergedLedger.accounts.find(
    ({ id }) => choices.filter(({ accountId }) => accountId === id).length > 1,
  );
  if (sharedAccount) return `Two accounts in the file go into ${sharedAccount.name}. Change or deselect one.`;
  const excessCount = mergedLedger.accounts.length - MAX_ACCOUNT_COUNT;
  if (excessCount > 0)
    return `Tallymoon holds up to ${MAX_ACCOUNT_COUNT} accounts. Deselect ${excessCount} of the new ones.`;

  for (const choice of choices.filter(({ kind }) => !allowsNegativeAmount(kind))) {
    const { name, amounts } = choice.series;
    const month = Object.keys(amounts).find((key) => toStoredAmount(choice, amounts[key] ?? 0) < 0);
    if (!month) continue;
    const state = isLiability(choice.kind) ? 'in credit' : 'below zero';
    return `${name} is ${state} in ${formatMonth(month)}, which the kind “${ACCOUNT_KINDS[choice.kind].label}” cannot be. Change its kind or deselect it.`;
  }
  return null;
}

export function listPlanWarnings(ledger: Ledger, plan: ImportPlan): string[] {
  const warnings = [
    ...plan.file.warnings,
    describeUnmatchedAccounts(ledger, plan),
    describeEarlierTotals(plan),
    describeSkippedTotals(ledger, plan),
  ];
  return warnings.filter((warning) => warning !== null);
}

/** An account that has another name in the file would count twice. */
function describeUnmatchedAccounts(ledger: Ledger, { choices }: ImportPlan): string | null {
  if (listAccountChoices(choices).every(({ accountId }) => accountId !== null)) return null;
  const names = ledger.accounts
    .filter(({ id, kind }) => kind !== 'total' && choices.every(({ accountId }) => accountId !== id))
    .filter(({ id }) => listBalanceMonths(ledger, id).length > 0)
    .map(({ name }) => name);
  if (names.length === 0) return null;
  return `You also have ${formatList(names)}. If the file uses other names, match them below so that nothing counts twice.`;
}

function describeSkippedTotals(ledger: Ledger, { choices }: ImportPlan): string | null {
  const [firstMonth] = listAccountMonths(ledger);
  const totalMonths = listChoiceMonths(listIncludedChoices(choices).filter(({ kind }) => kind === 'total'));
  if (!firstMonth || totalMonths.every((month) => month < firstMonth)) return null;
  return `From ${formatMonth(firstMonth)} on you recorded accounts, so the file’s total is left out there.`;
}

function describeEarlierTotals({ file, choices }: ImportPlan): string | null {
  const total = findFileTotal(file.series);
  const [firstMonth] = listChoiceMonths(listIncludedChoices(choices));
  if (!total || !firstMonth) return null;
  const monthCount = Object.keys(total.amounts).filter((month) => month < firstMonth).length;
  if (monthCount === 0) return null;
  return `Select ${total.name} below to add ${formatCount(monthCount, 'earlier month')} with only a total.`;
}
