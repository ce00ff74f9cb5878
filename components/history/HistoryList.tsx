import { useScrollToTop } from 'expo-router';
import { useDeferredValue, useRef, type ReactElement } from 'react';
import { SectionList, StyleSheet, View, type SectionListRenderItemInfo } from 'react-native';

import { RowGroupItem } from '@/components/ui/RowGroup';
import { screenStyles, useContentStyle } from '@/components/ui/ScreenFrame';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import type { HistoryItem, HistoryYear } from '@/lib/domain/listHistoryYears';
import { selectHistoryYears } from '@/lib/store/historySelectors';

import { EntryRow } from './EntryRow';
import { GapRow } from './GapRow';
import { YearSummaryCard } from './YearSummaryCard';

/** Fills the tallest phone. `SectionList` counts two cells for each year besides its rows. */
const INITIAL_CELL_COUNT = 9;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

export function HistoryList({ header }: { header: ReactElement }): ReactElement {
  // Deferred, so that a save does not wait for the rows of this tab while it is in the background.
  const historyYears = useDeferredValue(useAppSelector(selectHistoryYears));
  const contentStyle = useContentStyle('tabBar');
  const listRef = useRef<SectionList<HistoryItem, HistoryYear>>(null);
  useScrollToTop(listRef);
  return (
    <SectionList
      ref={listRef}
      sections={historyYears.map((section) => ({
        ...section,
        key: String(section.year),
        data: section.items,
      }))}
      keyExtractor={(item) => item.month}
      renderSectionHeader={renderYearHeader}
      renderItem={renderItem}
      ListHeaderComponent={header}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={contentStyle}
    />
  );
}

function renderYearHeader({ section: { year, summary } }: { section: HistoryYear }): ReactElement {
  return (
    <View style={[screenStyles.blocks, styles.yearHeader]}>
      <SectionHeading title={String(year)} />
      {summary && <YearSummaryCard year={year} summary={summary} />}
    </View>
  );
}

function renderItem({
  item,
  index,
  section,
}: SectionListRenderItemInfo<HistoryItem, HistoryYear>): ReactElement {
  return (
    <RowGroupItem isFirst={index === 0} isLast={index === section.items.length - 1}>
      {item.type === 'entry' ? <EntryRow item={item} /> : <GapRow item={item} />}
    </RowGroupItem>
  );
}

const styles = StyleSheet.create({
  yearHeader: { paddingVertical: SPACING.md },
});
