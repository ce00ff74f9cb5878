import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { useDialogs } from '@/components/ui/useDialogs';
import { useSaveChange } from '@/hooks/useSaveChange';
import { useAppSelector } from '@/hooks/useStore';
import { deleteGoal, undoRedemption } from '@/lib/domain/goalChanges';
import type { Goal } from '@/lib/domain/schema';
import { saveLedger } from '@/lib/store/saveThunks';
import { selectLedger } from '@/lib/store/selectors';

import { describeRateEffect } from './describeRateEffect';

const MENU_ITEMS: MenuItem<'edit' | 'undo' | 'delete'>[] = [
  { value: 'edit', title: 'Edit goal', icon: 'create-outline' },
  { value: 'undo', title: 'Undo redeeming', icon: 'arrow-undo-outline' },
  { value: 'delete', title: 'Delete goal', icon: 'trash-outline', isDestructive: true },
];

type GoalMenuButtonProps = {
  goal: Goal;
  /** Called after the user confirms the deletion and before `goal` leaves the store. */
  onDelete: () => void;
};

export function GoalMenuButton({ goal, onDelete }: GoalMenuButtonProps): ReactElement {
  const currentLedger = useAppSelector(selectLedger);
  const { confirmAction, showMenu } = useDialogs();
  const saveChange = useSaveChange();

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'arrow-undo-outline',
      title: 'Undo redeeming?',
      message: [`“${goal.name}” goes back to reached. `, describeRateEffect(goal, currentLedger)],
      confirmLabel: 'Undo redeeming',
    });
    if (!isConfirmed) return;
    await saveChange(
      saveLedger((ledger) => undoRedemption(ledger, goal.id)),
      'Goal set back to reached',
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: 'Delete this goal?',
      message: [`“${goal.name}” will be removed for good. `, describeRateEffect(goal, currentLedger)],
      confirmLabel: 'Delete goal',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDelete();
    await saveChange(
      saveLedger((ledger) => deleteGoal(ledger, goal.id)),
      'Goal deleted',
    );
  }

  async function openMenu(): Promise<void> {
    const items = MENU_ITEMS.filter(({ value }) => value !== 'undo' || goal.state === 'redeemed');
    const action = await showMenu({ title: goal.name, items });
    if (action === 'edit') router.navigate({ pathname: '/goal-form', params: { id: goal.id } });
    if (action === 'undo') await confirmUndo();
    if (action === 'delete') await confirmDeletion();
  }

  return <IconButton icon="ellipsis-horizontal" label="Goal options" onPress={openMenu} />;
}
