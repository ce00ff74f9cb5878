import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FigureColumns, type Figure } from '@/components/ui/FigureColumns';
import { useAppSelector } from '@/hooks/useStore';
import type { SavingsRate } from '@/lib/domain/fitSavingsRate';
import { describeRange, describeRateRange } from '@/lib/format/describeRange';
import { formatPercentage } from '@/lib/format/formatPercentage';
import { selectIncomePercentage } from '@/lib/store/selectors';

export function RateFigures({ savingsRate }: { savingsRate: SavingsRate }): ReactElement {
  const incomePercentage = useAppSelector(selectIncomePercentage);
  const figures: Figure[] = [
    {
      label: 'Saving per month',
      value: { amount: savingsRate.rate },
      detail: ['likely ', describeRateRange(savingsRate)],
      onPress: () => router.navigate('/rate'),
    },
  ];
  if (incomePercentage) {
    const { percentage, lowerBound, upperBound } = incomePercentage;
    figures.push({
      label: 'Of take-home pay',
      value: formatPercentage(percentage),
      detail: ['likely ', describeRange(formatPercentage(lowerBound), formatPercentage(upperBound))],
    });
  }
  return <FigureColumns figures={figures} variant="figure" />;
}
