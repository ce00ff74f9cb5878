import type { ReactElement } from 'react';

import { ChartLegend } from '@/components/chart/ChartLegend';
import { LineChart } from '@/components/chart/LineChart';
import { FigureColumns, type Figure } from '@/components/ui/FigureColumns';
import { Divider, Surface } from '@/components/ui/Surface';
import { useAppSelector } from '@/hooks/useStore';
import { RECENT_MONTH_COUNT } from '@/lib/domain/fitRecentSavingsRate';
import type { SavingsRate } from '@/lib/domain/fitSavingsRate';
import { describeRateRange } from '@/lib/format/describeRange';
import { selectRecentSavingsRate } from '@/lib/store/rateSelectors';
import { selectMonthStats } from '@/lib/store/selectors';

import { listFitPoints, listSavingPoints } from './fitChartPoints';

export function FitCard({ savingsRate }: { savingsRate: SavingsRate }): ReactElement {
  const monthStats = useAppSelector(selectMonthStats);
  const recentRate = useAppSelector(selectRecentSavingsRate);
  return (
    <Surface>
      <ChartLegend
        items={[
          { label: 'Saved so far', color: 'text' },
          { label: 'Best-fit line', color: 'accent' },
        ]}
      />
      <LineChart
        height={112}
        series={[
          { kind: 'dots', color: 'text', points: listSavingPoints(monthStats) },
          { kind: 'line', color: 'accent', points: listFitPoints(monthStats, savingsRate.rate) },
        ]}
        summary={[
          `Chart of what you have saved so far, in ${savingsRate.entryCount} recorded months. `,
          ['The best-fit line changes by ', { amount: savingsRate.rate, isSigned: true }, ' per month.'],
        ]}
      />
      {recentRate && (
        <>
          <Divider />
          <FigureColumns
            variant="figure"
            figures={[
              createRateFigure('All months', savingsRate),
              createRateFigure(`Last ${RECENT_MONTH_COUNT} months`, recentRate),
            ]}
          />
        </>
      )}
    </Surface>
  );
}

function createRateFigure(label: string, savingsRate: SavingsRate): Figure {
  return { label, value: { amount: savingsRate.rate }, detail: ['likely ', describeRateRange(savingsRate)] };
}
