import { useState, type ReactElement } from 'react';

import { MessageScreen } from '@/components/root/MessageScreen';
import { ActionButton } from '@/components/ui/ActionButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { useDialogs } from '@/components/ui/useDialogs';
import { useAdapters } from '@/hooks/useAdapters';

import { useOwnerAuthentication } from './useOwnerAuthentication';

type PinUnavailableScreenProps = {
  pinStatus: 'missing' | 'unreadable';
  onRetry: () => Promise<void>;
  /** Called once the user has confirmed, by the device's own authentication if it has one. */
  onReset: () => void;
};

export function PinUnavailableScreen({
  pinStatus,
  onRetry,
  onReset,
}: PinUnavailableScreenProps): ReactElement {
  const { biometrics } = useAdapters();
  const { confirmAction } = useDialogs();
  const authenticateOwner = useOwnerAuthentication();
  const [retryCount, setRetryCount] = useState(0);

  async function confirmReset(): Promise<boolean> {
    if (await biometrics.hasDevicePasscode().catch(() => true)) return authenticateOwner();
    return confirmAction({
      icon: 'keypad-outline',
      title: 'Replace your PIN?',
      message: 'Your old PIN stops working. Your data stays as it is.',
      confirmLabel: 'Replace PIN',
    });
  }

  async function startReset(): Promise<void> {
    if (await confirmReset()) onReset();
  }

  async function retryRead(): Promise<void> {
    await onRetry();
    setRetryCount(retryCount + 1);
  }

  if (pinStatus === 'missing') {
    return (
      <MessageScreen
        icon="keypad-outline"
        title="You need a new PIN"
        message="Your data is here, but your PIN is not. That happens after moving to a new phone or restoring this one."
      >
        <ActionButton label="Set a new PIN" onPress={startReset} />
      </MessageScreen>
    );
  }
  return (
    <MessageScreen
      icon="lock-closed-outline"
      title="Your PIN cannot be checked"
      message="Your phone’s secure storage did not respond. Your data is still here."
    >
      {retryCount > 0 && <InlineMessage key={retryCount} phrase="It still does not respond." />}
      <ActionButton label="Try again" onPress={retryRead} />
      {retryCount > 0 && <ActionButton label="Set a new PIN" variant="secondary" onPress={startReset} />}
    </MessageScreen>
  );
}
