import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { useFormatter } from '@/hooks/useFormatter';
import { countMonthsBetween } from '@/lib/domain/month';
import type { PaidInCorrection } from '@/lib/domain/paidInCorrection';
import { formatMonth, formatRecentMonth, formatShortMonthName } from '@/lib/format/formatMonth';
import type { Phrase } from '@/lib/format/phrase';

import type { BalanceFieldsProps } from './BalanceFields';
import { getActiveCorrection, getNextPaidInInput } from './balanceFieldsSchema';
import { isBlank } from './amountInput';
import { PaidInField } from './PaidInField';

/** Shows the `paidIn` of the account's next balance for correction while the form changes its period. */
export function NextPaidInField({
  control,
  context,
  index,
  onSubmitField,
}: BalanceFieldsProps): ReactElement | null {
  const formatter = useFormatter();
  const values = useWatch({ control, name: `accounts.${index}` });
  const correction = getActiveCorrection(context, !isBlank(values.balance));
  if (!correction) return null;

  return (
    <>
      <InlineMessage tone="warning" phrase={describeCorrection(correction)} />
      <Controller
        control={control}
        name={`accounts.${index}.nextPaidIn`}

        render={({ field, fieldState }) => (
          <PaidInField
            {...field}
            accountName={context.account.name}
            period={`${formatShortMonthName(correction.startMonth)} to ${formatShortMonthName(correction.month)}`}
            labelSuffix={`, ${formatMonth(correction.month)}`}
            value={getNextPaidInInput(correction, values, formatter)}
            error={fieldState.error?.message}
            onSubmit={() => onSubmitField(field.name)}
          />
        )}
      />
    </>
  );
}

function describeCorrection({ month, startMonth, storedStartMonth, storedPaidIn }: PaidInCorrection): Phrase {
  const period = `the time since ${formatRecentMonth(startMonth, month)}`;
  if (storedPaidIn === null) return `${formatMonth(month)} has nothing paid in. Is that right for ${period}?`;
  const isAfterGap = countMonthsBetween(storedStartMonth, month) > 1;
  return [
    `${formatMonth(month)} had `,
    { amount: Math.abs(storedPaidIn), isExact: true },
    storedPaidIn < 0 ? ' withdrawn' : ' paid in',
    isAfterGap ? ` since ${formatRecentMonth(storedStartMonth, month)}` : '',
    `. Check it for ${period}.`,
  ];
}
