import { pairs } from 'd3-array';
import { area, curveMonotoneX, line } from 'd3-shape';

import { countMonthsBetween } from '@/lib/domain/month';

import type { ChartPoint, ChartScale } from './chartScale';

/** Consecutive months, or the two ends of a gap. Adjacent segments share a point. */
type Segment = { isGap: boolean; points: ChartPoint[] };

export type SeriesPaths = { solidPath: string; gapPath: string; areaPath: string };

/** Returns SVG paths through `points`. The curve is monotone, so it never overshoots a value. */
export function createSeriesPaths(points: ChartPoint[], scale: ChartScale, baselineY: number): SeriesPaths {
  const getX = (point: ChartPoint): number => scale.getX(point.month);
  const getY = (point: ChartPoint): number => scale.getY(point.value);
  const drawLine = line(getX, getY).curve(curveMonotoneX);
  const drawArea = area(getX, baselineY, getY).curve(curveMonotoneX);

  const paths = { solidPath: '', gapPath: '', areaPath: '' };
  for (const segment of splitAtGaps(points)) {
    paths[segment.isGap ? 'gapPath' : 'solidPath'] += drawLine(segment.points);
    paths.areaPath += drawArea(segment.points);
  }
  return paths;
}

/** Returns one SVG path of tiny strokes, which a round line cap draws as a dot at each point. */
export function createDotPath(points: ChartPoint[], scale: ChartScale): string {
  return points.map(({ month, value }) => `M${scale.getX(month)},${scale.getY(value)}h0.01`).join('');
}

function splitAtGaps(points: ChartPoint[]): Segment[] {
  const segments: Segment[] = [];
  for (const [start, end] of pairs(points)) {
    const isGap = countMonthsBetween(start.month, end.month) > 1;
    const lastSegment = segments.at(-1);
    if (lastSegment && !lastSegment.isGap && !isGap) lastSegment.points.push(end);
    else segments.push({ isGap, points: [start, end] });
  }
  return segments;
}
