import type { Control } from 'react-hook-form';
import * as z from 'zod';

import type { GoalFields, Redemption } from '@/lib/domain/goalChanges';
import { monthSchema, type Cents, type Month } from '@/lib/domain/schema';
import { createAmountSchema, nameFieldSchema } from '@/lib/format/fieldSchemas';

type GoalFormValues = { name: string; target: string; startMonth: Month };
export type GoalFormControl = Control<GoalFormValues, unknown, GoalFields>;

/** `month` is null until the user says whether this month's entry shows the spending. */
type RedemptionFormValues = { amount: string; month: Month | null; isTransfer: boolean };
export type RedemptionFormControl = Control<RedemptionFormValues, unknown, Redemption>;

export function createGoalFormSchema(decimalSeparator: string): z.ZodType<GoalFields, GoalFormValues> {
  return z.object({
    name: nameFieldSchema,
    target: createPositiveAmountSchema(decimalSeparator),
    startMonth: monthSchema,
  });
}

export function createRedemptionFormSchema(
  decimalSeparator: string,
): z.ZodType<Redemption, RedemptionFormValues> {
  return z.object({
    amount: createPositiveAmountSchema(decimalSeparator),
    month: monthSchema.nullable().pipe(z.string('Choose whether your balances already show it.')),
    isTransfer: z.boolean(),
  });
}

function createPositiveAmountSchema(decimalSeparator: string): z.ZodType<Cents, string> {
  return createAmountSchema(decimalSeparator).pipe(z.number().positive('Enter an amount above zero.'));
}
