import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { Surface } from '@/components/ui/Surface';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

/** Null stands for an amount, which is drawn as a bar. */
type ExampleRows = (string | null)[][];

const MONTHS_DOWN: ExampleRows = [
  ['Month', 'Cash', 'Loan'],
  ['Jan 2026', null, null],
  ['Feb 2026', null, null],
  ['Mar 2026', null, null],
];
const MONTHS_ACROSS: ExampleRows = [
  ['Account', 'Jan 2026', 'Feb 2026'],
  ['Cash', null, null],
  ['Pension', null, null],
  ['Loan', null, null],
];
const BALANCE_LIST: ExampleRows = [
  ['Date', 'Account', 'Balance'],
  ['Jan 2026', 'Cash', null],
  ['Jan 2026', 'Loan', null],
  ['Feb 2026', 'Cash', null],
];

const EXAMPLES: Segment<ExampleRows>[] = [
  { value: MONTHS_DOWN, text: 'Down', label: 'Down: one row for each month' },
  { value: MONTHS_ACROSS, text: 'Across', label: 'Across: one column for each month' },
  { value: BALANCE_LIST, text: 'List', label: 'List: one row for each date and account' },
];

/** A drawing of the three layouts that the import reads. */
export function LayoutExamples(): ReactElement {
  const colors = useColors();
  const [rows, setRows] = useState(MONTHS_DOWN);
  return (
    <Surface style={styles.card}>
      <AppText variant="secondary" color="textMuted">
        Any of these works
      </AppText>
      <View
        aria-hidden
        style={[styles.table, { backgroundColor: colors.border, borderColor: colors.border }]}
      >
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {cells.map((cell, columnIndex) => (
              <View
                key={columnIndex}
                style={[
                  styles.cell,
                  { backgroundColor: rowIndex === 0 ? colors.surfaceRaised : colors.surface },
                ]}
              >
                {cell === null ? (
                  <View
                    style={[styles.bar, { width: `${25 + 15 * rowIndex}%`, backgroundColor: colors.button }]}
                  />
                ) : (
                  <AppText variant="label" color="textSecondary" allowFontScaling={false}>
                    {cell}
                  </AppText>
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <SegmentedControl label="Example layout" segments={EXAMPLES} value={rows} onChange={setRows} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  table: { gap: 1, borderWidth: 1, borderRadius: RADIUS.input, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: 1 },
  cell: { flex: 1, height: 34, justifyContent: 'center', paddingHorizontal: 10 },
  bar: { height: SPACING.sm, borderRadius: RADIUS.round },
});
