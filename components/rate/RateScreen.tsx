import type { ReactElement } from 'react';

import { openEntry } from '@/components/entry/openEntry';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconBadge } from '@/components/ui/IconBadge';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { SummaryText } from '@/components/ui/SummaryText';
import { useAppSelector } from '@/hooks/useStore';
import { selectMonthStats, selectSavingsRate } from '@/lib/store/selectors';

import { CollectingCard } from './CollectingCard';
import { describeMissingRate, describeSavingsRate } from './describeSavingsRate';
import { FitCard } from './FitCard';
import { FitDetails } from './FitDetails';
import { MonthTable } from './MonthTable';
import { RateExplanation } from './RateExplanation';

const TITLE = 'Savings rate';

export function RateScreen(): ReactElement {
  const entryCount = useAppSelector(selectMonthStats).length;
  const savingsRate = useAppSelector(selectSavingsRate);
  const sentence = savingsRate ? describeSavingsRate(savingsRate) : describeMissingRate(entryCount);

  if (entryCount === 0) {
    return (
      <StackScreen title={TITLE}>
        <SummaryText phrase={sentence} />
        <EmptyState
          illustration={<IconBadge icon="analytics-outline" isLarge />}
          title="Nothing to calculate yet"
          message="Start with this month. Earlier months from your bank statements count too."
        >
          <ActionButton label="Record your first month" onPress={() => openEntry()} />
        </EmptyState>
      </StackScreen>
    );
  }
  return (
    <ScreenFrame>
      <ScreenHeader title={TITLE} />
      <MonthTable
        header={
          <>
            <SummaryText phrase={sentence} />
            {savingsRate ? <FitCard savingsRate={savingsRate} /> : <CollectingCard />}
          </>
        }
        footer={
          <>
            {savingsRate && <FitDetails savingsRate={savingsRate} />}
            <RateExplanation />
          </>
        }
      />
    </ScreenFrame>
  );
}
