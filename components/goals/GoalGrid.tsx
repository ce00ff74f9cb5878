import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { screenStyles, useContentStyle } from '@/components/ui/ScreenFrame';
import type { GoalSummary } from '@/lib/domain/summarizeGoal';

import { GoalSummaryTile, NewGoalTile } from './GoalSummaryTile';
import { TILE_GAP, useTileLayout } from './useTileLayout';

/** Enough rows to fill the tallest phone. */
const INITIAL_ROW_COUNT = 4;

type GridItem = GoalSummary | 'newGoal';

type GoalGridProps = { summaries: GoalSummary[]; header: ReactNode; footer: ReactNode; onAdd: () => void };

/** The virtualized tiles of the Goals tab: active goals, then reached ones, then "New goal". */
export function GoalGrid({ summaries, header, footer, onAdd }: GoalGridProps): ReactElement {
  const contentStyle = useContentStyle('tabBar');
  const listRef = useRef<FlatList<GridItem>>(null);
  useScrollToTop(listRef);

  const tileSummaries = [
    ...summaries.filter(({ goal }) => goal.state === 'active'),
    ...summaries.filter(({ goal }) => goal.state === 'reached'),
  ];
  const { columnCount, tileWidth, rowWidth } = useTileLayout(tileSummaries);
  const isLastRowFull = tileSummaries.length % columnCount === 0;
  return (
    <FlatList<GridItem>
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      ref={listRef}
      data={[...tileSummaries, 'newGoal']}
      keyExtractor={(item) => (item === 'newGoal' ? item : item.goal.id)}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      contentContainerStyle={contentStyle}
      columnWrapperStyle={columnCount > 1 && styles.row}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={<View style={[screenStyles.blocks, styles.header]}>{header}</View>}
      ListFooterComponent={<View style={[screenStyles.blocks, styles.footer]}>{footer}</View>}
      renderItem={({ item }) =>
        item === 'newGoal' ? (
          <NewGoalTile width={isLastRowFull ? rowWidth : tileWidth} onPress={onAdd} />
        ) : (
          <GoalSummaryTile summary={item} width={tileWidth} />
        )
      }
    />
  );
}

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: TILE_GAP },
  row: { gap: TILE_GAP },
  rowGap: { height: TILE_GAP },
  footer: { paddingTop: TILE_GAP },
});
