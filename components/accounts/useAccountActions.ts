import { router } from 'expo-router';

import { closeScreen } from '@/components/ui/closeScreen';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { useDialogs } from '@/components/ui/useDialogs';
import { useSaveChange } from '@/hooks/useSaveChange';
import { useAppSelector } from '@/hooks/useStore';
import { reopenAccount } from '@/lib/domain/accountUpdates';
import { deleteAccount } from '@/lib/domain/deleteAccount';
import type { Account } from '@/lib/domain/schema';
import { joinPhrases } from '@/lib/format/phrase';
import { saveLedger } from '@/lib/store/saveThunks';
import { selectLedger } from '@/lib/store/selectors';

import { describeDeletion } from './describeDeletion';

type AccountAction = 'edit' | 'convert' | 'archive' | 'reopen' | 'delete';
type AccountActions = { runAction(action: AccountAction): Promise<unknown>; openMenu(): Promise<void> };

const MENU_ITEMS: MenuItem<AccountAction>[] = [
  { value: 'edit', icon: 'create-outline', title: 'Edit account' },
  { value: 'convert', icon: 'wallet-outline', title: 'Split into accounts' },
  { value: 'archive', icon: 'archive-outline', title: 'Archive account' },
  { value: 'reopen', icon: 'arrow-undo-outline', title: 'Reopen account' },
  { value: 'delete', icon: 'trash-outline', title: 'Delete account', isDestructive: true },
];

export function isActionAvailable(action: AccountAction, { kind, archivedFromMonth }: Account): boolean {
  if (action === 'convert') return kind === 'total' && archivedFromMonth === null;
  if (action === 'archive') return kind !== 'total' && archivedFromMonth === null;
  if (action === 'reopen') return kind !== 'total' && archivedFromMonth !== null;
  return true;
}

export function useAccountActions(account: Account): AccountActions {
  const currentLedger = useAppSelector(selectLedger);
  const { askQuestion, showMenu } = useDialogs();
  const saveChange = useSaveChange();
  const params = { id: account.id };

  async function confirmDeletion(): Promise<void> {
    const isArchiveOffered =
      isActionAvailable('archive', account) &&
      currentLedger.entries.some(({ balances }) => balances[account.id]);
    const archiveAnswer = { value: 'archive', label: 'Archive instead' } as const;
    const deleteAnswer = { value: 'delete', label: 'Delete account', variant: 'destructive' } as const;
    const answer = await askQuestion<AccountAction>({
      icon: 'trash-outline',
      title: `Delete ${account.name}?`,
      message: joinPhrases(
        [describeDeletion(account, currentLedger), isArchiveOffered && 'Archiving keeps its history.'],
        ' ',
      ),
      answers: isArchiveOffered ? [archiveAnswer, deleteAnswer] : [deleteAnswer],
    });
    if (answer === 'archive') await runAction('archive');
    if (answer !== 'delete') return;
    // Closed first, because the screen would otherwise report a missing account during the write.
    closeScreen();
    await saveChange(
      saveLedger((ledger) => deleteAccount(ledger, account)),
      'Account deleted',
    );
  }

  async function runAction(action: AccountAction): Promise<unknown> {
    switch (action) {
      case 'edit':
        return router.navigate({ pathname: '/account-form', params });
      case 'convert':
        // The conversion may delete the total, so this screen must not stay below it.
        return router.replace('/convert');
      case 'archive':
        return router.navigate({ pathname: '/archive-account', params });
      case 'reopen':
        return saveChange(
          saveLedger((ledger) => reopenAccount(ledger, account)),
          'Account reopened',
        );
      case 'delete':
        return confirmDeletion();
    }
  }

  async function openMenu(): Promise<void> {
    const items = MENU_ITEMS.filter(({ value }) => isActionAvailable(value, account));
    const action = await showMenu({ title: account.name, items });
    if (action) await runAction(action);
  }

  return { runAction, openMenu };
}
