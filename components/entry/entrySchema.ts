import type { Control } from 'react-hook-form';
import * as z from 'zod';

import { MAX_NOTE_LENGTH } from '@/constants/limits';
import type { AccountContext, EntryContext } from '@/lib/domain/getEntryContext';
import {
  isCorrectionRequired,
  suggestNextPaidIn,
  type PaidInCorrection,
} from '@/lib/domain/paidInCorrection';
import type { PaidInUpdate } from '@/lib/domain/recordEntry';
import type { Balance, MonthEntry } from '@/lib/domain/schema';
import type { AmountFormatter } from '@/lib/format/amountFormatter';

import { createInputSchema, EMPTY_INPUT, toAmountInput, type AmountInput } from './amountInput';

type AccountValues = {
  balance: AmountInput;
  paidIn: AmountInput;
  proceeds: AmountInput;
  /** Undefined while the field follows `suggestNextPaidIn`. */
  nextPaidIn?: AmountInput;
};
type ParsedAccount = { accountId: string; balance: Balance | null; paidInUpdates: PaidInUpdate[] };

export type EntryValues = { accounts: AccountValues[]; netIncome: AmountInput; note: string };
export type ParsedEntry = Pick<MonthEntry, 'balances' | 'netIncome' | 'note'> & {
  paidInUpdates: PaidInUpdate[];
};
export type EntryControl = Control<EntryValues, unknown, ParsedEntry>;

export function createEntryValues(
  { accounts, storedEntry }: EntryContext,
  formatter: AmountFormatter,
): EntryValues {
  return {
    accounts: accounts.map(({ storedBalance, isSold }) => ({
      balance: toAmountInput(isSold ? 0 : (storedBalance?.amount ?? null), formatter),
      paidIn: toAmountInput(storedBalance?.paidIn ?? null, formatter),
      proceeds: EMPTY_INPUT,
      nextPaidIn: undefined,
    })),
    netIncome: toAmountInput(storedEntry?.netIncome ?? null, formatter),
    note: storedEntry?.note ?? '',
  };
}

/** Returns the account's correction if the form adds or clears its balance. */
export function getActiveCorrection(
  { storedBalance, correction }: AccountContext,
  hasBalance: boolean,
): PaidInCorrection | null {
  return hasBalance === (storedBalance !== null) ? null : correction;
}

export function createEntrySchema(
  context: EntryContext,
  decimalSeparator: string,
): z.ZodType<ParsedEntry, EntryValues> {
  const accountSchemas = context.accounts.map((account) => createAccountSchema(account, decimalSeparator));
  return z
    .object({
      accounts: z.tuple(accountSchemas as [AccountSchema]),
      netIncome: createInputSchema('income', decimalSeparator),
      note: z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`),
    })
    .transform(({ accounts, ...fields }) => ({
      ...fields,
      balances: Object.fromEntries(
        accounts.flatMap(({ accountId, balance }) => (balance ? [[accountId, balance]] : [])),
      ),
      paidInUpdates: accounts.flatMap((account) => account.paidInUpdates),
    }));
}

type AccountSchema = z.ZodType<ParsedAccount, AccountValues>;

function createAccountSchema(context: AccountContext, decimalSeparator: string): AccountSchema {
  const { id: accountId, kind } = context.account;
  return z
    .object({
      balance: createInputSchema(kind, decimalSeparator),
      paidIn: createInputSchema('paidIn', decimalSeparator),
      proceeds: createInputSchema('proceeds', decimalSeparator).refine(
        (proceeds) => proceeds !== null || !context.isSold,
        'Enter what you received for it, or 0.',
      ),
      nextPaidIn: createInputSchema('paidIn', decimalSeparator).optional(),
    })
    .refine(({ balance, paidIn }) => balance !== null || paidIn === null, {
      path: ['balance'],
      error: 'Enter the balance too, or clear the amount below.',
    })
    .refine(
      ({ balance, nextPaidIn }) => {
        const correction = getActiveCorrection(context, balance !== null);
        return !correction || !isCorrectionRequired(correction) || typeof nextPaidIn === 'number';
      },
      { path: ['nextPaidIn'], error: 'Enter what you paid in over this whole time, or 0.' },
    )
    .transform(({ balance: amount, paidIn, proceeds, nextPaidIn }) => {
      const netPaidIn = proceeds === null ? paidIn : (paidIn ?? 0) - proceeds;
      const balance = amount === null ? null : { amount, paidIn: netPaidIn };
      const correction = getActiveCorrection(context, balance !== null);
      if (!correction) return { accountId, balance, paidInUpdates: [] };
      const correctedPaidIn = nextPaidIn === undefined ? suggestNextPaidIn(correction, paidIn) : nextPaidIn;
      return {
        accountId,
        balance,
        paidInUpdates: [{ accountId, month: correction.month, paidIn: correctedPaidIn }],
      };
    });
}
