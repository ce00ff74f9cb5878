import * as z from 'zod';

import { negateAmount } from '@/lib/domain/cents';
import type { AccountKind, Cents } from '@/lib/domain/schema';
import type { AmountFormatter } from '@/lib/format/amountFormatter';
import { parseAmount } from '@/lib/format/parseAmount';
import type { Result } from '@/lib/result';

/** The text of an amount field and the state of its sign control. The decimal pad has no minus. */
export type AmountInput = { text: string; isNegative: boolean };

export type AmountKind = AccountKind | 'paidIn' | 'proceeds' | 'income';

/** A kind without an error accepts a typed minus. */
const MINUS_ERRORS: Partial<Record<AmountKind, string>> = {
  savings: 'Enter what is in the account, without a minus.',
  investment: 'Enter what it is worth, without a minus.',
  property: 'Enter what it is worth, without a minus.',
  credit_card: 'Enter what you owe, without a minus. If the card owes you, tap “In credit”.',
  debt: 'Enter what you owe, without a minus.',
  proceeds: 'Enter what you received, without a minus.',
  income: 'Enter your pay without a minus.',
};

export const EMPTY_INPUT: AmountInput = { text: '', isNegative: false };

export function isBlank({ text }: AmountInput): boolean {
  return text.trim() === '';
}

export function toAmountInput(amount: Cents | null, { formatInput }: AmountFormatter): AmountInput {
  return amount === null ? EMPTY_INPUT : { text: formatInput(Math.abs(amount)), isNegative: amount < 0 };
}

/** Returns the signed amount of `input`, or null if it is blank or invalid. */
export function readAmount(input: AmountInput, kind: AmountKind, decimalSeparator: string): Cents | null {
  const result = parseInput(input, kind, decimalSeparator);
  return result.ok ? result.value : null;
}

/** Returns true if the sign control is on or an accepted minus is typed. */
export function hasNegativeSign(input: AmountInput, kind: AmountKind, decimalSeparator: string): boolean {
  return input.isNegative || (readAmount(input, kind, decimalSeparator) ?? 0) < 0;
}

/** Switches the sign control and removes a typed minus, so that the two cannot disagree. */
export function toggleSign(input: AmountInput, kind: AmountKind, formatter: AmountFormatter): AmountInput {
  const result = parseAmount(input.text, formatter.decimalSeparator);
  return {
    text: result.ok && result.value < 0 ? toAmountInput(result.value, formatter).text : input.text,
    isNegative: !hasNegativeSign(input, kind, formatter.decimalSeparator),
  };
}

/** Parses an `AmountInput` into signed cents, or into null if it is blank. */
export function createInputSchema(
  kind: AmountKind,
  decimalSeparator: string,
): z.ZodType<Cents | null, AmountInput> {
  return z.custom<AmountInput>().transform((input, context) => {
    const result = parseInput(input, kind, decimalSeparator);
    if (result.ok) return result.value;
    context.addIssue(result.error);
    return z.NEVER;
  });
}

/** Returns the signed amount of `input`, which is null if it is blank, or a message for the user. */
export function parseInput(
  input: AmountInput,
  kind: AmountKind,
  decimalSeparator: string,
): Result<Cents | null> {
  if (isBlank(input)) return { ok: true, value: null };
  const result = parseAmount(input.text, decimalSeparator);
  if (!result.ok) return result;
  const minusError = MINUS_ERRORS[kind];
  if (result.value < 0) return minusError ? { ok: false, error: minusError } : result;
  return input.isNegative ? { ok: true, value: negateAmount(result.value) } : result;
}
