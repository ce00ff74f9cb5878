import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { useFormatter } from '@/hooks/useFormatter';
import { countMonthsBetween } from '@/lib/domain/month';
import { suggestNextPaidIn, type PaidInCorrection } from '@/lib/domain/paidInCorrection';
import { formatMonth, formatRecentMonth, formatShortMonthName } from '@/lib/format/formatMonth';
import type { Phrase } from '@/lib/format/phrase';

import type { AccountFieldsProps } from './AccountFields';
import { isBlank, readAmount, toAmountInput } from './amountInput';
import { getActiveCorrection } from './entrySchema';
import { PaidInField } from './PaidInField';

/** Shows the `paidIn` of the account's next balance for correction while the form changes its period. */
export function NextPaidInField({
  control,
  context,
  index,
  onSubmitField,
}: AccountFieldsProps): ReactElement | null {
  const formatter = useFormatter();
  const [balance, paidIn] = useWatch({
    control,
    name: [`accounts.${index}.balance`, `accounts.${index}.paidIn`],
  });
  const correction = getActiveCorrection(context, !isBlank(balance));
  if (!correction) return null;

  const suggestedAmount = suggestNextPaidIn(
    correction,
    readAmount(paidIn, 'paidIn', formatter.decimalSeparator),
  );
  return (
    <>
      <InlineMessage tone="warning" phrase={describeCorrection(correction)} />
      <Controller
        control={control}
        name={`accounts.${index}.nextPaidIn`}
        shouldUnregister
        render={({ field, fieldState }) => (
          <PaidInField
            {...field}
            accountName={context.account.name}
            period={`${formatShortMonthName(correction.startMonth)} to ${formatShortMonthName(correction.month)}`}
            labelSuffix={`, ${formatMonth(correction.month)}`}
            value={field.value ?? toAmountInput(suggestedAmount, formatter)}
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
    `. It now covers ${period}, so check it below.`,
  ];
}
