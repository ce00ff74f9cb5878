import { useEffect } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { deletePinSecrets } from '@/lib/lock/pinSecrets';
import { flushChanges } from '@/lib/store/saveThunks';
import { selectIsOnboarded, selectSettings } from '@/lib/store/selectors';

/** Deletes what the device holds outside the store once it is obsolete. A failure is retried on the next launch. */
export function useDeviceCleanup(): void {
  const { secureStore, files } = useAdapters();
  const dispatch = useAppDispatch();
  const { lockMode } = useAppSelector(selectSettings);
  const isOnboarded = useAppSelector(selectIsOnboarded);

  // This also runs on a fresh install, because the iOS Keychain outlives an uninstall.
  useEffect(() => {
    async function deleteSecrets(): Promise<void> {
      // Until `lockMode: 'off'` is stored, the next launch still needs the PIN.
      if ((await dispatch(flushChanges())) === 'saved') await deletePinSecrets(secureStore);
    }
    if (lockMode === 'off') deleteSecrets().catch(() => undefined);
  }, [dispatch, lockMode, secureStore]);

  useEffect(() => {
    if (!isOnboarded) files.deleteCachedFiles().catch(() => undefined);
  }, [files, isOnboarded]);
}
