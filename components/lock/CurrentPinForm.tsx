import type { ReactElement } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { MAX_FAILURE_COUNT } from '@/lib/lock/pinAttempts';

import { PinForm, type PinFormProps } from './PinForm';
import { usePinAttempts } from './usePinAttempts';

type CurrentPinFormProps = Pick<PinFormProps, 'title' | 'submitLabel' | 'extraKey' | 'footer'> & {
  onVerified: () => void;
  /** Called if the stored PIN is missing or unreadable when it is checked. */
  onReadFailure: () => void;
};

/** Asks for the stored PIN. The lock screen and the lock settings share one count of failures. */
export function CurrentPinForm({
  onVerified,
  onReadFailure,
  ...formProps
}: CurrentPinFormProps): ReactElement | null {
  const { haptics } = useAdapters();
  const counter = usePinAttempts();
  if (!counter) return null;
  const { failureCount, remainingSeconds, attemptPin } = counter;

  async function submitPin(pin: string): Promise<void> {
    const result = await attemptPin(pin);
    if (result === 'correct') onVerified();
    else if (result === 'unreadable') onReadFailure();
    else haptics.playHaptic('error');
  }

  return (
    <PinForm
      {...formProps}
      error={describeFailures(failureCount, remainingSeconds)}
      remainingSeconds={remainingSeconds}
      onSubmit={submitPin}
    />
  );
}

/** The text is constant during a delay, because screen readers announce each change. */
function describeFailures(failureCount: number, remainingSeconds: number): string | undefined {
  if (remainingSeconds > 0) return `Wrong PIN ${MAX_FAILURE_COUNT} times. Please wait.`;
  if (failureCount === 0) return undefined;
  return `Wrong PIN (${failureCount} of ${MAX_FAILURE_COUNT}). Try again.`;
}
