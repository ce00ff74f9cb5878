import type { ReactElement } from 'react';

import { RecordCurrentMonthButton } from '@/components/entry/RecordCurrentMonthButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconBadge } from '@/components/ui/IconBadge';
import { ACCOUNT_KINDS } from '@/constants/accountKinds';
import { useAppSelector } from '@/hooks/useStore';
import { isAccountActive } from '@/lib/domain/account';
import type { Account } from '@/lib/domain/schema';
import { formatMonth } from '@/lib/format/formatMonth';
import { selectCurrentMonth } from '@/lib/store/selectors';

export function NoBalanceCard({ account }: { account: Account }): ReactElement {
  const month = useAppSelector(selectCurrentMonth);
  const { kind, includeFromMonth } = account;
  const period = includeFromMonth === null ? 'a month' : `${formatMonth(includeFromMonth)} or a later month`;
  return (
    <EmptyState
      illustration={<IconBadge icon={ACCOUNT_KINDS[kind].icon} color="accent" isLarge />}
      title="Its chart starts with one balance"
      message={`Enter it when you record ${period}.`}
    >
      {isAccountActive(account, month) && <RecordCurrentMonthButton />}
    </EmptyState>
  );
}
