import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Surface';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/hooks/useFormatter';
import { formatMonth, formatShortMonthName } from '@/lib/format/formatMonth';

import { formatCell, TABLE_COLUMNS, type TableRow } from './tableRows';
import type { ColumnWidths } from './useColumnWidths';

/** Hidden from screen readers, because each row's sentence names its figures. */
export function ColumnHeaders({
  year,
  columnWidths,
}: {
  year: number;
  columnWidths: ColumnWidths;
}): ReactElement {
  return (
    <View aria-hidden>
      <View style={[styles.columns, styles.headers]}>
        <AppText variant="caption" style={{ width: columnWidths.month }}>
          {year}
        </AppText>
        {TABLE_COLUMNS.map(({ key, label }, index) => (
          <AppText
            key={key}
            variant="caption"
            color={key === 'adjustedSaving' ? 'text' : 'textMuted'}
            style={[styles.amount, { width: columnWidths.amounts[index] }]}
          >
            {label.replace(' ', '\n')}
          </AppText>
        ))}
      </View>
      <Divider />
    </View>
  );
}

export function ColumnCells({
  row,
  columnWidths,
}: {
  row: TableRow;
  columnWidths: ColumnWidths;
}): ReactElement {
  const formatter = useFormatter();
  return (
    <View style={styles.columns}>
      <AppText variant="label" color="textSecondary" style={{ width: columnWidths.month }}>
        {formatShortMonthName(row.month)}
      </AppText>
      {TABLE_COLUMNS.map((column, index) => (
        <AppText
          key={column.key}
          variant="smallAmount"
          color={row.amounts[column.key] === null ? 'textMuted' : column.color}
          style={[styles.amount, { width: columnWidths.amounts[index] }]}
        >
          {formatCell(row, column, formatter)}
        </AppText>
      ))}
    </View>
  );
}

/** One labelled line for each cell that is not empty. */
export function StackedCells({ row }: { row: TableRow }): ReactElement {
  const formatter = useFormatter();
  return (
    <>
      <AppText variant="row">{formatMonth(row.month)}</AppText>
      {TABLE_COLUMNS.filter(({ key }) => row.amounts[key] !== null).map((column) => (
        <View key={column.key} style={styles.stackedCell}>
          <AppText variant="secondary" color={column.key === 'adjustedSaving' ? 'text' : 'textMuted'}>
            {column.label}
          </AppText>
          <AppText variant="smallAmount" color={column.color} style={styles.stackedAmount}>
            {formatCell(row, column, formatter)}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  headers: { paddingHorizontal: 14, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  stackedCell: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  stackedAmount: { maxWidth: '100%', flexGrow: 1, textAlign: 'right' },
  amount: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
