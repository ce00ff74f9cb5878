import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as z from 'zod';

import { createInputSchema, EMPTY_INPUT, type AmountInput } from '@/components/entry/amountInput';
import { useFormatter } from '@/hooks/useFormatter';
import type { ImportPreview } from '@/lib/csv/merge/createImportPreview';
import { lacksPaidIn, type ImportPlan } from '@/lib/csv/merge/importPlan';
import type { Sale } from '@/lib/csv/merge/trades';
import { findActiveTotal } from '@/lib/domain/account';
import type { Cents } from '@/lib/domain/schema';

export type PaidInForm = {
  control: Control<Record<string, AmountInput>, unknown, Record<string, Cents | null>>;
  proceedsFields: { fieldName: string; sale: Sale }[];
  /** One for each investment that has no paid-in amounts in the file. */
  paidInFields: { fieldName: string; seriesName: string }[];
  isDirty: boolean;
  focusNextField: (fieldName: string) => void;
  /** Submits the plan with the typed amounts, or focuses the first invalid field. */
  submitPlan: () => Promise<void>;
};

export function usePaidInForm(
  plan: ImportPlan,
  { mergedLedger, sales }: ImportPreview,
  onSubmit: (plan: ImportPlan) => Promise<void>,
): PaidInForm {
  const { decimalSeparator } = useFormatter();
  const rows = plan.choices.map((choice, index) => ({
    choice,
    proceedsName: `proceeds${index}`,
    paidInName: `paidIn${index}`,
  }));
  // A total takes no paid-in amounts.
  const visibleRows = findActiveTotal(mergedLedger.accounts) ? [] : rows;
  const proceedsFields = visibleRows.flatMap(({ choice, proceedsName }) => {
    const sale = sales.find(({ series }) => series === choice.series);
    return sale ? [{ fieldName: proceedsName, sale }] : [];
  });
  const paidInFields = visibleRows
    .filter(({ choice }) => lacksPaidIn(choice))
    .map(({ choice, paidInName }) => ({ fieldName: paidInName, seriesName: choice.series.name }));

  const schemas = Object.fromEntries([
    ...proceedsFields.map(
      ({ fieldName }) => [fieldName, createInputSchema('proceeds', decimalSeparator)] as const,
    ),
    ...paidInFields.map(
      ({ fieldName }) => [fieldName, createInputSchema('paidIn', decimalSeparator)] as const,
    ),
  ]);
  const allNames = rows.flatMap(({ proceedsName, paidInName }) => [proceedsName, paidInName]);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(z.object(schemas)),
    defaultValues: Object.fromEntries(allNames.map((fieldName) => [fieldName, EMPTY_INPUT])),
  });

  function focusNextField(fieldName: string): void {
    const visibleNames = Object.keys(schemas);
    const nextName = visibleNames[visibleNames.indexOf(fieldName) + 1];
    if (nextName) setFocus(nextName);
    else Keyboard.dismiss();
  }

  const submitPlan = handleSubmit((amounts) => {
    const choices = rows.map(({ choice, proceedsName, paidInName }) => ({
      ...choice,
      proceeds: amounts[proceedsName] ?? null,
      monthlyPaidIn: amounts[paidInName] ?? null,
    }));
    return onSubmit({ ...plan, choices });
  });
  return { control, proceedsFields, paidInFields, isDirty: formState.isDirty, focusNextField, submitPlan };
}
