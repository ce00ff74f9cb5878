import type { ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';

import { ActionButton } from '@/components/ui/ActionButton';
import { Footnote } from '@/components/ui/Footnote';
import { normalizeCode } from '@/lib/backup/recoveryCode';
import { toCalendarDay } from '@/lib/domain/month';
import { formatMonth } from '@/lib/format/formatMonth';

import { CodeField, type CodeValues } from './CodeField';
import { CodeGrid } from './CodeGrid';
import { FlowStep } from './FlowStep';

type EnterCodeStepProps = {
  control: Control<CodeValues>;
  createdAt: string;
  onSubmit: () => Promise<void>;
  onBack: () => void;
};

export function EnterCodeStep({ control, createdAt, onSubmit, onBack }: EnterCodeStepProps): ReactElement {
  const { isSubmitting } = useFormState({ control });
  const typedText = useWatch({ control, name: 'code' });
  const { day, month } = toCalendarDay(new Date(createdAt));

  return (
    <FlowStep
      flow="restore"
      title="Enter the code"
      message={`This backup was made on ${day} ${formatMonth(month)}. Each backup has its own code.`}
      dismissal="back"
      onDismiss={onBack}
      footer={
        <ActionButton
          label={isSubmitting ? 'Opening…' : 'Open backup'}
          isBusy={isSubmitting}
          onPress={onSubmit}
        />
      }
    >
      <CodeField control={control} label="Recovery code" onSubmit={onSubmit} />
      <CodeGrid code={normalizeCode(typedText)} isDecorative />
      <Footnote phrase="Capitals, spaces and hyphens do not matter. O counts as 0, and I or L as 1." />
    </FlowStep>
  );
}
