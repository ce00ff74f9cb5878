import { useEffect, useState, type ReactElement } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { INITIAL_STATE, type StoredState } from '@/lib/domain/storedState';
import { mayHavePinHash } from '@/lib/lock/pinSecrets';
import type { LoadFailure } from '@/lib/store/stateStorage';

import { AppShell } from './AppShell';
import { RecoveryScreen } from './RecoveryScreen';
import type { RecoveryActions } from './useStartup';

/** Shows the recovery screen. The stored `lockMode` is unreadable, so a PIN hash counts as a lock. */
export function RecoveryShell({
  failure,
  retryLoad,
  overwriteState,
}: RecoveryActions & { failure: LoadFailure }): ReactElement | null {
  const { secureStore } = useAdapters();
  const [isLockOn, setIsLockOn] = useState<boolean | null>(null);

  useEffect(() => {
    void mayHavePinHash(secureStore).then(setIsLockOn);
  }, [secureStore]);

  if (isLockOn === null) return null;
  const lockMode = isLockOn ? 'pin' : 'off';

  /** A restored backup keeps this device's lock. Erasing, which leads to onboarding, removes it. */
  function replaceState({ settings, ledger }: StoredState): Promise<boolean> {
    return overwriteState({
      ledger,
      settings: settings.createdAt === null ? settings : { ...settings, lockMode },
    });
  }

  return (
    <AppShell
      settings={{ ...INITIAL_STATE.settings, lockMode }}
      onErase={() => overwriteState(INITIAL_STATE)}
    >
      <RecoveryScreen failure={failure} retryLoad={retryLoad} overwriteState={replaceState} />
    </AppShell>
  );
}
