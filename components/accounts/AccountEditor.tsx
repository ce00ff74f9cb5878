import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useSaveChange } from '@/hooks/useSaveChange';
import { useAppSelector } from '@/hooks/useStore';
import { upsertAccount } from '@/lib/domain/accountUpdates';
import { changeAccountKind } from '@/lib/domain/changeAccountKind';
import type { Account, Ledger } from '@/lib/domain/schema';
import { saveLedger } from '@/lib/store/saveThunks';
import { selectLedger } from '@/lib/store/selectors';

import { AccountFormFields } from './AccountFormFields';
import { createAccountFormSchema, type ParsedAccountForm } from './accountFormSchema';
import { useKindChangeQuestions } from './useKindChangeQuestions';

/** With `isNew`, `account` holds the initial values and is not in the ledger yet. */
export function AccountEditor({ account, isNew }: { account: Account; isNew: boolean }): ReactElement {
  const currentLedger = useAppSelector(selectLedger);
  const saveChange = useSaveChange();
  const askKindChangeQuestions = useKindChangeQuestions(account);
  const hasEntries = currentLedger.entries.length > 0;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createAccountFormSchema(account, currentLedger)),
    defaultValues: {
      name: account.name,
      kind: account.kind,
      includeFromMonth: account.includeFromMonth,
      isPreexisting: isNew && hasEntries ? null : account.isPreexisting,
    },
  });
  const { leaveForm } = useDiscardGuard(formState.isDirty);

  async function addAccount(fields: ParsedAccountForm): Promise<void> {
    const updateLedger = (ledger: Ledger): Ledger => upsertAccount(ledger, { ...account, ...fields });
    if (await saveChange(saveLedger(updateLedger), 'Account added')) leaveForm();
  }

  async function updateAccount(fields: ParsedAccountForm): Promise<void> {
    const { isConfirmed, attribution } = await askKindChangeQuestions(fields.kind);
    if (!isConfirmed) return;
    const updateLedger = (ledger: Ledger): Ledger =>
      upsertAccount(changeAccountKind(ledger, account, fields.kind, attribution), { ...account, ...fields });
    if (await saveChange(saveLedger(updateLedger), 'Account saved')) leaveForm();
  }

  const submitForm = handleSubmit(isNew ? addAccount : updateAccount, revealErrors);
  return (
    <FormScreen
      title={isNew ? 'New account' : 'Edit account'}
      footer={<ActionButton label="Save account" onPress={submitForm} />}
    >
      <AccountFormFields account={account} control={control} hasEntries={hasEntries} />
    </FormScreen>
  );
}

/** The keyboard would cover the errors of the fields below the name. */
function revealErrors(errors: FieldErrors<ParsedAccountForm>): void {
  if (!errors.name) Keyboard.dismiss();
}
