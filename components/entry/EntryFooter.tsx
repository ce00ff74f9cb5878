import { sum } from 'd3-array';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { InlineMessage } from '@/components/ui/InlineMessage';
import type { PressHandler } from '@/components/ui/TouchTarget';
import { useFormatter } from '@/hooks/useFormatter';
import { toSignedAmount } from '@/lib/domain/account';
import type { AccountContext } from '@/lib/domain/getEntryContext';

import { EMPTY_INPUT, isBlank, readAmount } from './amountInput';
import type { EntryControl } from './entrySchema';
import { TotalBar } from './TotalBar';

type EntryFooterProps = {
  control: EntryControl;
  accounts: AccountContext[];
  onSave: PressHandler;
  /** A further action, shown once there is a balance to save. */
  children: ReactNode;
};

/** The net worth that the form would store, with Save. */
export function EntryFooter({ control, accounts, onSave, children }: EntryFooterProps): ReactElement {
  const { decimalSeparator } = useFormatter();
  const values = useWatch({ control, name: 'accounts' });
  const formError = useFormState({ control }).errors.root?.message;

  const rows = accounts.map((context, index) => ({
    ...context,
    input: values[index]?.balance ?? EMPTY_INPUT,
  }));
  const blankRows = rows.filter(({ input }) => isBlank(input));
  const carriedCount = blankRows.filter(({ previousAmount }) => previousAmount).length;
  const netWorth = sum(rows, ({ account: { kind }, input, previousAmount }) => {
    const amount = isBlank(input) ? previousAmount?.amount : readAmount(input, kind, decimalSeparator);
    return toSignedAmount(kind, amount ?? 0);
  });

  return (
    <>
      {blankRows.length < rows.length
        ? children
        : formError !== undefined && <InlineMessage phrase={formError} />}
      <TotalBar
        label={carriedCount > 0 ? `Net worth · ${carriedCount} carried over` : 'Net worth'}
        amount={netWorth}
        onSave={onSave}
      />
    </>
  );
}
