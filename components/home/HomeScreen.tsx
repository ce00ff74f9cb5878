import type { ReactElement } from 'react';

import { NextGoalSection } from '@/components/goals/NextGoalSection';
import { InvestmentsSection } from '@/components/investments/InvestmentsSection';
import { SummaryText } from '@/components/ui/SummaryText';
import { TabScreen } from '@/components/ui/TabScreen';
import { useHasTallWindow } from '@/hooks/useHasTallWindow';
import { useAppSelector } from '@/hooks/useStore';
import { selectCurrentMonth, selectMonthStats } from '@/lib/store/selectors';

import { describeNetWorth } from './describeNetWorth';
import { FirstMonthCard } from './FirstMonthCard';
import { HomeActions } from './HomeActions';
import { NetWorthCard } from './NetWorthCard';
import { NextSteps } from './NextSteps';
import { RecordButton } from './RecordButton';

export function HomeScreen(): ReactElement {
  const latestStat = useAppSelector(selectMonthStats).at(-1);
  const currentMonth = useAppSelector(selectCurrentMonth);
  const hasTallWindow = useHasTallWindow();
  return (
    <TabScreen title="Home" actions={<HomeActions hasAmounts={latestStat !== undefined} />}>
      {latestStat ? (
        <>
          <SummaryText phrase={describeNetWorth(latestStat, currentMonth)} />
          {!hasTallWindow && <RecordButton latestMonth={latestStat.month} />}
          <NetWorthCard latestStat={latestStat} />
          {hasTallWindow && <RecordButton latestMonth={latestStat.month} />}
        </>
      ) : (
        <>
          <SummaryText phrase="You have not recorded a month yet." />
          <FirstMonthCard />
        </>
      )}
      <NextGoalSection />
      <InvestmentsSection />
      <NextSteps />
    </TabScreen>
  );
}
