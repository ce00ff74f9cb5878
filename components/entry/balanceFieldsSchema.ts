import * as z from 'zod';

import type { AccountContext } from '@/lib/domain/getEntryContext';
import {
  isCorrectionRequired,
  suggestNextPaidIn,
  type PaidInCorrection,
} from '@/lib/domain/paidInCorrection';
import type { PaidInUpdate } from '@/lib/domain/recordEntry';
import type { Balance } from '@/lib/domain/schema';
import type { AmountFormatter } from '@/lib/format/amountFormatter';

import {
  createInputSchema,
  EMPTY_INPUT,
  isBlank,
  readAmount,
  toAmountInput,
  type AmountInput,
} from './amountInput';

export type BalanceFieldValues = {
  balance: AmountInput;
  paidIn: AmountInput;
  proceeds: AmountInput;
  /** Null until the user changes the suggested figure. */
  nextPaidIn: AmountInput | null;
};
type ParsedBalanceFields = { accountId: string; balance: Balance | null; paidInUpdate: PaidInUpdate | null };
export type BalanceFieldsSchema = z.ZodType<ParsedBalanceFields, BalanceFieldValues>;

/** Returns the account's correction if the form adds or clears its balance. */
export function getActiveCorrection(
  { storedBalance, correction }: AccountContext,
  hasBalance: boolean,
): PaidInCorrection | null {
  return hasBalance === (storedBalance !== null) ? null : correction;
}

/** Returns what the correction field shows and stores: the user's figure, or else the suggested one. */
export function getNextPaidInInput(
  correction: PaidInCorrection,
  { paidIn, nextPaidIn }: BalanceFieldValues,
  formatter: AmountFormatter,
): AmountInput {
  const addedPaidIn = readAmount(paidIn, 'paidIn', formatter.decimalSeparator);
  return nextPaidIn ?? toAmountInput(suggestNextPaidIn(correction, addedPaidIn), formatter);
}

export function createBalanceFieldsSchema(
  context: AccountContext,
  formatter: AmountFormatter,
): BalanceFieldsSchema {
  const { account, storedBalance, previousAmount, isSold, hasStoredSale } = context;
  const { id: accountId, kind } = account;
  const { decimalSeparator } = formatter;
  const amountsSchema = z
    .object({
      balance: createInputSchema(kind, decimalSeparator),
      paidIn: createInputSchema('paidIn', decimalSeparator),
      proceeds: createInputSchema('proceeds', decimalSeparator),
      nextPaidIn: createInputSchema('paidIn', decimalSeparator),
    })
    .refine(({ balance }) => !hasStoredSale || (balance ?? previousAmount?.amount) === 0, {
      path: ['balance'],
      error: 'It was sold, so keep this at 0. To undo the sale, first reopen it in Accounts.',
    })
    .refine(({ paidIn }) => !hasStoredSale || !storedBalance?.paidIn || paidIn !== null, {
      path: ['paidIn'],
      error: 'It was sold. Enter what you received as withdrawn, or 0.',
    })
    .refine(({ balance, paidIn }) => balance !== null || paidIn === null, {
      path: ['balance'],
      error: 'Enter the balance too, or clear the amount below.',
    })
    .refine(({ proceeds }) => proceeds !== null || !isSold, {
      path: ['proceeds'],
      error: 'Enter what you received for it, or 0.',
    })
    .refine(
      ({ balance, nextPaidIn }) => {
        const correction = getActiveCorrection(context, balance !== null);
        return nextPaidIn !== null || !correction || !isCorrectionRequired(correction);
      },
      { path: ['nextPaidIn'], error: 'Enter what you paid in over this whole time, or 0.' },
    );

  return z
    .custom<BalanceFieldValues>()
    .transform((values) => {
      const correction = getActiveCorrection(context, !isBlank(values.balance));
      return {
        ...values,
        nextPaidIn: correction ? getNextPaidInInput(correction, values, formatter) : EMPTY_INPUT,
      };
    })
    .pipe(amountsSchema)
    .transform(({ balance: amount, paidIn, proceeds, nextPaidIn }) => {
      const netPaidIn = proceeds === null ? paidIn : (paidIn ?? 0) - proceeds;
      const correction = getActiveCorrection(context, amount !== null);
      return {
        accountId,
        balance: amount === null ? null : { amount, paidIn: netPaidIn },
        paidInUpdate: correction && {
          accountId,
          month: correction.month,
          balance: { amount: correction.amount, paidIn: nextPaidIn },
        },
      };
    });
}
