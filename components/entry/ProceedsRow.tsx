import type { ReactElement, ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { AmountField } from '@/components/ui/AmountField';
import { FieldRow } from '@/components/ui/FieldRow';

import type { BalanceFieldsProps } from './BalanceFields';

/** Replaces the balance of a sold account, which is 0, with what the sale brought. */
export function ProceedsRow({
  control,
  context,
  index,
  onSubmitField,
  children,
}: BalanceFieldsProps & { children: ReactNode }): ReactElement {
  const { name } = context.account;
  return (
    <Controller
      control={control}
      name={`accounts.${index}.proceeds`}
      render={({ field, fieldState }) => (
        <FieldRow
          title={name}
          hint="What you received, counted as withdrawn"
          error={fieldState.error?.message}
          footer={children}
        >
          <AmountField
            ref={field.ref}
            label={`${name} withdrawn`}
            value={field.value.text}
            error={fieldState.error?.message}
            returnKeyType="next"
            onChangeText={(text) => field.onChange({ ...field.value, text })}
            onBlur={field.onBlur}
            onSubmitEditing={() => onSubmitField(field.name)}
          />
        </FieldRow>
      )}
    />
  );
}
