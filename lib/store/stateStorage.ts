import type { StorageAdapter } from '@/lib/adapters';
import {
  INITIAL_STATE,
  parseVersionedState,
  serializeState,
  type StateError,
  type StoredState,
} from '@/lib/domain/storedState';
import { parseJson } from '@/lib/parseJson';
import type { Result } from '@/lib/result';

/** All state is under one key, because a write of several keys is not atomic on iOS. */
export const STATE_KEY = 'tallymoon.state';

export type LoadFailure = { cause: 'readFailed' } | { cause: StateError; storedText: string };

export type StateStorage = {
  /** Resolves to `INITIAL_STATE` on a fresh install. It never writes. */
  loadState(): Promise<Result<StoredState, LoadFailure>>;
  /** Queues a write behind the earlier ones and resolves to whether `state` is now stored. */
  writeState(state: StoredState): Promise<boolean>;
};

export function createStateStorage(storage: StorageAdapter): StateStorage {
  let hasLoadFailed = false;
  /** The state that storage is known to hold. */
  let confirmedState: StoredState | null = null;
  let lastWrite = Promise.resolve(true);

  async function readState(): Promise<Result<StoredState, LoadFailure>> {
    const storedText = await storage.getItem(STATE_KEY).catch(() => undefined);
    // On iOS, a read after a failed one returns null, as on a fresh install.
    if (storedText === undefined || (storedText === null && hasLoadFailed)) {
      return { ok: false, error: { cause: 'readFailed' } };
    }
    if (storedText === null) return { ok: true, value: INITIAL_STATE };

    const result = parseVersionedState(parseJson(storedText));
    return result.ok ? result : { ok: false, error: { cause: result.error, storedText } };
  }

  async function writeIfChanged(state: StoredState): Promise<boolean> {
    if (state.settings === confirmedState?.settings && state.ledger === confirmedState.ledger) return true;
    try {
      await storage.setItem(STATE_KEY, serializeState(state));
      confirmedState = state;
      return true;
    } catch {
      confirmedState = null;
      return false;
    }
  }

  return {
    async loadState() {
      const result = await readState();
      if (result.ok) confirmedState = result.value;
      else hasLoadFailed = true;
      return result;
    },
    writeState({ settings, ledger }) {
      lastWrite = lastWrite.then(() => writeIfChanged({ settings, ledger }));
      return lastWrite;
    },
  };
}
