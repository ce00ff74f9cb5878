import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import * as z from 'zod';

import { createInputSchema, EMPTY_INPUT, type AmountInput } from '@/components/entry/amountInput';
import { useFormatter } from '@/hooks/useFormatter';
import { lacksPaidIn, type ImportPlan } from '@/lib/csv/merge/importPlan';
import type { Cents } from '@/lib/domain/schema';

export type PaidInForm = {
  control: Control<Record<string, AmountInput>, unknown, Record<string, Cents | null>>;
  /** One for each investment that has no paid-in amounts in the file. */
  fields: { fieldName: string; seriesName: string }[];
  isDirty: boolean;
  focusField: (fieldName: string) => void;
  /** Submits the plan with the typed amounts, or focuses the first invalid field. */
  submitPlan: () => Promise<void>;
};

const getFieldName = (choiceIndex: number): string => `paidIn${choiceIndex}`;

/** With `isTotalOnly` the form has no fields, because a total takes no paid-in amounts. */
export function usePaidInForm(
  plan: ImportPlan,
  isTotalOnly: boolean,
  onSubmit: (plan: ImportPlan) => Promise<void>,
): PaidInForm {
  const amountSchema = createInputSchema('paidIn', useFormatter().decimalSeparator);
  const fields = plan.choices.flatMap((choice, index) =>
    !isTotalOnly && lacksPaidIn(choice)
      ? [{ fieldName: getFieldName(index), seriesName: choice.series.name }]
      : [],
  );
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(
      z.object(Object.fromEntries(fields.map(({ fieldName }) => [fieldName, amountSchema]))),
    ),
    defaultValues: Object.fromEntries(plan.choices.map((_, index) => [getFieldName(index), EMPTY_INPUT])),
  });

  const submitPlan = handleSubmit((amounts) => {
    const choices = plan.choices.map((choice, index) => ({
      ...choice,
      monthlyPaidIn: amounts[getFieldName(index)] ?? null,
    }));
    return onSubmit({ ...plan, choices });
  });
  return { control, fields, isDirty: formState.isDirty, focusField: setFocus, submitPlan };
}
