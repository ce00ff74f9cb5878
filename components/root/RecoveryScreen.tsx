import { useState, type ReactElement } from 'react';

import { RestoreFlow } from '@/components/backup/RestoreFlow';
import { ActionButton } from '@/components/ui/ActionButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { useDialogs } from '@/components/ui/useDialogs';
import { useShareFile } from '@/hooks/useShareFile';
import { useToast } from '@/hooks/useToast';
import { INITIAL_STATE, type StoredState } from '@/lib/domain/storedState';
import type { LoadFailure } from '@/lib/store/stateStorage';

import { ERASE_CONFIRMATION, STORAGE_ERROR } from './eraseTexts';
import { MessageScreen } from './MessageScreen';
import type { RecoveryActions } from './useStartup';

const FAILURE_MESSAGES: Record<LoadFailure['cause'], string> = {
  readFailed:
    'The saved data could not be read. Nothing has been changed. Try again, or close the app and reopen it.',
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
  const shareFile = useShareFile();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const [isRestoring, setIsRestoring] = useState(false);

  async function retryStartup(): Promise<void> {
    setHasRetryFailed(false);
    setHasRetryFailed(!(await retryLoad()));
  }

  async function replaceData(state: StoredState): Promise<void> {
    if (!(await overwriteState(state))) showToast(STORAGE_ERROR, 'error');
  }

  async function eraseData(): Promise<void> {
    if (await confirmAction(ERASE_CONFIRMATION)) await replaceData(INITIAL_STATE);
  }

  async function shareStoredText(text: string): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'share-outline',
      title: 'Share the saved data?',
      message: 'The file is not encrypted. Anyone who gets it can read your account names and balances.',
      confirmLabel: 'Share the file',
    });
    if (isConfirmed) await shareFile({ name: 'tallymoon-saved-data.txt', mimeType: 'text/plain', text });
  }

  if (isRestoring) {
    return (
      <RestoreFlow deviceData="unreadable" onRestore={replaceData} onClose={() => setIsRestoring(false)} />
    );
  }

  return (
    <MessageScreen
      icon="warning-outline"
      title="Your data could not be opened"
      message={FAILURE_MESSAGES[failure.cause]}
    >
      {hasRetryFailed && <InlineMessage phrase="Your data still cannot be opened." />}
      {failure.cause === 'readFailed' && <ActionButton label="Try again" onPress={retryStartup} />}
      <ActionButton
        label="Restore a backup"
        variant={failure.cause === 'invalid' ? 'primary' : 'secondary'}
        onPress={() => setIsRestoring(true)}
      />
      {failure.cause !== 'readFailed' && (
        <ActionButton
          label="Share the saved data"
          variant="secondary"
          onPress={() => shareStoredText(failure.storedText)}
        />
      )}
      <ActionButton label="Erase and start over" variant="destructive" onPress={eraseData} />
    </MessageScreen>
  );
}
