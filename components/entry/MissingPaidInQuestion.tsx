import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { useFormatter } from '@/hooks/useFormatter';

import { readAmount } from './amountInput';
import type { BalanceFieldsProps } from './BalanceFields';
import { describeMissingPaidIn } from './entryText';

/** Asks, without blocking Save, about a value that moves to or from 0 without a matching `paidIn`. */
export function MissingPaidInQuestion({ control, context, index }: BalanceFieldsProps): ReactElement | null {
  const { decimalSeparator } = useFormatter();
  const values = useWatch({ control, name: `accounts.${index}` });
  const amount = readAmount(values.balance, context.account.kind, decimalSeparator);
  const paidIn = readAmount(values.paidIn, 'paidIn', decimalSeparator);
  if (amount === null || !context.previousAmount) return null;

  const question = describeMissingPaidIn({ amount, paidIn }, context.previousAmount.amount);
  return question === null ? null : <InlineMessage tone="warning" phrase={question} />;
}
