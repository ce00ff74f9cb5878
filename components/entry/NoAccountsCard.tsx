import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAddAccount } from '@/components/accounts/useAddAccount';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconBadge } from '@/components/ui/IconBadge';
import { useAppSelector } from '@/hooks/useStore';
import type { Month } from '@/lib/domain/schema';
import { formatMonth } from '@/lib/format/formatMonth';
import { selectAccounts } from '@/lib/store/selectors';

/** Replaces the fields if no account is active in `month`. */
export function NoAccountsCard({ month }: { month: Month }): ReactElement {
  const hasAccounts = useAppSelector(selectAccounts).length > 0;
  const addAccount = useAddAccount();
  return (
    <EmptyState
      illustration={<IconBadge icon="wallet-outline" isLarge />}
      title={hasAccounts ? `No accounts in ${formatMonth(month)}` : 'Add an account first'}
      message={
        hasAccounts
          ? 'Your accounts start later or were archived by then. Choose another month, or change the months in which an account counts.'
          : 'Each month you record one balance for each account.'
      }
    >
      <ActionButton label="Add an account" onPress={addAccount} />
      {hasAccounts && (
        <ActionButton
          label="Go to Accounts"
          variant="secondary"
          onPress={() => router.dismissTo('/accounts')}
        />
      )}
    </EmptyState>
  );
}
