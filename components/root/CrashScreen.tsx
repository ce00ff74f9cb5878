import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { INITIAL_STATE } from '@/lib/domain/storedState';

import { DisplayProvider } from './DisplayProvider';
import { MessageScreen } from './MessageScreen';

/** Replaces the main screens after a render error. The store stays mounted, with any unwritten changes. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessageScreen
      icon="alert-circle-outline"
      title="Something went wrong"
      message="Tallymoon could not show this screen. Everything you have saved is still on your phone."
    >
      <ActionButton label="Try again" onPress={retry} />
    </MessageScreen>
  );
}

/** Replaces the whole app, including its providers, after a render error outside the main screens. */
export function RootCrashScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <DisplayProvider settings={INITIAL_STATE.settings}>
      <CrashScreen {...props} />
    </DisplayProvider>
  );
}
