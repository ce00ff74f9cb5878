import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { INITIAL_STATE } from '@/lib/domain/storedState';

import { DisplayProvider } from './DisplayProvider';
import { MessageScreen } from './MessageScreen';

/** Replaces the app after a render error. It is outside the lock, so it shows no detail of the error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <DisplayProvider settings={INITIAL_STATE.settings}>
      <MessageScreen
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Tallymoon could not show this screen. Everything you have saved is still on your phone."
      >
        <ActionButton label="Try again" onPress={retry} />
      </MessageScreen>
    </DisplayProvider>
  );
}
