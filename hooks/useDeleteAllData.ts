import { INITIAL_STATE } from '@/lib/domain/storedState';
import { saveStoredState } from '@/lib/store/saveThunks';

import { useSaveChange } from './useSaveChange';

/**
 * Returns a function that resets the store, which leads to onboarding. `useDeviceCleanup` and `ReminderSync`
 * then delete the PIN secrets, cached files and reminders.
 */
export function useDeleteAllData(): () => Promise<boolean> {
  const saveChange = useSaveChange();
  return () => saveChange(saveStoredState(INITIAL_STATE), 'All data deleted');
}
