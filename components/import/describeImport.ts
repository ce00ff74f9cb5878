import type { ImportPreview, MonthPreview } from '@/lib/csv/merge/createImportPreview';
import {
  listAccountChoices,
  listChoiceMonths,
  listIncludedChoices,
  type ImportPlan,
} from '@/lib/csv/merge/importPlan';
import { formatCount } from '@/lib/format/formatCount';
import { formatMonth } from '@/lib/format/formatMonth';
import { emphasizeText, type Phrase } from '@/lib/format/phrase';

export function describeImport(
  fileName: string,
  { choices }: ImportPlan,
  { hasChanges, totalMismatch }: ImportPreview,
): Phrase {
  const monthCount = listChoiceMonths(listIncludedChoices(choices)).length;
  if (monthCount === 0) return `Nothing in ${fileName} is selected yet.`;
  if (!hasChanges && totalMismatch)
    return `${fileName} does not match your total. Choose below which to use.`;
  if (!hasChanges) return `${fileName} has nothing new, so nothing would change.`;

  const accountCount = listAccountChoices(choices).length;
  return [
    `${fileName} has `,
    emphasizeText(formatCount(monthCount, 'month')),
    ' of ',
    emphasizeText(accountCount === 0 ? 'a single total' : formatCount(accountCount, 'account')),
    '.',
  ];
}

/** Returns null if the net worth equals the file's own total in every month that has one. */
export function describeTotalDifference(months: MonthPreview[]): Phrase | null {
  const differingMonths = months.filter(({ differsFromFileTotal }) => differsFromFileTotal);
  const latest = differingMonths.at(-1);
  if (!latest) return null;
  const otherCount = differingMonths.length - 1;
  return [
    'Net worth differs from the file’s total by ',
    { amount: Math.abs(latest.netWorth - Number(latest.fileTotal)) },
    ` in ${formatMonth(latest.month)}`,
    otherCount > 0 ? `, and in ${formatCount(otherCount, 'earlier month')}` : '',
    '. Check the accounts below.',
  ];
}
