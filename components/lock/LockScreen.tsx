import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useAdapters } from '@/hooks/useAdapters';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { NO_ATTEMPTS, writeAttempts } from '@/lib/lock/pinAttempts';
import { readPinStatus, type PinStatus } from '@/lib/lock/pinSecrets';

import { ForgottenPinButton } from './ForgottenPinButton';
import { PinResetSteps } from './PinResetSteps';
import { PinUnavailableScreen } from './PinUnavailableScreen';
import { UnlockForm } from './UnlockForm';

type LockScreenProps = {
  isBiometricOn: boolean;
  onUnlock: () => void;
  onErase: () => Promise<boolean>;
  onBack: () => void;
};

export function LockScreen({ isBiometricOn, onUnlock, onErase, onBack }: LockScreenProps): ReactElement {
  const { secureStore } = useAdapters();
  const [pinStatus, setPinStatus] = useState<PinStatus | null>(null);
  const [isResetting, setIsResetting] = useState(false);
  useAndroidBack(onBack);

  const refreshStatus = useCallback(() => readPinStatus(secureStore).then(setPinStatus), [secureStore]);
  useEffect(() => {
    void refreshStatus();
  }, [refreshStatus]);

  function unlockWithoutPin(): void {
    void writeAttempts(secureStore, NO_ATTEMPTS);
    onUnlock();
  }

  if (isResetting) {
    return (
      <PinResetSteps
        hasSecrets={pinStatus === 'present'}
        onDone={unlockWithoutPin}
        onCancel={() => setIsResetting(false)}
      />
    );
  }
  if (pinStatus === 'missing' || pinStatus === 'unreadable') {
    return (
      <PinUnavailableScreen
        pinStatus={pinStatus}
        onRetry={refreshStatus}
        onReset={() => setIsResetting(true)}
      />
    );
  }
  return (
    <ScreenFrame hasGradient>
      {pinStatus === 'present' && (
        <UnlockForm
          isBiometricOn={isBiometricOn}
          footer={<ForgottenPinButton onReset={() => setIsResetting(true)} onErase={onErase} />}
          onVerified={onUnlock}
          onBiometricSuccess={unlockWithoutPin}
          onReadFailure={() => setPinStatus('unreadable')}
        />
      )}
    </ScreenFrame>
  );
}
