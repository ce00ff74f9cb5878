import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { createStoredState } from '@/dev/ledgers/createLedger';
import { AdaptersContext } from '@/hooks/useAdapters';
import type { Ledger, Settings } from '@/lib/domain/schema';
import { serializeState, type StoredState } from '@/lib/domain/storedState';
import { STATE_KEY } from '@/lib/store/stateStorage';

import { createTestAdapters, type TestAdapters } from './createTestAdapters';
import { resetSystemEvents } from './systemEvents';
import { advanceTimers } from './userActions';

type RenderOptions = {
  /** Stored before launch, for a user who has completed onboarding. Without it, storage is left as it is. */
  ledger?: Ledger;
  settings?: Partial<Settings>;
  url?: string;
  adapters?: TestAdapters;
  window?: { width?: number; fontScale?: number };
};

/** Launches the real route tree and store on fakes, and returns the fakes. */
export async function renderApp({
  ledger,
  settings,
  url = '/',
  adapters = createTestAdapters(),
  window,
}: RenderOptions = {}) {
  if (ledger) adapters.storage.values.set(STATE_KEY, serializeState(createStoredState(ledger, settings)));
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1, ...window } });
  resetSystemEvents();
  renderRouter('app', {
    initialUrl: url,
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  await advanceTimers();
  return adapters;
}

/** Launches the app again on the same device, without giving it a chance to write. */
export async function restartApp(adapters: TestAdapters, url = '/') {
  screen.unmount();
  await renderApp({ adapters, url });
}

export function readStoredState(adapters: TestAdapters): StoredState {
  return JSON.parse(adapters.storage.values.get(STATE_KEY) ?? 'null');
}
