import { useState, type ReactElement } from 'react';

import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAdapters } from '@/hooks/useAdapters';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@/lib/lock/pinSecrets';

import { PinForm } from './PinForm';

type NewPinScreenProps = { submitLabel: string; onSubmit: (pin: string) => unknown; onCancel: () => void };

/** Asks for a new PIN twice, and submits it if both entries match. */
export function NewPinScreen({ submitLabel, onSubmit, onCancel }: NewPinScreenProps): ReactElement {
  const { haptics } = useAdapters();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function goBack(): void {
    if (firstPin === null) onCancel();
    setFirstPin(null);
    setHasMismatch(false);
  }
  useAndroidBack(goBack);

  async function confirmPin(pin: string): Promise<unknown> {
    if (pin === firstPin) return onSubmit(pin);
    haptics.playHaptic('error');
    setFirstPin(null);
    setHasMismatch(true);
  }

  return (
    <ScreenFrame>
      <ScreenHeader title="New PIN" onDismiss={goBack} />
      {firstPin === null ? (
        <PinForm
          key="choose"
          title="Choose a PIN"
          hint={`Use ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits.`}
          error={hasMismatch ? 'The two PINs differ. Start again.' : undefined}
          submitLabel="Continue"
          onSubmit={setFirstPin}
        />
      ) : (
        <PinForm key="repeat" title="Enter it again" submitLabel={submitLabel} onSubmit={confirmPin} />
      )}
    </ScreenFrame>
  );
}
