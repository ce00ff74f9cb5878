import type { ReactElement } from 'react';

import { CollectingProgress } from '@/components/rate/CollectingProgress';
import { AppText } from '@/components/ui/AppText';
import { CardHeadline } from '@/components/ui/CardHeadline';
import { Divider, Surface } from '@/components/ui/Surface';
import { useAppSelector } from '@/hooks/useStore';
import type { MonthStat } from '@/lib/domain/calculateMonthStats';
import { formatCount } from '@/lib/format/formatCount';
import { formatRecentMonth } from '@/lib/format/formatMonth';
import { selectCurrentMonth, selectMonthStats, selectSavingsRate } from '@/lib/store/selectors';

import { NetWorthChart } from './NetWorthChart';
import { RateFigures } from './RateFigures';

export function NetWorthCard({ latestStat }: { latestStat: MonthStat }): ReactElement {
  const monthStats = useAppSelector(selectMonthStats);
  const savingsRate = useAppSelector(selectSavingsRate);
  const currentMonth = useAppSelector(selectCurrentMonth);
  const { month, netWorth, change, carriedAccountIds } = latestStat;
  return (
    <Surface>
      <CardHeadline
        label={`Net worth · ${formatRecentMonth(month, currentMonth)}`}
        value={{ amount: netWorth, isExact: true }}
        change={change}
      />
      {carriedAccountIds.length > 0 && (
        <AppText variant="secondary" color="warning">
          Includes {formatCount(carriedAccountIds.length, 'balance')} carried over
        </AppText>
      )}
      <Divider />
      {savingsRate ? (
        <RateFigures savingsRate={savingsRate} />
      ) : (
        <CollectingProgress entryCount={monthStats.length} />
      )}
      {monthStats.length > 1 && <NetWorthChart monthStats={monthStats} latestStat={latestStat} />}
    </Surface>
  );
}
