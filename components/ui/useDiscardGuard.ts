import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { closeScreen } from './closeScreen';
import { useDialogs } from './useDialogs';

type DiscardGuard = {
  /** Resolves to true if there are no changes or the user agrees to discard them. */
  confirmDiscard(): Promise<boolean>;
  /** Navigates away without the question, after the changes were saved. */
  leaveForm(navigate?: () => void): void;
};

/** Asks before any navigation, including Android's Back, removes a form with changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const isLeavingRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    if (!hasChanges) return true;
    return confirmAction({
      icon: 'create-outline',
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function leaveForm(navigate: () => void = closeScreen): void {
    isLeavingRef.current = true;
    navigate();
  }

  return { confirmDiscard, leaveForm };
}
