import { extent } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useFormatter } from '@/hooks/useFormatter';
import { formatShortMonth } from '@/lib/format/formatMonth';
import type { Phrase } from '@/lib/format/phrase';

import { ChartCursor } from './ChartCursor';
import { ChartPlot } from './ChartPlot';
import { calculateSeriesTicks, createChartScale } from './chartScale';
import type { ChartSeries } from './SeriesGraphic';

const AXIS_CHARACTER_WIDTH = 8;
/** The axes keep their size; the summary and the tooltip carry the same figures as scalable text. */
const AXIS_TEXT_PROPS = { variant: 'caption', color: 'textMuted', allowFontScaling: false } as const;

type LineChartProps = {
  /** Drawn in order. Dragging and screen readers step through the points of the first one. */
  series: [ChartSeries, ...ChartSeries[]];
  /** What the chart shows, as a sentence for screen readers. */
  summary: Phrase;
  height?: number;
};

/** Amounts over calendar months, as wide as the content of a `Surface`. It renders nothing without points. */
export function LineChart({ series, summary, height = 132 }: LineChartProps): ReactElement | null {
  const formatter = useFormatter();
  const cardWidth = useCardWidth();
  const allPoints = series.flatMap(({ points }) => points);
  const [firstMonth, lastMonth] = extent(allPoints, (point) => point.month);
  if (firstMonth === undefined) return null;

  const ticks = calculateSeriesTicks(series[0].points, allPoints);
  const tickLabels = formatter.formatTicks(ticks);
  const axisWidth = Math.max(...tickLabels.map((label) => label.length)) * AXIS_CHARACTER_WIDTH + SPACING.sm;
  const size = { width: cardWidth - axisWidth, height };
  const scale = createChartScale(firstMonth, lastMonth, ticks, size);

  return (
    <View>
      <View>
        <View aria-hidden>
          <ChartPlot series={series} ticks={ticks} scale={scale} size={size} />
          {ticks.map((tick, index) => (
            <AppText key={tick} {...AXIS_TEXT_PROPS} style={[styles.tickLabel, { top: scale.getY(tick) }]}>
              {tickLabels[index]}
            </AppText>
          ))}
        </View>
        <ChartCursor series={series[0]} summary={summary} scale={scale} plotWidth={size.width} />
      </View>
      <View
        aria-hidden
        style={[styles.monthAxis, { width: size.width }, firstMonth === lastMonth && styles.centered]}
      >
        <AppText {...AXIS_TEXT_PROPS}>{formatShortMonth(firstMonth)}</AppText>
        {lastMonth !== firstMonth && <AppText {...AXIS_TEXT_PROPS}>{formatShortMonth(lastMonth)}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tickLabel: { position: 'absolute', right: 0, marginTop: -TEXT_VARIANTS.caption.lineHeight / 2 },
  monthAxis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
  centered: { justifyContent: 'center' },
});
