import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconBadge } from '@/components/ui/IconBadge';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAppSelector } from '@/hooks/useStore';
import { findActiveTotal } from '@/lib/domain/account';
import { selectLedger } from '@/lib/store/selectors';

import { ConvertFlow } from './ConvertFlow';

export function ConvertScreen(): ReactElement {
  // Read once, because saving archives the total while this screen is still closing.
  const [ledger] = useState(useAppSelector(selectLedger));
  const total = findActiveTotal(ledger.accounts);
  if (total) return <ConvertFlow ledger={ledger} totalId={total.id} />;

  return (
    <StackScreen title="Split your total" dismissal="close">
      <EmptyState
        illustration={<IconBadge icon="wallet-outline" isLarge />}
        title="There is no total to split"
        message="You record your balances account by account."
      >
        <ActionButton label="Add an account" onPress={() => router.replace('/account-form')} />
      </EmptyState>
    </StackScreen>
  );
}
