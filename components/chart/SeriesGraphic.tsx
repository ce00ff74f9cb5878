import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

import { createDotPath, createSeriesPaths } from './chartPaths';
import type { ChartPoint, ChartScale } from './chartScale';

/** Above this count, dots shrink so that they stay apart. */
const MAX_LARGE_DOT_COUNT = 36;

export type ChartSeries = {
  /**
   * `area` is for recorded values: a filled line, dotted across gaps, with a marker at its end. `line` is a plain
   * reference line, `dashed` an estimate, and `dots` are unconnected values.
   */
  kind: 'area' | 'line' | 'dashed' | 'dots';
  color: ColorName;
  /** Sorted by month. */
  points: ChartPoint[];
};

type SeriesGraphicProps = { series: ChartSeries; scale: ChartScale; baselineY: number };

export function SeriesGraphic({
  series: { kind, color, points },
  scale,
  baselineY,
}: SeriesGraphicProps): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const strokeProps = {
    fill: 'none',
    stroke: colors[color],
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  if (kind === 'dots') {
    return (
      <Path
        {...strokeProps}
        d={createDotPath(points, scale)}
        strokeWidth={points.length > MAX_LARGE_DOT_COUNT ? 3 : 6}
      />
    );
  }

  const { solidPath, gapPath, areaPath } = createSeriesPaths(points, scale, baselineY);
  if (kind !== 'area') {
    return (
      <Path
        {...strokeProps}
        d={solidPath + gapPath}
        strokeWidth={2}
        strokeDasharray={kind === 'dashed' ? '4 6' : undefined}
      />
    );
  }

  const lastPoint = points.at(-1);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors[color]} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {points.length > 1 && (
        <>
          <Path d={areaPath} fill={`url(#${gradientId})`} />
          <Path {...strokeProps} d={solidPath} strokeWidth={2.5} />
          <Path {...strokeProps} d={gapPath} strokeWidth={2.5} strokeDasharray="0.5 6" />
        </>
      )}
      {lastPoint && (
        <Circle
          cx={scale.getX(lastPoint.month)}
          cy={scale.getY(lastPoint.value)}
          r={5.5}
          fill={colors[color]}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </>
  );
}
