import type { ReactElement } from 'react';

import { ChartLegend } from '@/components/chart/ChartLegend';
import type { ChartPoint } from '@/components/chart/chartScale';
import { LineChart } from '@/components/chart/LineChart';
import { FigureColumns } from '@/components/ui/FigureColumns';
import { Divider } from '@/components/ui/Surface';
import type { InvestmentStat } from '@/lib/domain/calculateInvestmentHistory';
import { formatMonth } from '@/lib/format/formatMonth';

const CHART_HEIGHT = 160;
const LEGEND_ITEMS = [
  { label: 'Value', color: 'marketEffect' as const },
  { label: 'Start plus paid in', color: 'textSecondary' as const },
];

/** The chart of `history` and the three figures that add up to its last value, as the body of a `Surface`. */
export function InvestmentFigures({ history }: { history: InvestmentStat[] }): ReactElement | null {
  const latestStat = history.at(-1);
  if (!latestStat) return null;

  const { month, value, startValue, paidIn, marketEffect } = latestStat;
  return (
    <>
      {history.length > 1 && (
        <>
          <LineChart
            height={CHART_HEIGHT}
            series={[
              { kind: 'area', color: 'marketEffect', points: history.map(toValuePoint) },
              { kind: 'line', color: 'textSecondary', points: history.map(toContributionPoint) },
            ]}
            summary={[
              `Value chart up to ${formatMonth(month)}: `,
              { amount: value },
              ', against a start plus paid in of ',
              { amount: startValue + paidIn },
              '.',
            ]}
          />
          <ChartLegend items={LEGEND_ITEMS} />
        </>
      )}
      <Divider />
      <FigureColumns
        figures={[
          { label: 'Started at', value: { amount: startValue, isExact: true } },
          { label: 'Paid in', value: { amount: paidIn, isExact: true, isSigned: true } },
          {
            label: 'Price effect',
            value: { amount: marketEffect, isExact: true, isSigned: true },
            valueColor: 'marketEffect',
          },
        ]}
      />
    </>
  );
}

function toValuePoint({ month, value, startValue, paidIn, marketEffect }: InvestmentStat): ChartPoint {
  const details = [
    ['Start plus paid in ', { amount: startValue + paidIn }],
    ['Price effect ', { amount: marketEffect, isSigned: true }],
  ];
  return { month, value, details };
}

function toContributionPoint({ month, startValue, paidIn }: InvestmentStat): ChartPoint {
  return { month, value: startValue + paidIn };
}
