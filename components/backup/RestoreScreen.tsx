import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { closeScreen } from '@/components/ui/closeScreen';
import { useSaveChange } from '@/hooks/useSaveChange';
import { useAppSelector } from '@/hooks/useStore';
import type { StoredState } from '@/lib/domain/storedState';
import { saveStoredState } from '@/lib/store/saveThunks';
import { selectIsOnboarded, selectLedger, selectSettings } from '@/lib/store/selectors';

import { RestoreFlow } from './RestoreFlow';

export function RestoreScreen(): ReactElement {
  const settings = useAppSelector(selectSettings);
  const ledger = useAppSelector(selectLedger);
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const saveChange = useSaveChange();

  async function restoreState(backup: StoredState): Promise<void> {
    const areAmountsHidden = settings.areAmountsHidden || backup.settings.areAmountsHidden;
    const state = {
      ...backup,
      settings: { ...backup.settings, lockMode: settings.lockMode, areAmountsHidden },
    };
    if (!(await saveChange(saveStoredState(state), 'Backup restored'))) return;
    // `dismissTo` pops one navigator only. This screen is in the root stack, and Settings in a nested one.
    if (router.canGoBack()) router.back();
    router.dismissTo('/');
  }

  return (
    <RestoreFlow
      deviceData={isOnboarded ? { settings, ledger } : 'empty'}
      onRestore={restoreState}
      onClose={isOnboarded ? closeScreen : () => router.dismissTo('/onboarding')}
    />
  );
}
