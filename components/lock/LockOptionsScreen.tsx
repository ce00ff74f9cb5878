import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { SummaryText } from '@/components/ui/SummaryText';
import { useAdapters } from '@/hooks/useAdapters';
import { useToast } from '@/hooks/useToast';
import type { Settings } from '@/lib/domain/schema';

import { PinOptions } from './PinOptions';
import { useBiometricMethod } from './useBiometricMethod';

type LockOptionsScreenProps = {
  lockMode: Settings['lockMode'];
  /** Called with a mode other than `lockMode`. */
  onSelectMode: (lockMode: Settings['lockMode']) => Promise<void>;
  onChangePin: () => void;
};

export function LockOptionsScreen({
  lockMode,
  onSelectMode,
  onChangePin,
}: LockOptionsScreenProps): ReactElement {
  const { biometrics } = useAdapters();
  const showToast = useToast();
  const method = useBiometricMethod();

  /** The prompt proves that the method works, and makes iOS ask for the Face ID permission now. */
  async function selectBiometricMode(methodName: string): Promise<void> {
    const result = await biometrics.authenticateWithBiometrics(`Use ${methodName} for Tallymoon`);
    if (result === 'success') await onSelectMode('biometric');
    else showToast(`${methodName} did not confirm that it is you. Nothing was changed.`, 'error');
  }

  return (
    <StackScreen title="Lock" dismissal="close">
      <SummaryText phrase="With a lock, Tallymoon checks that it is you when it starts and after a minute away." />
      <RowGroup>
        <ChoiceRow
          icon="lock-open-outline"
          title="Off"
          subtitle="Opens straight away"
          isChecked={lockMode === 'off'}
          onPress={() => lockMode !== 'off' && onSelectMode('off')}
        />
        <ChoiceRow
          icon="keypad-outline"
          title="PIN"
          subtitle="A number only you know"
          isChecked={lockMode === 'pin' || (lockMode === 'biometric' && method === null)}
          onPress={() => lockMode !== 'pin' && onSelectMode('pin')}
        />
        {method && (
          <ChoiceRow
            icon={method.icon}
            title={method.name}
            subtitle="With a PIN to fall back on"
            isChecked={lockMode === 'biometric'}
            onPress={() => lockMode !== 'biometric' && selectBiometricMode(method.name)}
          />
        )}
      </RowGroup>
      {method === null && (
        <Footnote phrase="To unlock with your face or fingerprint, first set it up in your phone’s settings." />
      )}
      {lockMode !== 'off' && <PinOptions onChangePin={onChangePin} />}
    </StackScreen>
  );
}
