import { useRef, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useAppStateChange } from '@/hooks/useAppStateChange';

const BACKGROUND_TIMEOUT_MS = 60_000;

type LockState = {
  isLocked: boolean;
  isAppActive: boolean;
  /** Increases with each background timeout, also if the app was still locked. */
  timeoutCount: number;
  releaseLock(): void;
};

/** Locks on launch and after 60 seconds in the background, if `isLockOn`. */
export function useLockState(isLockOn: boolean): LockState {
  const { clock } = useAdapters();
  const [isLocked, setIsLocked] = useState(isLockOn);
  const [isAppActive, setIsAppActive] = useState(true);
  const [timeoutCount, setTimeoutCount] = useState(0);
  const backgroundTimeRef = useRef<number | null>(null);

  // Timers stop in the background, so this reads the wall clock. Face ID causes `inactive`, which is not timed.
  useAppStateChange((status) => {
    const currentTime = clock.getNow().getTime();
    setIsAppActive(status === 'active');
    if (status === 'background') backgroundTimeRef.current ??= currentTime;
    if (status !== 'active' || backgroundTimeRef.current === null) return;

    const elapsedMs = currentTime - backgroundTimeRef.current;
    backgroundTimeRef.current = null;
    // A negative interval means that the clock was set back, so the real one is unknown.
    if (isLockOn && (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0)) {
      setIsLocked(true);
      setTimeoutCount((count) => count + 1);
    }
  });

  return { isLocked, isAppActive, timeoutCount, releaseLock: () => setIsLocked(false) };
}
