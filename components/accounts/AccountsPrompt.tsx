import type { ReactElement } from 'react';

import { openEntry } from '@/components/entry/openEntry';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconBadge } from '@/components/ui/IconBadge';
import { useAppSelector } from '@/hooks/useStore';
import { findActiveTotal } from '@/lib/domain/account';
import { selectLedger } from '@/lib/store/selectors';

import { useAddAccount } from './useAddAccount';

/** The next step while the Accounts tab has no separate accounts or no balances. */
export function AccountsPrompt(): ReactElement | null {
  const { accounts, entries } = useAppSelector(selectLedger);
  const addAccount = useAddAccount();
  const illustration = <IconBadge icon="wallet-outline" color="accent" isLarge />;

  if (findActiveTotal(accounts)) {
    return (
      <EmptyState
        illustration={illustration}
        title="See where your money is"
        message="Split your total into accounts whenever you like. Earlier months stay as they are."
      >
        <ActionButton label="Split into accounts" onPress={addAccount} />
      </EmptyState>
    );
  }
  if (accounts.every((account) => account.archivedFromMonth !== null)) {
    return (
      <EmptyState
        illustration={illustration}
        title="Add what you have and owe"
        message="Each account takes one balance a month: checking, savings, investments, cards and loans."
      >
        <ActionButton label="Add an account" icon="add" onPress={addAccount} />
      </EmptyState>
    );
  }
  if (entries.length > 0) return null;
  return <ActionButton label="Record your first month" onPress={() => openEntry()} />;
}
