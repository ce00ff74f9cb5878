import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import {
  addFailure,
  capDelay,
  getRemainingSeconds,
  NO_ATTEMPTS,
  readAttempts,
  writeAttempts,
  type PinAttempts,
} from '@/lib/lock/pinAttempts';
import { verifyPin } from '@/lib/lock/pinSecrets';

const COUNTDOWN_INTERVAL_MS = 1000;

type AttemptResult = 'correct' | 'incorrect' | 'unreadable';

type AttemptCounter = {
  failureCount: number;
  remainingSeconds: number;
  attemptPin(pin: string): Promise<AttemptResult>;
};

/** Counts wrong PINs and counts down their delay. Returns null until the stored counter has been read. */
export function usePinAttempts(): AttemptCounter | null {
  const { secureStore, crypto, clock } = useAdapters();
  const [state, setState] = useState<{ attempts: PinAttempts; remainingSeconds: number } | null>(null);

  const updateAttempts = useCallback(
    (nextAttempts: PinAttempts) => {
      const now = clock.getNow();
      const attempts = capDelay(nextAttempts, now);
      setState({ attempts, remainingSeconds: getRemainingSeconds(attempts, now) });
    },
    [clock],
  );

  useEffect(() => {
    void readAttempts(secureStore).then(updateAttempts);
  }, [secureStore, updateAttempts]);

  useEffect(() => {
    if (!state?.remainingSeconds) return;
    const timeout = setTimeout(() => updateAttempts(state.attempts), COUNTDOWN_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [state, updateAttempts]);

  if (!state) return null;
  const { attempts, remainingSeconds } = state;

  async function attemptPin(pin: string): Promise<AttemptResult> {
    // The attempt is stored as a failure first, so that quitting the app during the check does not undo it.
    const attemptsAfterFailure = addFailure(attempts, clock.getNow());
    await writeAttempts(secureStore, attemptsAfterFailure);
    const isCorrect = await verifyPin({ secureStore, crypto }, pin).catch(() => null);
    if (isCorrect === null) return 'unreadable';
    if (isCorrect) await writeAttempts(secureStore, NO_ATTEMPTS);
    else updateAttempts(attemptsAfterFailure);
    return isCorrect ? 'correct' : 'incorrect';
  }

  return { failureCount: attempts.failureCount, remainingSeconds, attemptPin };
}
