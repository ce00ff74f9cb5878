import type { ReactElement } from 'react';

import { useDialogs } from '@/components/ui/useDialogs';
import { useAdapters } from '@/hooks/useAdapters';
import { isFulfilled } from '@/lib/isFulfilled';
import { changePin, createPin } from '@/lib/lock/pinSecrets';

import { NewPinScreen } from './NewPinScreen';
import { PinSetupSteps } from './PinSetupSteps';

type PinResetStepsProps = { hasSecrets: boolean; onDone: () => void; onCancel: () => void };

/** Replaces the PIN from the lock screen. The user has already confirmed, so a failed write still unlocks. */
export function PinResetSteps({ hasSecrets, onDone, onCancel }: PinResetStepsProps): ReactElement {
  const adapters = useAdapters();
  const { confirmAction } = useDialogs();

  async function finishReset(write: Promise<void>): Promise<void> {
    if (await isFulfilled(write)) return onDone();
    const isConfirmed = await confirmAction({
      icon: 'alert-circle-outline',
      title: 'Your new PIN was not saved',
      message:
        'Your phone’s secure storage did not respond. You can open Tallymoon now and set a PIN the next time it locks.',
      confirmLabel: 'Open Tallymoon',
    });
    if (isConfirmed) onDone();
  }

  const stepProps = { submitLabel: 'Save PIN', onCancel };
  return hasSecrets ? (
    <NewPinScreen {...stepProps} onSubmit={(pin) => finishReset(changePin(adapters, pin))} />
  ) : (
    <PinSetupSteps {...stepProps} onSubmit={(setup) => finishReset(createPin(adapters, setup))} />
  );
}
