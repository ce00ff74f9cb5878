import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { screenStyles, useContentStyle } from '@/components/ui/ScreenFrame';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useStore';
import { getYear } from '@/lib/domain/month';
import { selectAccounts, selectMonthStats } from '@/lib/store/selectors';

import { MonthTableRow } from './MonthTableRow';
import { ColumnHeaders } from './TableCells';
import { createTableRow, type TableRow } from './tableRows';
import { useColumnWidths } from './useColumnWidths';

const COLLAPSED_ROW_COUNT = 4;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

/** The scrolling content of the screen: the virtualized table, newest month first, between `header` and `footer`. */
export function MonthTable({ header, footer }: { header: ReactNode; footer: ReactNode }): ReactElement {
  const monthStats = useAppSelector(selectMonthStats);
  const accounts = useAppSelector(selectAccounts);
  const { currencySymbol } = useFormatter();
  const contentStyle = useContentStyle('homeBar');
  const [isExpanded, setIsExpanded] = useState(false);

  const visibleStats = isExpanded ? monthStats : monthStats.slice(-COLLAPSED_ROW_COUNT);
  const rows = visibleStats.map((stat) => createTableRow(stat, accounts)).reverse();
  const columnWidths = useColumnWidths(rows);

  function renderRow({ item: row, index }: ListRenderItemInfo<TableRow>): ReactElement {
    const year = getYear(row.month);
    const previousRow = rows[index - 1];
    const startsYear = !previousRow || getYear(previousRow.month) !== year;
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
        {columnWidths && startsYear && <ColumnHeaders year={year} columnWidths={columnWidths} />}
        <MonthTableRow row={row} columnWidths={columnWidths} />
      </RowGroupItem>
    );
  }

  const expandButton = monthStats.length > COLLAPSED_ROW_COUNT && (
    <ChipButton
      text={isExpanded ? 'Show fewer' : `Show all ${monthStats.length}`}
      label={isExpanded ? 'Show fewer months' : `Show all ${monthStats.length} months`}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.month}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={[screenStyles.blocks, styles.header]}>
          {header}
          <SectionHeading title={`Month by month, in ${currencySymbol}`} action={expandButton} />
        </View>
      }
      ListFooterComponent={<View style={[screenStyles.blocks, styles.footer]}>{footer}</View>}
      windowSize={RENDER_WINDOW_SIZE}
      tabIndex={0}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
