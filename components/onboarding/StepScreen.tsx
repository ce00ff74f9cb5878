import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { FormScreen, type FormScreenProps } from '@/components/ui/FormScreen';
import { InlineMessage } from '@/components/ui/InlineMessage';
import type { PressHandler } from '@/components/ui/TouchTarget';

const STEP_COUNT = 4;

type StepScreenProps = Pick<FormScreenProps, 'hasList' | 'scrollRef' | 'children'> & {
  stepNumber: number;
  continueLabel?: string;
  onContinue: PressHandler;
  error?: string;
};

export function StepScreen({
  stepNumber,
  continueLabel = 'Continue',
  onContinue,
  error,
  ...formProps
}: StepScreenProps): ReactElement {
  const footer = (
    <>
      {error !== undefined && <InlineMessage phrase={error} />}
      <ActionButton label={continueLabel} onPress={onContinue} />
    </>
  );
  return (
    <FormScreen
      title={`Step ${stepNumber} of ${STEP_COUNT}`}
      dismissal="back"
      footer={footer}
      {...formProps}
    />
  );
}
