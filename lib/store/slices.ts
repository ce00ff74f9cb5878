import { combineSlices, createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MIN_MONTH } from '@/constants/limits';
import type { CalendarDay } from '@/lib/domain/month';
import type { Ledger, Settings } from '@/lib/domain/schema';
import { INITIAL_STATE, type StoredState } from '@/lib/domain/storedState';

/** Replaces settings and ledger in one step, for onboarding, restoring and deleting all data. */
export const replaceStoredState = createAction<StoredState>('root/replaceStoredState');

const settingsSlice = createSlice({
  name: 'settings',
  initialState: INITIAL_STATE.settings,
  reducers: {
    updateSettings: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(replaceStoredState, (_, { payload }) => payload.settings),
});

/** The ledger's rules are the pure functions in `lib/domain`; `saveLedger` applies one and stores the result. */
const ledgerSlice = createSlice({
  name: 'ledger',
  initialState: INITIAL_STATE.ledger,
  reducers: {
    replaceLedger: (_, { payload }: PayloadAction<Ledger>) => payload,
  },
  extraReducers: (builder) => builder.addCase(replaceStoredState, (_, { payload }) => payload.ledger),
});

/** Never persisted: storing a write failure would start another write. */
const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: { today: { month: MIN_MONTH, day: 1 }, hasWriteFailed: false },
  reducers: {
    setToday(runtime, { payload }: PayloadAction<CalendarDay>) {
      Object.assign(runtime.today, payload);
    },
    setWriteFailed(runtime, { payload }: PayloadAction<boolean>) {
      runtime.hasWriteFailed = payload;
    },
  },
});

export const { updateSettings } = settingsSlice.actions;
export const { replaceLedger } = ledgerSlice.actions;
export const { setToday, setWriteFailed } = runtimeSlice.actions;

export const rootReducer = combineSlices(settingsSlice, ledgerSlice, runtimeSlice);
export type RootState = ReturnType<typeof rootReducer>;
