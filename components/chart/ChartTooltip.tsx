import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PhraseText } from '@/components/ui/PhraseText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { formatMonth } from '@/lib/format/formatMonth';

import type { ChartPoint } from './chartScale';

type ChartTooltipProps = {
  point: ChartPoint;
  /** From 0 at the left edge to 1 at the right edge. */
  horizontalFraction: number;
};

/** The figures of one month, above the plot where the finger does not cover them. */
export function ChartTooltip({ point, horizontalFraction }: ChartTooltipProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.track}>
      <View style={{ flexGrow: horizontalFraction }} />
      <View
        style={[
          styles.tooltip,
          { backgroundColor: colors.surfaceRaised, boxShadow: `0 4px 16px ${colors.shadow}` },
        ]}
      >
        <AppText variant="caption" color="textSecondary">
          {formatMonth(point.month)}
        </AppText>
        <PhraseText phrase={{ amount: point.value }} variant="inputAmount" />
        {point.details?.map((detail, index) => (
          <PhraseText key={index} phrase={detail} variant="caption" color="textSecondary" numberOfLines={3} />
        ))}
      </View>
      <View style={{ flexGrow: 1 - horizontalFraction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  tooltip: {
    maxWidth: '90%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
});
