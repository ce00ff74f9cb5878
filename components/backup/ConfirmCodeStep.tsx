import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { ActionButton } from '@/components/ui/ActionButton';
import { GROUP_COUNT, normalizeCode, splitCode } from '@/lib/backup/recoveryCode';

import { CodeField, type CodeValues } from './CodeField';
import { CodeGrid } from './CodeGrid';
import { FlowStep } from './FlowStep';

type ConfirmCodeStepProps = { code: string; onBack: () => void; onConfirm: () => Promise<void> };

export function ConfirmCodeStep({ code, onBack, onConfirm }: ConfirmCodeStepProps): ReactElement {
  const [groupIndex] = useState(() => Math.floor(Math.random() * GROUP_COUNT));
  const groupNumber = groupIndex + 1;
  const groupSchema = z
    .string()
    .min(1, `Type the four characters of group ${groupNumber}.`)
    .refine(
      (text) => normalizeCode(text) === splitCode(code)[groupIndex],
      `That is not group ${groupNumber}. Go back to compare your copy with the code.`,
    );
  const { control, handleSubmit, formState } = useForm<CodeValues>({
    resolver: zodResolver(z.object({ code: groupSchema })),
    defaultValues: { code: '' },
  });
  const submitGroup = handleSubmit(onConfirm);

  return (
    <FlowStep
      flow="backup"
      title="Check your copy"
      message={`Type group ${groupNumber} of the code you wrote down.`}
      dismissal="back"
      onDismiss={onBack}
      footer={
        <ActionButton
          label={formState.isSubmitting ? 'Encrypting…' : 'Create backup'}
          isBusy={formState.isSubmitting}
          onPress={submitGroup}
        />
      }
    >
      <CodeGrid code="" highlightedIndex={groupIndex} isDecorative />
      <CodeField control={control} label={`Group ${groupNumber}`} onSubmit={submitGroup} />
    </FlowStep>
  );
}
