import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { useDialogs } from '@/components/ui/useDialogs';
import { useToast } from '@/hooks/useToast';
import { INITIAL_STATE } from '@/lib/domain/storedState';
import type { LoadFailure } from '@/lib/store/stateStorage';

import { MessageScreen } from './MessageScreen';
import type { RecoveryActions } from './useStartup';

const FAILURE_MESSAGES: Record<LoadFailure['cause'], string> = {
  readFailed:
    'Your phone did not hand over the saved data. Nothing has been changed. Try again, or close the app and reopen it.',
  invalid: 'The saved data is damaged. Nothing has been changed or overwritten.',
  newerVersion: 'A newer version of Tallymoon saved it. Nothing has been changed. Update the app to open it.',
};

export function RecoveryScreen({
  failure,
  retryLoad,
  overwriteState,
}: RecoveryActions & { failure: LoadFailure }): ReactElement {
  const { confirmAction } = useDialogs();
  const showToast = useToast();

  async function retryStartup(): Promise<void> {
    if (!(await retryLoad())) showToast('Your data still cannot be opened.', 'error');
  }

  async function eraseData(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: 'Erase all data?',
      message: 'Every account, month and goal on this phone is deleted for good.',
      confirmLabel: 'Erase all data',
      isDestructive: true,
    });
    if (isConfirmed && !(await overwriteState(INITIAL_STATE))) {
      showToast('Your phone’s storage is not responding. Close the app and try again.', 'error');
    }
  }

  return (
    <MessageScreen
      icon="warning-outline"
      title="Your data could not be opened"
      message={FAILURE_MESSAGES[failure.cause]}
    >
      <ActionButton label="Try again" onPress={retryStartup} />
      <ActionButton label="Erase and start over" variant="destructive" onPress={eraseData} />
    </MessageScreen>
  );
}
