import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';

import { AccountKindGrid } from '@/components/ui/AccountKindGrid';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { TextField } from '@/components/ui/TextField';
import type { Account } from '@/lib/domain/schema';

import type { ParsedAccountForm, AccountFormValues } from './accountFormSchema';
import { IncludeFromField } from './IncludeFromField';
import { OriginField } from './OriginField';

type AccountFormFieldsProps = {
  account: Account;
  control: Control<AccountFormValues, unknown, ParsedAccountForm>;
  /** Before the first entry every account is preexisting, so the form does not ask. */
  hasEntries: boolean;
};

export function AccountFormFields({ account, control, hasEntries }: AccountFormFieldsProps): ReactElement {
  const nameField = (
    <Controller
      control={control}
      name="name"
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <TextField
          ref={ref}
          label="Name"
          placeholder="Joint account"
          value={value}
          onChangeText={onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
  if (account.kind === 'total') return nameField;

  return (
    <>
      {nameField}
      <Controller
        control={control}
        name="kind"
        render={({ field, fieldState: { error } }) => (
          <>
            <AccountKindGrid ref={field.ref} selectedKind={field.value} onSelect={field.onChange} />
            {error?.message !== undefined && <InlineMessage phrase={error.message} />}
          </>
        )}
      />
      {hasEntries && (
        <Controller
          control={control}
          name="isPreexisting"
          render={({ field, fieldState: { error } }) => (
            <OriginField
              ref={field.ref}
              isPreexisting={field.value}
              error={error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="includeFromMonth"
        render={({ field }) => (
          <IncludeFromField account={account} month={field.value} onChange={field.onChange} />
        )}
      />
    </>
  );
}
