import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { RowGroup } from '@/components/ui/RowGroup';
import { Divider } from '@/components/ui/Surface';
import { useAdapters } from '@/hooks/useAdapters';
import { useColors } from '@/hooks/useColors';
import { useDeferredRows } from '@/hooks/useDeferredRows';
import { useSaveChange } from '@/hooks/useSaveChange';
import { reorderAccounts } from '@/lib/domain/accountUpdates';
import type { AccountSummary } from '@/lib/domain/summarizeAccounts';
import { saveLedger } from '@/lib/store/saveThunks';

import { MovableAccountRow } from './MovableAccountRow';

const DRAG_ACTIVATION_DELAY_MS = 300;

type SortableAccountListProps = {
  summaries: AccountSummary[];
  isReordering: boolean;
  /** Scrolls while a row is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
};

const getAccountId = ({ account }: AccountSummary): string => account.id;

export function SortableAccountList({
  summaries,
  isReordering,
  scrollRef,
}: SortableAccountListProps): ReactElement {
  const colors = useColors();
  const { haptics, screenReader } = useAdapters();
  const saveChange = useSaveChange();
  const renderedSummaries = useDeferredRows(summaries);

  async function moveAccount(fromIndex: number, toIndex: number): Promise<void> {
    if (fromIndex === toIndex) return;
    const orderedIds = summaries.map(getAccountId);
    const movedIds = orderedIds.splice(fromIndex, 1);
    orderedIds.splice(toIndex, 0, ...movedIds);
    haptics.playHaptic('selection');
    screenReader.announceText(`Moved to position ${toIndex + 1} of ${summaries.length}`);
    await saveChange(saveLedger((ledger) => reorderAccounts(ledger, orderedIds)));
  }

  return (
    <RowGroup>
      <View style={styles.rows}>
        <Sortable.Grid
          data={renderedSummaries}
          keyExtractor={getAccountId}
          sortEnabled={summaries.length > 1}
          scrollableRef={scrollRef}
          dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
          activeItemScale={1.02}
          enableActiveItemSnap={false}
          overDrag="none"
          itemEntering={null}
          itemExiting={null}
          onDragStart={() => haptics.playHaptic('selection')}
          onDragEnd={({ fromIndex, toIndex }) => moveAccount(fromIndex, toIndex)}
          renderItem={({ item, index }) => (
            <View style={{ backgroundColor: colors.surface }}>
              <Divider />
              <MovableAccountRow
                summary={item}
                index={index}
                rowCount={summaries.length}
                isReordering={isReordering}
                onMove={(targetIndex) => moveAccount(index, targetIndex)}
              />
            </View>
          )}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // Clips the divider of whichever row is first.
  rows: { marginTop: -StyleSheet.hairlineWidth },
});
