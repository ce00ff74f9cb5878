import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { parseInput, type AmountInput } from '@/components/entry/amountInput';
import type { AccountDraft } from '@/components/onboarding/AccountDraftSheet';
import type { ConvertedAccount } from '@/lib/domain/convertTotal';

type DraftValues = AccountDraft & { balance: AmountInput; isOutsideTotal: boolean };
type ConvertValues = { accounts: DraftValues[] };

export type ParsedConversion = { accounts: ConvertedAccount[] };
export type ConvertForm = UseFormReturn<ConvertValues, unknown, ParsedConversion>;

/** Requires every balance: one that first appeared in a later month would count as saving. */
export function createConvertSchema(decimalSeparator: string): z.ZodType<ParsedConversion, ConvertValues> {
  const accountSchema = z.custom<DraftValues>().transform(({ balance, ...account }, context) => {
    const result = parseInput(balance, account.kind, decimalSeparator);
    if (result.ok && result.value !== null) return { ...account, amount: result.value };
    context.addIssue({
      code: 'custom',
      path: ['balance'],
      message: result.ok ? 'Enter its balance, or 0.' : result.error,
    });
    return z.NEVER;
  });
  return z.object({ accounts: z.array(accountSchema) });
}
