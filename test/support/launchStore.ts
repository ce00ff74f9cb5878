import type { StorageAdapter } from '@/lib/adapters';
import { createAppStore } from '@/lib/store/createAppStore';
import { createStateStorage } from '@/lib/store/stateStorage';

/** Starts the store on `storage` as a launch does. Resolves to null if the stored state is unreadable. */
export async function launchStore(storage: StorageAdapter) {
  const stateStorage = createStateStorage(storage);
  const result = await stateStorage.loadState();
  return result.ok ? createAppStore(stateStorage, result.value, { month: '2027-01', day: 8 }) : null;
}
