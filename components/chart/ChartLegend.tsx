import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ColorDot } from '@/components/ui/ColorDot';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

export function ChartLegend({ items }: { items: { label: string; color: ColorName }[] }): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <ColorDot color={color} />
          <AppText variant="secondary" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
