import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/hooks/useFormatter';
import { formatPhrase, joinPhrases, speakPhrase } from '@/lib/format/phrase';

import { ColumnCells, StackedCells } from './TableCells';
import { describeTableRow, type TableRow } from './tableRows';
import type { ColumnWidths } from './useColumnWidths';

type MonthTableRowProps = {
  row: TableRow;
  /** Null stacks the cells. */
  columnWidths: ColumnWidths | null;
};

export function MonthTableRow({ row, columnWidths }: MonthTableRowProps): ReactElement {
  const formatter = useFormatter();
  const { notes, incomeShare } = row;
  return (
    <View accessible aria-label={speakPhrase(describeTableRow(row), formatter)} style={styles.row}>
      {columnWidths ? <ColumnCells row={row} columnWidths={columnWidths} /> : <StackedCells row={row} />}
      {(notes.length > 0 || incomeShare) && (
        <View style={styles.captions}>
          <AppText variant="caption" color="textMuted" style={styles.notes}>
            {formatPhrase(joinPhrases(notes, '\n'), formatter)}
          </AppText>
          {incomeShare && (
            <AppText variant="caption" color="textMuted">
              {formatPhrase(incomeShare, formatter)}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
  // The reverse wrap keeps the share of pay directly below the adjusted saving, above long notes.
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  notes: { maxWidth: '100%', flexGrow: 1 },
});
