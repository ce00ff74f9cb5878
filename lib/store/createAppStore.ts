import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig } from 'redux-persist';

import type { CalendarDay } from '@/lib/domain/month';
import { STATE_VERSION, type StoredState } from '@/lib/domain/storedState';

import { rootReducer, setToday, setWriteFailed, type RootState } from './slices';
import type { StateStorage } from './stateStorage';

type Persistence = {
  /** Writes pending changes now, or retries a failed write, and resolves to whether the state is stored. */
  flushState(): Promise<boolean>;
};

export type AppDispatch = ThunkDispatch<RootState, Persistence, UnknownAction>;
export type AppThunk<Value> = ThunkAction<Promise<Value>, RootState, Persistence, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/**
 * Creates the persisted store from `storedState`, which the caller has already read and validated. If
 * redux-persist read it, any failure would make it overwrite the stored data with the initial state.
 */
export async function createAppStore(
  stateStorage: StateStorage,
  storedState: StoredState,
  today: CalendarDay,
): Promise<AppStore> {
  let pendingWrite: Promise<boolean> | null = null;

  async function writeState(state: StoredState): Promise<boolean> {
    const write = stateStorage.writeState(state);
    pendingWrite = write;
    const isStored = await write;
    if (pendingWrite === write) pendingWrite = null;
    store.dispatch(setWriteFailed(!isStored));
    return isStored;
  }

  function flushState(): Promise<boolean> {
    // `flush` starts the write synchronously, but its promise also resolves after a failure.
    void persistor.flush();
    return pendingWrite ?? writeState(store.getState());
  }

  const persistConfig: PersistConfig<RootState> = {
    key: 'root',
    version: STATE_VERSION,
    whitelist: ['settings', 'ledger'],
    timeout: 0,
    serialize: false,
    getStoredState: async () => ({ ...storedState, _persist: { version: STATE_VERSION, rehydrated: false } }),
    storage: {
      setItem: (_key: string, state: StoredState) => writeState(state),
      getItem: () => Promise.reject(new Error('getItem is unsupported; state is read by loadState')),
      removeItem: () => Promise.reject(new Error('removeItem is unsupported; dispatch replaceStoredState')),
    },
  };
  const persistence: Persistence = { flushState };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    // The development checks walk every balance on each action, and immer already freezes the state.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: persistence },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  store.dispatch(setToday(today));

  const persistor = persistStore(store);
  await new Promise<void>((resolve) => persistor.subscribe(resolve));
  return store;
}
