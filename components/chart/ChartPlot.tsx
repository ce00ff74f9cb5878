import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { DURATION_MS } from '@/constants/motion';
import { useColors } from '@/hooks/useColors';
import type { Cents } from '@/lib/domain/schema';

import type { ChartScale, PlotSize } from './chartScale';
import { SeriesGraphic, type ChartSeries } from './SeriesGraphic';

type ChartPlotProps = { series: ChartSeries[]; ticks: Cents[]; scale: ChartScale; size: PlotSize };

/** The grid lines and the series, which draw in once from the left. */
export function ChartPlot({ series, ticks, scale, size }: ChartPlotProps): ReactElement {
  const colors = useColors();
  const drawnFraction = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    drawnFraction.set(withTiming(1, { duration: DURATION_MS.draw }));
  }, [drawnFraction]);
  const clipStyle = useAnimatedStyle(() => ({ width: `${100 * drawnFraction.get()}%` }));

  const lowestTick = Math.min(...ticks);
  return (
    <View style={size}>
      {ticks.map((tick) => (
        <View
          key={tick}
          style={[
            styles.gridLine,
            {
              top: scale.getY(tick),
              backgroundColor: tick === 0 && lowestTick < 0 ? colors.textMuted : colors.border,
            },
          ]}
        />
      ))}
      <Animated.View style={[styles.clip, clipStyle]}>
        <View style={size}>
          <Svg {...size}>
            {series.map((oneSeries, index) => (
              <SeriesGraphic
                key={index}
                series={oneSeries}
                scale={scale}
                baselineY={scale.getY(lowestTick)}
              />
            ))}
          </Svg>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  gridLine: { position: 'absolute', left: 0, right: 0, height: StyleSheet.hairlineWidth },
  clip: { overflow: 'hidden' },
});
