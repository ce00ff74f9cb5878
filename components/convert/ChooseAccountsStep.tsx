import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { EMPTY_INPUT } from '@/components/entry/amountInput';
import { AccountDraftList } from '@/components/onboarding/AccountDraftList';
import type { AccountDraft } from '@/components/onboarding/AccountDraftSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { StepIntro } from '@/components/ui/StepIntro';
import type { Ledger } from '@/lib/domain/schema';

import type { ConvertForm } from './convertSchema';

type ChooseAccountsStepProps = { form: ConvertForm; ledger: Ledger; onContinue: () => void };

export function ChooseAccountsStep({ form, ledger, onContinue }: ChooseAccountsStepProps): ReactElement {
  const accounts = useWatch({ control: form.control, name: 'accounts' });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isListEmpty = accounts.length === 0;

  /** A draft that was already in the list keeps its typed balance. */
  function replaceDrafts(drafts: AccountDraft[]): void {
    const values = drafts.map((draft) => ({ balance: EMPTY_INPUT, isOutsideTotal: false, ...draft }));
    form.reset({ accounts: values }, { keepDefaultValues: true });
  }

  const footer = (
    <>
      {hasSubmitted && isListEmpty && <InlineMessage phrase="Add at least one account." />}
      <ActionButton label="Continue" onPress={() => (isListEmpty ? setHasSubmitted(true) : onContinue())} />
    </>
  );
  return (
    <FormScreen title="Split your total" footer={footer}>
      <StepIntro
        title="What is in your total?"
        message="Add every account and debt. Together they replace the total, and earlier months stay as they are."
      />
      <AccountDraftList
        drafts={accounts}
        reservedNames={ledger.accounts.map(({ name }) => name)}
        onChange={replaceDrafts}
      />
    </FormScreen>
  );
}
