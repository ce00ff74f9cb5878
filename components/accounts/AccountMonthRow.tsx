import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { describePaidIn } from '@/components/investments/describePortfolio';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { MonthBadge } from '@/components/ui/IconBadge';
import type { AccountStat } from '@/lib/domain/calculateAccountHistory';
import { formatMonth } from '@/lib/format/formatMonth';

import { getBalanceProps } from './getBalanceProps';

export function AccountMonthRow({ stat }: { stat: AccountStat }): ReactElement {
  const { month, paidIn } = stat;
  return (
    <GroupedRow
      leading={<MonthBadge month={month} />}
      title={formatMonth(month)}
      subtitle={paidIn === null ? undefined : describePaidIn(paidIn)}
      onPress={() => router.navigate({ pathname: '/entry', params: { month } })}
      {...getBalanceProps(stat)}
    />
  );
}
