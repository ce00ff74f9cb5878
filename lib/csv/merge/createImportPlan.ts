import type { BalanceFile } from '@/lib/csv/series/series';
import { findActiveTotal } from '@/lib/domain/account';
import type { Ledger } from '@/lib/domain/schema';

import { guessBounds } from './guessBounds';
import { createChoice, type ImportPlan } from './importPlan';
import { findTotalMismatch } from './keepTotal';
import { findTotalConflict } from './ledgerOverlap';
import { matchAccounts } from './matchAccounts';
import { removePlaceholderZeros } from './removePlaceholderZeros';

/** Returns the answers that the preview starts with. They never remove a stored month. */
export function createImportPlan(file: BalanceFile, ledger: Ledger): ImportPlan {
  const matches = matchAccounts(file.series, ledger);
  const fileChoices = file.series.map((series) => createChoice(file, series, matches.get(series)));
  const choices = guessBounds(
    file,
    ledger,
    file.exportFormat ? fileChoices : removePlaceholderZeros(fileChoices),
  );

  const removedMonths = findTotalConflict(ledger, choices)?.removedMonths ?? [];
  const coversTotal = removedMonths.length === 0 && !findTotalMismatch(ledger, choices);
  const keepsTotal = !coversTotal || !findActiveTotal(ledger.accounts);
  return { file, choices, keepsTotal, outsideTotalNames: null };
}
