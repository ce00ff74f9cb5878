import { minIndex } from 'd3-array';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RADIUS } from '@/constants/layout';
import { useAdapters } from '@/hooks/useAdapters';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import { formatMonth } from '@/lib/format/formatMonth';
import { joinPhrases, speakPhrase, type Phrase } from '@/lib/format/phrase';

import type { ChartScale } from './chartScale';
import { ChartTooltip } from './ChartTooltip';
import type { ChartSeries } from './SeriesGraphic';

const MARKER_SIZE = 14;
/** A horizontal drag of this distance belongs to the chart; a vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;

type ChartCursorProps = { series: ChartSeries; summary: Phrase; scale: ChartScale; plotWidth: number };

/**
 * The layer that reads out a point of `series` on a drag or a screen-reader step. The selection is its own
 * state, so dragging re-renders neither the plot nor the screen.
 */
export function ChartCursor({
  series: { points, color },
  summary,
  scale,
  plotWidth,
}: ChartCursorProps): ReactElement {
  const colors = useColors();
  const formatter = useFormatter();
  const { haptics } = useAdapters();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  useEffect(() => {
    if (selectedIndex !== null) haptics.playHaptic('selection');
  }, [haptics, selectedIndex]);

  const dragGesture = useMemo(() => {
    const selectNearestPoint = ({ x }: { x: number }): void =>
      setSelectedIndex(minIndex(points, (point) => Math.abs(scale.getX(point.month) - x)));
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onBegin(selectNearestPoint)
      .onUpdate(selectNearestPoint)
      .onFinalize(() => setSelectedIndex(null));
  }, [points, scale]);

  const lastIndex = points.length - 1;
  const index = Math.min(selectedIndex ?? lastIndex, lastIndex);
  const point = points[index];
  const spokenPoint = point
    ? joinPhrases([formatMonth(point.month), { amount: point.value }, ...(point.details ?? [])], ', ')
    : '';

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    setSelectedIndex(
      nativeEvent.actionName === 'increment' ? Math.min(index + 1, lastIndex) : Math.max(index - 1, 0),
    );
  }

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // On iOS, `role="slider"` sets no trait, so VoiceOver could not step through the points.
        accessibilityRole="adjustable"
        aria-label={speakPhrase(summary, formatter)}
        aria-valuetext={speakPhrase(spokenPoint, formatter)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={stepSelection}
        style={StyleSheet.absoluteFill}
      >
        {point && selectedIndex !== null && (
          <>
            <View
              style={[styles.rule, { left: scale.getX(point.month), backgroundColor: colors.textMuted }]}
            />
            <View
              style={[
                styles.marker,
                {
                  left: scale.getX(point.month),
                  top: scale.getY(point.value),
                  backgroundColor: colors[color],
                  borderColor: colors.surface,
                },
              ]}
            />
            <ChartTooltip point={point} horizontalFraction={scale.getX(point.month) / plotWidth} />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', top: 0, bottom: 0, width: StyleSheet.hairlineWidth },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
});
