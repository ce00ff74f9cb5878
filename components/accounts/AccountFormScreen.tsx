import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppSelector } from '@/hooks/useStore';
import { findActiveTotal, getNextSortOrder } from '@/lib/domain/account';
import { getDefaultIncludeMonth } from '@/lib/domain/accountBounds';
import type { Account } from '@/lib/domain/schema';
import { selectLedger, selectSuggestedMonth } from '@/lib/store/selectors';

import { AccountEditor } from './AccountEditor';
import { useRouteAccount } from './useRouteAccount';

export function AccountFormScreen(): ReactElement {
  const { id } = useLocalSearchParams();
  const account = useRouteAccount();
  const { accounts } = useAppSelector(selectLedger);
  if (account) return <AccountEditor key={account.id} account={account} isNew={false} />;
  if (id !== undefined) return <MissingRecordScreen recordType="Account" />;
  return findActiveTotal(accounts) ? <Redirect href="/convert" /> : <NewAccountForm />;
}

function NewAccountForm(): ReactElement {
  const { clock, crypto } = useAdapters();
  const ledger = useAppSelector(selectLedger);
  const suggestedMonth = useAppSelector(selectSuggestedMonth);
  const [account] = useState<Account>(() => ({
    id: crypto.createId(),
    name: '',
    kind: 'checking',
    sortOrder: getNextSortOrder(ledger.accounts),
    createdAt: clock.getNow().toISOString(),
    includeFromMonth: getDefaultIncludeMonth(ledger, suggestedMonth),
    archivedFromMonth: null,
    isPreexisting: true,
  }));
  return <AccountEditor account={account} isNew />;
}
