import { useCallback } from 'react';

import type { AppThunk } from '@/lib/store/createAppStore';
import { REFUSAL_MESSAGES } from '@/lib/store/findRefusal';
import type { SaveOutcome } from '@/lib/store/saveThunks';

import { useAppDispatch } from './useStore';
import { useToast } from './useToast';

/** Resolves to whether the change was applied. That includes a failed write, which the banner reports. */
type SaveChange = (saveThunk: AppThunk<SaveOutcome>, successMessage?: string) => Promise<boolean>;

/** Returns a function that dispatches a save and shows `successMessage` only once the data is stored. */
export function useSaveChange(): SaveChange {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return useCallback(
    async (saveThunk, successMessage) => {
      const outcome = await dispatch(saveThunk);
      if (outcome !== 'saved' && outcome !== 'writeFailed') {
        showToast(REFUSAL_MESSAGES[outcome], 'error');
        return false;
      }
      if (outcome === 'saved' && successMessage) showToast(successMessage);
      return true;
    },
    [dispatch, showToast],
  );
}
