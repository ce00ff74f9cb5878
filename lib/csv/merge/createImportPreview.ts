import { findFileTotal } from '@/lib/csv/series/seriesRoles';
import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import { CENTS_PER_UNIT } from '@/lib/domain/cents';
import type { Cents, Ledger, Month } from '@/lib/domain/schema';

import { dropObsoleteAnswers } from './applyBounds';
import { findPlanProblem, listPlanWarnings } from './checkImportPlan';
import { listChoiceMonths, listIncludedChoices, type ImportPlan } from './importPlan';
import { findTotalMismatch, type TotalMismatch } from './keepTotal';
import type { RecordSource } from './mergeEntries';
import { mergeImport } from './mergeImport';
import { findNewConversion, type Conversion } from './outsideAccounts';
import { listSales, type Sale } from './trades';

export type MonthPreview = {
  month: Month;
  status: 'new' | 'changed' | 'unchanged';
  isInFile: boolean;
  netWorth: Cents;
  /** Null in a new month. */
  storedNetWorth: Cents | null;
  fileTotal: Cents | null;
  differsFromFileTotal: boolean;
};

export type ImportPreview = {
  mergedLedger: Ledger;
  /** The months of the file and any other month that changes, oldest first. */
  months: MonthPreview[];
  hasChanges: boolean;
  totalMismatch: TotalMismatch | null;
  conversion: Conversion | null;
  sales: Sale[];
  /** Why the plan cannot be imported, as a message for the user. */
  problem: string | null;
  warnings: string[];
};

export function createImportPreview(ledger: Ledger, plan: ImportPlan, source: RecordSource): ImportPreview {
  const choices = dropObsoleteAnswers(ledger, listIncludedChoices(plan.choices));
  const mergedLedger = mergeImport(ledger, plan, source);
  const fileMonths = new Set(listChoiceMonths(choices));
  const fileTotals = findFileTotal(plan.file.series)?.amounts ?? {};
  const storedEntries = new Set<unknown>(ledger.entries);
  const storedNetWorths = new Map(calculateMonthStats(ledger).map((stat) => [stat.month, stat.netWorth]));
  // A spreadsheet exports the rounded values that it displays, so each can be half a unit off.
  const tolerance = ((choices.length + 1) * CENTS_PER_UNIT) / 2;

  const allMonths = calculateMonthStats(mergedLedger).map(({ month, netWorth }, index): MonthPreview => {
    const storedNetWorth = storedNetWorths.get(month) ?? null;
    const isUnchanged = netWorth === storedNetWorth && storedEntries.has(mergedLedger.entries[index]);
    const storedStatus = isUnchanged ? 'unchanged' : 'changed';
    const fileTotal = fileTotals[month] ?? null;
    return {
      month,
      status: storedNetWorth === null ? 'new' : storedStatus,
      isInFile: fileMonths.has(month),
      netWorth,
      storedNetWorth,
      fileTotal,
      differsFromFileTotal: fileTotal !== null && Math.abs(fileTotal - netWorth) > tolerance,
    };
  });
  const hasAccountChanges = JSON.stringify(mergedLedger.accounts) !== JSON.stringify(ledger.accounts);
  return {
    mergedLedger,
    months: allMonths.filter(({ isInFile, status }) => isInFile || status === 'changed'),
    hasChanges: hasAccountChanges || allMonths.some(({ status }) => status !== 'unchanged'),
    totalMismatch: findTotalMismatch(ledger, choices),
    conversion: findNewConversion(ledger, mergedLedger),
    sales: listSales(ledger, { ...plan, choices }),
    problem: findPlanProblem(choices, mergedLedger),
    warnings: listPlanWarnings(ledger, plan),
  };
}
