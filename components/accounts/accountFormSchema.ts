import * as z from 'zod';

import { analyzeKindChange } from '@/lib/domain/changeAccountKind';
import { accountKindSchema, monthSchema, type Account, type Ledger } from '@/lib/domain/schema';
import { createAccountNameSchema } from '@/lib/format/fieldSchemas';
import { formatList } from '@/lib/format/formatList';
import { formatMonth } from '@/lib/format/formatMonth';

export type ParsedAccountForm = Pick<Account, 'name' | 'kind' | 'includeFromMonth' | 'isPreexisting'>;

/** `isPreexisting` is null until the user has answered. */
export type AccountFormValues = Omit<ParsedAccountForm, 'isPreexisting'> & { isPreexisting: boolean | null };

export function createAccountFormSchema(
  account: Account,
  { accounts, entries }: Ledger,
): z.ZodType<ParsedAccountForm, AccountFormValues> {
  const otherNames = accounts.filter(({ id }) => id !== account.id).map(({ name }) => name);
  return z.object({
    name: createAccountNameSchema(otherNames),
    kind: accountKindSchema.superRefine((kind, context) => {
      const { invalidMonths } = analyzeKindChange(account, kind, entries);
      if (invalidMonths.length === 0) return;
      const status = account.kind === 'credit_card' ? 'in credit' : 'overdrawn';
      context.addIssue(
        `This kind cannot go below zero, but the account was ${status} in ${formatList(invalidMonths.map(formatMonth))}. Change that in History first, or keep its kind.`,
      );
    }),
    includeFromMonth: monthSchema.nullable(),
    isPreexisting: z.boolean().nullable().pipe(z.boolean('Choose whether you had it or it is new.')),
  });
}
