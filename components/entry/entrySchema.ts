import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { MAX_NOTE_LENGTH } from '@/constants/limits';
import type { EntryContext } from '@/lib/domain/getEntryContext';
import type { PaidInUpdate } from '@/lib/domain/recordEntry';
import type { MonthEntry } from '@/lib/domain/schema';
import type { AmountFormatter } from '@/lib/format/amountFormatter';

import {
  createBalanceFieldsSchema,
  type BalanceFieldsSchema,
  type BalanceFieldValues,
} from './balanceFieldsSchema';
import { createInputSchema, EMPTY_INPUT, toAmountInput, type AmountInput } from './amountInput';

export type EntryValues = { accounts: BalanceFieldValues[]; netIncome: AmountInput; note: string };
export type ParsedEntry = Pick<MonthEntry, 'balances' | 'netIncome' | 'note'> & {
  paidInUpdates: PaidInUpdate[];
};
export type EntryFormApi = UseFormReturn<EntryValues, unknown, ParsedEntry>;
export type EntryControl = EntryFormApi['control'];

export function createEntryValues(
  { accounts, storedEntry }: EntryContext,
  formatter: AmountFormatter,
): EntryValues {
  return {
    accounts: accounts.map(({ storedBalance, isSold }) => ({
      balance: toAmountInput(isSold ? 0 : (storedBalance?.amount ?? null), formatter),
      paidIn: toAmountInput(storedBalance?.paidIn ?? null, formatter),
      proceeds: EMPTY_INPUT,
      nextPaidIn: null,
    })),
    netIncome: toAmountInput(storedEntry?.netIncome ?? null, formatter),
    note: storedEntry?.note ?? '',
  };
}

export function createEntrySchema(
  context: EntryContext,
  formatter: AmountFormatter,
): z.ZodType<ParsedEntry, EntryValues> {
  const balanceSchemas = context.accounts.map((account) => createBalanceFieldsSchema(account, formatter));
  return z
    .object({
      // A tuple gives each account its own schema. Its length is known only at run time.
      accounts: z.tuple(balanceSchemas as [BalanceFieldsSchema]),
      netIncome: createInputSchema('income', formatter.decimalSeparator),
      note: z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`),
    })
    .transform(({ accounts, netIncome, note }) => ({
      netIncome,
      note: note.replace(/\s+/g, ' '),
      balances: Object.fromEntries(
        accounts.flatMap(({ accountId, balance }) => (balance ? [[accountId, balance]] : [])),
      ),
      paidInUpdates: accounts.flatMap(({ paidInUpdate }) => paidInUpdate ?? []),
    }));
}
