import type { ReactElement } from 'react';
import { Controller, type FieldPath } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { hasMarketValue } from '@/lib/domain/account';
import type { AccountContext, EntryContext } from '@/lib/domain/getEntryContext';
import { countMonthsBetween } from '@/lib/domain/month';

import { isBlank, type AmountInput } from './amountInput';
import { AmountRow } from './AmountRow';
import type { EntryControl, EntryValues } from './entrySchema';
import { formatNearbyMonth } from './entryText';
import { MissingPaidInQuestion } from './MissingPaidInQuestion';
import { NextPaidInField } from './NextPaidInField';
import { PaidInField } from './PaidInField';
import { ProceedsRow } from './ProceedsRow';

export type BalanceFieldsProps = {
  control: EntryControl;
  entryContext: EntryContext;
  context: AccountContext;
  index: number;
  onSubmitField: (name: FieldPath<EntryValues>) => void;
};

/** The fields of one account. Each has its own `Controller`, so that a keystroke renders only that field. */
export function BalanceFields(props: BalanceFieldsProps): ReactElement {
  const { control, entryContext, context, index, onSubmitField } = props;
  const { month, storedEntry } = entryContext;
  const { account, previousAmount, nextAmount, paidInStartMonth, carryingMonth, isSold } = context;
  const isAfterGap = countMonthsBetween(paidInStartMonth, month) > 1;

  function describeCarrying(value: AmountInput, isTouched: boolean): string | null {
    if (!isBlank(value))
      return (
        carryingMonth &&
        `Also counts in ${formatNearbyMonth(carryingMonth, month)}, which has no balance for it`
      );
    // A new entry starts with every field blank, so only one that the user has passed is flagged.
    if (!previousAmount || !(storedEntry || isTouched)) return null;
    return `Carried over from ${formatNearbyMonth(previousAmount.month, month)}`;
  }

  const paidInFields = hasMarketValue(account.kind) && (
    <>
      {!isSold && !context.hasStoredSale && <MissingPaidInQuestion {...props} />}
      <Controller
        control={control}
        name={`accounts.${index}.paidIn`}
        rules={{ deps: `accounts.${index}.balance` }}
        render={({ field, fieldState }) => (
          <PaidInField
            {...field}
            accountName={account.name}
            period={isAfterGap ? `since ${formatNearbyMonth(paidInStartMonth, month)}` : 'this month'}
            labelSuffix={isSold ? ' before the sale' : ''}
            error={fieldState.error?.message}
            onSubmit={() => onSubmitField(field.name)}
          />
        )}
      />
      {context.correction && <NextPaidInField {...props} />}
    </>
  );

  if (isSold) return <ProceedsRow {...props}>{paidInFields}</ProceedsRow>;
  return (
    <Controller
      control={control}
      name={`accounts.${index}.balance`}
      render={({ field, fieldState, formState }) => {
        // `paidIn` also validates this field, which the user may not have reached yet.
        const error = fieldState.isTouched || formState.isSubmitted ? fieldState.error?.message : undefined;
        const carryingText = describeCarrying(field.value, fieldState.isTouched);
        return (
          <AmountRow
            {...field}
            title={account.name}
            kind={account.kind}
            month={month}
            reference={previousAmount ?? nextAmount}
            error={error}
            onSubmit={() => onSubmitField(field.name)}
          >
            {carryingText !== null && error === undefined && (
              <AppText variant="secondary" color="warning">
                {carryingText}
              </AppText>
            )}
            {paidInFields}
          </AmountRow>
        );
      }}
    />
  );
}
