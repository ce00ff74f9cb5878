import type { ReactElement } from 'react';

import { openEntry } from '@/components/entry/openEntry';
import { describePaidIn } from '@/components/investments/describePortfolio';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { MonthBadge } from '@/components/ui/IconBadge';
import { useHasMonthBadge } from '@/hooks/useHasMonthBadge';
import type { AccountStat } from '@/lib/domain/calculateAccountHistory';
import { formatMonth } from '@/lib/format/formatMonth';

import { getBalanceProps } from './getBalanceProps';

export function AccountMonthRow({ stat }: { stat: AccountStat }): ReactElement {
  const { month, paidIn } = stat;
  const hasBadge = useHasMonthBadge();
  return (
    <GroupedRow
      leading={hasBadge && <MonthBadge month={month} />}
      title={formatMonth(month)}
      subtitle={paidIn === null ? undefined : describePaidIn(paidIn)}
      onPress={() => openEntry(month)}
      {...getBalanceProps(stat)}
    />
  );
}
