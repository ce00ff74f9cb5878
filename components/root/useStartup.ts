import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { toCalendarDay } from '@/lib/domain/month';
import type { StoredState } from '@/lib/domain/storedState';
import type { Result } from '@/lib/result';
import { createAppStore, type AppStore } from '@/lib/store/createAppStore';
import { createStateStorage, type LoadFailure } from '@/lib/store/stateStorage';

export type RecoveryActions = {
  /** Reads the stored state again and resolves to whether the app has started. */
  retryLoad(): Promise<boolean>;
  /** Overwrites the unreadable data with `state` and resolves to whether the app has started. */
  overwriteState(state: StoredState): Promise<boolean>;
};

type Startup = RecoveryActions & {
  /** Null while the first read is pending. */
  result: Result<AppStore, LoadFailure> | null;
};

/** Reads the stored state and creates the store from it. Without readable state there is no store to write. */
export function useStartup(): Startup {
  const { storage, clock } = useAdapters();
  const [stateStorage] = useState(() => createStateStorage(storage));
  const [result, setResult] = useState<Startup['result']>(null);

  const loadStore = useCallback(async (): Promise<Result<AppStore, LoadFailure>> => {
    const state = await stateStorage.loadState();
    if (!state.ok) return state;
    return {
      ok: true,
      value: await createAppStore(stateStorage, state.value, toCalendarDay(clock.getNow())),
    };
  }, [clock, stateStorage]);

  useEffect(() => {
    void loadStore().then(setResult);
  }, [loadStore]);

  async function retryLoad(): Promise<boolean> {
    const nextResult = await loadStore();
    setResult(nextResult);
    return nextResult.ok;
  }

  async function overwriteState(state: StoredState): Promise<boolean> {
    return (await stateStorage.writeState(state)) && retryLoad();
  }

  return { result, retryLoad, overwriteState };
}
