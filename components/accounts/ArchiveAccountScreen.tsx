import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useAppSelector } from '@/hooks/useStore';
import { hasMarketValue } from '@/lib/domain/account';
import { listStoredBalances } from '@/lib/domain/calculateAccountHistory';
import { selectLedger } from '@/lib/store/selectors';

import { ArchiveForm } from './ArchiveForm';
import { SaleMonthForm } from './SaleMonthForm';
import { isActionAvailable } from './useAccountActions';
import { useRouteAccount } from './useRouteAccount';

export function ArchiveAccountScreen(): ReactElement {
  // The account as it was on mount, so that archiving it does not trigger the redirect.
  const [account] = useState(useRouteAccount());
  const { entries } = useAppSelector(selectLedger);
  if (!account) return <MissingRecordScreen recordType="Account" />;
  if (!isActionAvailable('archive', account)) {
    return <Redirect href={{ pathname: '/account/[id]', params: { id: account.id } }} />;
  }

  const lastBalance = listStoredBalances(account, entries).at(-1);
  return lastBalance && lastBalance.amount > 0 && hasMarketValue(account.kind) ? (
    <SaleMonthForm account={account} lastBalance={lastBalance} />
  ) : (
    <ArchiveForm account={account} lastAmount={lastBalance?.amount ?? 0} />
  );
}
