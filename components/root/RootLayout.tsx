import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { FONT_ASSETS } from '@/constants/typography';
import { useAdapters } from '@/hooks/useAdapters';

import { RecoveryShell } from './RecoveryShell';
import { RootStack } from './RootStack';
import { useStartup } from './useStartup';

export function RootLayout(): ReactElement | null {
  const { files } = useAdapters();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const { result, ...recoveryActions } = useStartup();
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  // Android may read a shared file after the share sheet has closed, so exports stay until the next launch.
  useEffect(() => {
    files.deleteCachedFiles().catch(() => undefined);
  }, [files]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        {result.ok ? (
          <Provider store={result.value}>
            <RootStack />
          </Provider>
        ) : (
          <RecoveryShell failure={result.error} {...recoveryActions} />
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
