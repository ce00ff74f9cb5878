import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { FONT_ASSETS } from '@/constants/typography';
import { INITIAL_STATE } from '@/lib/domain/storedState';

import { AppShell } from './AppShell';
import { RecoveryScreen } from './RecoveryScreen';
import { RootStack } from './RootStack';
import { useStartup } from './useStartup';

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const { result, ...recoveryActions } = useStartup();
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        {result.ok ? (
          <Provider store={result.value}>
            <RootStack />
          </Provider>
        ) : (
          <AppShell settings={INITIAL_STATE.settings}>
            <RecoveryScreen failure={result.error} {...recoveryActions} />
          </AppShell>
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
