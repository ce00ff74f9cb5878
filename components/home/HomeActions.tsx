import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useSaveChange } from '@/hooks/useSaveChange';
import { useAppSelector } from '@/hooks/useStore';
import { saveSettings } from '@/lib/store/saveThunks';
import { selectSettings } from '@/lib/store/selectors';

export function HomeActions({ hasAmounts }: { hasAmounts: boolean }): ReactElement {
  const { areAmountsHidden } = useAppSelector(selectSettings);
  const saveChange = useSaveChange();
  return (
    <>
      {(hasAmounts || areAmountsHidden) && (
        <IconButton
          icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
          label={areAmountsHidden ? 'Show amounts' : 'Hide amounts'}
          onPress={() => saveChange(saveSettings({ areAmountsHidden: !areAmountsHidden }))}
        />
      )}
      <IconButton icon="settings-outline" label="Settings" onPress={() => router.navigate('/settings')} />
    </>
  );
}
