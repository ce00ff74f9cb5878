import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartPoint } from '@/components/chart/chartScale';
import { describeSeries } from '@/components/chart/describeSeries';
import { LineChart } from '@/components/chart/LineChart';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';
import type { MonthStat } from '@/lib/domain/calculateMonthStats';
import { countMonthsBetween } from '@/lib/domain/month';
import type { Phrase } from '@/lib/format/phrase';

const SHORTEST_PERIOD = 6;

/** The values are month counts back from the latest entry. */
const PERIODS: Segment<number>[] = [
  { value: SHORTEST_PERIOD, text: '6M', label: '6 months' },
  { value: 12, text: '1Y', label: '1 year' },
  { value: 60, text: '5Y', label: '5 years' },
  { value: Infinity, text: 'All', label: 'All months' },
];

type NetWorthChartProps = { monthStats: MonthStat[]; latestStat: MonthStat };

export function NetWorthChart({ monthStats, latestStat }: NetWorthChartProps): ReactElement {
  const [period, setPeriod] = useState(Infinity);
  const getAge = (stat: MonthStat): number => countMonthsBetween(stat.month, latestStat.month);
  const points = monthStats.filter((stat) => getAge(stat) <= period).map(toChartPoint);
  const hasPeriods = monthStats.some((stat) => getAge(stat) > SHORTEST_PERIOD);
  return (
    <View style={hasPeriods && styles.withPeriods}>
      <LineChart
        series={[{ kind: 'area', color: 'accent', points }]}
        summary={describeSeries('Net worth chart', points)}
      />
      {hasPeriods && (
        <SegmentedControl label="Chart period" segments={PERIODS} value={period} onChange={setPeriod} />
      )}
    </View>
  );
}

function toChartPoint({ month, netWorth, change, note }: MonthStat): ChartPoint {
  const details: Phrase[] = [];
  if (change !== null) details.push(['Change ', { amount: change, isSigned: true }]);
  if (note !== '') details.push(note);
  return { month, value: netWorth, details };
}

const styles = StyleSheet.create({
  // Offsets the invisible part of the period control's touch targets.
  withPeriods: { marginBottom: -SPACING.sm },
});
