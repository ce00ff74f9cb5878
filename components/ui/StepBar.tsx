import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

/** A decorative bar of `stepCount` segments. The text beside it states the progress. */
export function StepBar({
  completedCount,
  stepCount,
}: {
  completedCount: number;
  stepCount: number;
}): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.bar}>
      {range(stepCount).map((index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < completedCount ? colors.accent : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 7, borderRadius: RADIUS.round },
});
