import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ReminderSync } from '@/components/settings/ReminderSync';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { INITIAL_STATE } from '@/lib/domain/storedState';
import { saveStoredState } from '@/lib/store/saveThunks';
import { selectIsOnboarded, selectSettings } from '@/lib/store/selectors';

import { AppShell } from './AppShell';
import { getScreenOptions } from './getScreenOptions';
import { useDeviceCleanup } from './useDeviceCleanup';
import { useLifecycleSync } from './useLifecycleSync';
import { WriteFailureFrame } from './WriteFailureFrame';

export function RootStack(): ReactElement {
  const settings = useAppSelector(selectSettings);
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const dispatch = useAppDispatch();
  useLifecycleSync();
  useDeviceCleanup();

  /** The data leaves memory even if the write fails, which the banner then reports. */
  async function eraseData(): Promise<boolean> {
    await dispatch(saveStoredState(INITIAL_STATE));
    return true;
  }

  return (
    <AppShell settings={settings} onErase={eraseData}>
      <ReminderSync />
      <WriteFailureFrame>
        <Stack screenOptions={getScreenOptions}>
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      </WriteFailureFrame>
    </AppShell>
  );
}
