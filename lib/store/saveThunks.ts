import { markReachedGoals } from '@/lib/domain/markReachedGoals';
import type { Ledger, Settings } from '@/lib/domain/schema';
import type { StoredState } from '@/lib/domain/storedState';

import type { AppThunk } from './createAppStore';
import { findRefusal, type Refusal } from './findRefusal';
import { replaceLedger, replaceStoredState, updateSettings } from './slices';

/** After `writeFailed` the change is in memory only. After a `Refusal` nothing has changed. */
export type SaveOutcome = 'saved' | 'writeFailed' | Refusal;

/** Writes pending changes now, or retries a failed write. */
export function flushChanges(): AppThunk<SaveOutcome> {
  return async (_dispatch, _getState, { flushState }) => ((await flushState()) ? 'saved' : 'writeFailed');
}

/** Applies `updateLedger` to the current ledger, marks the goals that it reaches, and stores the result. */
export function saveLedger(updateLedger: (ledger: Ledger) => Ledger): AppThunk<SaveOutcome> {
  return async (dispatch, getState) => {
    const { settings, ledger: currentLedger } = getState();
    const ledger = markReachedGoals(updateLedger(currentLedger));
    const refusal = findRefusal({ settings, ledger }, currentLedger);
    if (refusal) return refusal;
    dispatch(replaceLedger(ledger));
    return dispatch(flushChanges());
  };
}

export function saveSettings(changes: Partial<Settings>): AppThunk<SaveOutcome> {
  return (dispatch) => {
    dispatch(updateSettings(changes));
    return dispatch(flushChanges());
  };
}

export function saveStoredState(state: StoredState): AppThunk<SaveOutcome> {
  return async (dispatch, getState) => {
    const refusal = findRefusal(state, getState().ledger);
    if (refusal) return refusal;
    dispatch(replaceStoredState(state));
    return dispatch(flushChanges());
  };
}
