import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';

import { useAdapters } from '@/hooks/useAdapters';

import { CurrentPinForm } from './CurrentPinForm';
import { useBiometricMethod } from './useBiometricMethod';

type UnlockFormProps = {
  isBiometricOn: boolean;
  footer: ReactNode;
  onVerified: () => void;
  onBiometricSuccess: () => void;
  onReadFailure: () => void;
};

/** Shows the biometric prompt once, above the PIN form that is its fallback. */
export function UnlockForm({
  isBiometricOn,
  onBiometricSuccess,
  ...formProps
}: UnlockFormProps): ReactElement {
  const { biometrics } = useAdapters();
  const method = useBiometricMethod();

  async function showPrompt(): Promise<void> {
    if ((await biometrics.authenticateWithBiometrics('Unlock Tallymoon')) === 'success') onBiometricSuccess();
  }

  const showInitialPrompt = useEffectEvent(showPrompt);
  useEffect(() => {
    if (isBiometricOn) void showInitialPrompt();
  }, [isBiometricOn]);

  const extraKey =
    isBiometricOn && method
      ? { icon: method.icon, label: `Use ${method.name}`, onPress: showPrompt }
      : undefined;
  return <CurrentPinForm {...formProps} title="Enter your PIN" submitLabel="Unlock" extraKey={extraKey} />;
}
