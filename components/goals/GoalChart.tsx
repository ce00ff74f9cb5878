import type { ReactElement } from 'react';

import { ChartLegend } from '@/components/chart/ChartLegend';
import { LineChart } from '@/components/chart/LineChart';
import type { ChartSeries } from '@/components/chart/SeriesGraphic';
import { useAppSelector } from '@/hooks/useStore';
import { calculateGoalHistory } from '@/lib/domain/calculateGoalHistory';
import type { GoalSummary } from '@/lib/domain/summarizeGoal';
import { formatMonth } from '@/lib/format/formatMonth';
import { selectMonthStats } from '@/lib/store/selectors';

/** The saving since a goal's start, with a dashed line to the estimated month or else a line at the target. */
export function GoalChart({ summary: { goal, status } }: { summary: GoalSummary }): ReactElement | null {
  const points = calculateGoalHistory(goal, useAppSelector(selectMonthStats));
  const lastPoint = points.at(-1);
  const isEstimated = status.kind === 'estimated';
  if (!lastPoint || (points.length === 1 && !isEstimated)) return null;

  const referenceSeries: ChartSeries = isEstimated
    ? { kind: 'dashed', color: 'textMuted', points: [lastPoint, { month: status.month, value: goal.target }] }
    : {
        kind: 'line',
        color: 'textMuted',
        points: points.map(({ month }) => ({ month, value: goal.target })),
      };
  return (
    <>
      <LineChart
        height={148}
        series={[{ kind: 'area', color: 'accent', points }, referenceSeries]}
        summary={[
          ['Goal chart: ', { amount: lastPoint.value }, ` saved by ${formatMonth(lastPoint.month)}. `],
          ['The target is ', { amount: goal.target }],
          isEstimated ? `, estimated for ${formatMonth(status.month)}.` : '.',
        ]}
      />
      <ChartLegend
        items={[
          { label: 'Saved', color: 'accent' },
          { label: isEstimated ? 'Estimate' : 'Target', color: 'textMuted' },
        ]}
      />
    </>
  );
}
