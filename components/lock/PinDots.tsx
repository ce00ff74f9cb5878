import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { formatCount } from '@/lib/format/formatCount';
import { MIN_PIN_LENGTH } from '@/lib/lock/pinSecrets';

const DOT_SIZE = 14;

/** One filled dot for each typed digit. Empty dots show the minimum length, never the stored PIN's. */
export function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const colors = useColors();
  const filledStyle = { backgroundColor: colors.text, borderColor: colors.text };
  return (
    <View accessible role="img" aria-label={`${formatCount(digitCount, 'digit')} entered`} style={styles.row}>
      {range(Math.max(digitCount, MIN_PIN_LENGTH)).map((index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount ? filledStyle : { borderColor: colors.textMuted }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: DOT_SIZE, paddingTop: SPACING.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 1.5, borderRadius: RADIUS.round },
});
