import type { ReactElement } from 'react';

import { ERASE_CONFIRMATION, STORAGE_ERROR } from '@/components/root/eraseTexts';
import { ActionButton } from '@/components/ui/ActionButton';
import { useDialogs } from '@/components/ui/useDialogs';
import { useAdapters } from '@/hooks/useAdapters';
import { useToast } from '@/hooks/useToast';
import { readPasscodeReset } from '@/lib/lock/pinSecrets';

import { SECURE_STORE_ERROR } from './messages';
import { useOwnerAuthentication } from './useOwnerAuthentication';

const RESET_ANSWER = { value: 'reset', label: 'Use phone passcode', variant: 'primary' } as const;
const ERASE_ANSWER = { value: 'erase', label: 'Erase and start over', variant: 'destructive' } as const;

type ForgottenPinButtonProps = {
  /** Called once the device has authenticated its owner. */
  onReset: () => void;
  onErase: () => Promise<boolean>;
};

export function ForgottenPinButton({ onReset, onErase }: ForgottenPinButtonProps): ReactElement {
  const { secureStore, biometrics } = useAdapters();
  const { askQuestion, confirmAction } = useDialogs();
  const showToast = useToast();
  const authenticateOwner = useOwnerAuthentication();

  async function canResetPin(): Promise<boolean> {
    return (await readPasscodeReset(secureStore)) && biometrics.hasDevicePasscode();
  }

  async function eraseData(): Promise<void> {
    const isConfirmed = await confirmAction(ERASE_CONFIRMATION);
    if (isConfirmed && !(await onErase())) showToast(STORAGE_ERROR, 'error');
  }

  async function showOptions(): Promise<void> {
    const canReset = await canResetPin().catch(() => null);
    if (canReset === null) return showToast(SECURE_STORE_ERROR, 'error');
    const answer = await askQuestion<'reset' | 'erase'>({
      icon: 'help-buoy-outline',
      title: 'Forgot your PIN?',
      message: canReset
        ? 'Confirm with your phone’s passcode, then choose a new PIN. Your data stays.'
        : 'The only way back in is to erase the data on this phone. You can then restore a backup with its recovery code.',
      answers: canReset ? [RESET_ANSWER, ERASE_ANSWER] : [ERASE_ANSWER],
    });
    if (answer === 'erase') await eraseData();
    if (answer === 'reset' && (await authenticateOwner())) onReset();
  }

  return <ActionButton label="Forgot your PIN?" variant="plain" onPress={showOptions} />;
}
