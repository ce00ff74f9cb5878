import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';

import { AccountKindGrid } from '@/components/ui/AccountKindGrid';
import { ActionButton } from '@/components/ui/ActionButton';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { TextField } from '@/components/ui/TextField';
import { accountKindSchema, type Account } from '@/lib/domain/schema';
import { createAccountNameSchema } from '@/lib/format/fieldSchemas';

export type AccountDraft = Pick<Account, 'name' | 'kind'>;

type AccountDraftSheetProps = { existingNames: string[]; onClose: (draft?: AccountDraft) => void };

export function AccountDraftSheet({ existingNames, onClose }: AccountDraftSheetProps): ReactElement {
  const { control, handleSubmit } = useForm<AccountDraft>({
    resolver: zodResolver(
      z.object({ name: createAccountNameSchema(existingNames), kind: accountKindSchema }),
    ),
    defaultValues: { name: '', kind: 'checking' },
  });
  return (
    <ModalSheet title="Another account" onClose={onClose}>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Name"
            placeholder="Joint account"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => <AccountKindGrid selectedKind={field.value} onSelect={field.onChange} />}
      />
      <ActionButton label="Add account" onPress={handleSubmit((draft) => onClose(draft))} />
    </ModalSheet>
  );
}
