import { useState, type ReactElement } from 'react';

import type { PinSetup } from '@/lib/lock/pinSecrets';

import { NewPinScreen } from './NewPinScreen';
import { ResetChoiceScreen } from './ResetChoiceScreen';

type PinSetupStepsProps = {
  submitLabel: string;
  onSubmit: (setup: PinSetup) => Promise<void>;
  onCancel: () => void;
};

/** Asks for a new PIN, and then how it may be reset. */
export function PinSetupSteps({ submitLabel, onSubmit, onCancel }: PinSetupStepsProps): ReactElement {
  const [pin, setPin] = useState<string | null>(null);
  if (pin === null) return <NewPinScreen submitLabel="Continue" onSubmit={setPin} onCancel={onCancel} />;
  return (
    <ResetChoiceScreen
      submitLabel={submitLabel}
      onSubmit={(isPasscodeResetAllowed) => onSubmit({ pin, isPasscodeResetAllowed })}
      onBack={() => setPin(null)}
    />
  );
}
