import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useBiometricMethod } from '@/components/lock/useBiometricMethod';
import { GroupedRow } from '@/components/ui/GroupedRow';

import { useSetting } from './useSetting';

export function LockRow(): ReactElement {
  const [lockMode] = useSetting('lockMode');
  const method = useBiometricMethod();
  const modeNames = { off: 'Off', pin: 'PIN', biometric: method === null ? 'PIN' : method?.name };
  return (
    <GroupedRow
      icon="lock-closed-outline"
      title="Lock"
      value={modeNames[lockMode]}
      valueColor="textMuted"
      onPress={() => router.navigate('/lock-setup')}
    />
  );
}
