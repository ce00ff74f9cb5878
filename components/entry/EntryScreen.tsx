import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { MIN_MONTH } from '@/constants/limits';
import { useAppSelector } from '@/hooks/useStore';
import { hasMarketValue } from '@/lib/domain/account';
import { getLaterMonth } from '@/lib/domain/month';
import { monthSchema, type Account, type Ledger, type Month } from '@/lib/domain/schema';
import { selectCurrentMonth, selectLedger } from '@/lib/store/selectors';

import { EntryForm } from './EntryForm';

export function EntryScreen(): ReactElement {
  const { month, saleAccountId } = useLocalSearchParams<{ month?: string; saleAccountId?: string }>();
  const ledger = useAppSelector(selectLedger);
  const currentMonth = useAppSelector(selectCurrentMonth);
  // Read once, because saving archives the account while this screen is still closing.
  const [sale] = useState(() => findSale(ledger, saleAccountId));
  if (saleAccountId !== undefined && !sale) return <MissingRecordScreen recordType="Account" />;

  const minMonth = sale?.minMonth ?? MIN_MONTH;
  const requestedMonth = monthSchema
    .refine((value) => value <= currentMonth)
    .catch(currentMonth)
    .parse(month);
  return (
    <EntryForm
      // An account that is added from the empty state needs a new set of fields.
      key={ledger.accounts.length}
      initialMonth={getLaterMonth(requestedMonth, minMonth)}
      minMonth={minMonth}
      saleAccount={sale?.account}
    />
  );
}

/** Returns the account if it can be sold, with the month of its latest balance, which a sale cannot precede. */
function findSale(
  { accounts, entries }: Ledger,
  accountId?: string,
): { account: Account; minMonth: Month } | null {
  const account = accounts.find(({ id }) => id === accountId);
  if (!account || !hasMarketValue(account.kind) || account.archivedFromMonth !== null) return null;
  const latestEntry = entries.findLast((entry) => entry.balances[account.id]);
  return latestEntry ? { account, minMonth: latestEntry.month } : null;
}
