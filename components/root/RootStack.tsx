import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { selectIsOnboarded, selectSettings } from '@/lib/store/selectors';

import { AppShell } from './AppShell';
import { getScreenOptions } from './getScreenOptions';
import { useLifecycleSync } from './useLifecycleSync';
import { WriteFailureFrame } from './WriteFailureFrame';

export function RootStack(): ReactElement {
  const settings = useAppSelector(selectSettings);
  const isOnboarded = useAppSelector(selectIsOnboarded);
  useLifecycleSync();
  return (
    <AppShell settings={settings}>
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
