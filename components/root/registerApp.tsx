import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AdaptersContext } from '@/hooks/useAdapters';
import type { Adapters } from '@/lib/adapters';

const routeContext = require.context('../../app', true, /\.tsx$/);

/** Starts the app on `adapters`. The splash screen stays until `RootLayout` has something to show. */
export function registerApp(adapters: Adapters): void {
  void preventAutoHideAsync();
  registerRootComponent(function App(): ReactElement {
    return (
      <AdaptersContext value={adapters}>
        <ExpoRoot context={routeContext} />
      </AdaptersContext>
    );
  });
}
