import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openEntry } from '@/components/entry/openEntry';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame, screenStyles } from '@/components/ui/ScreenFrame';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SummaryText } from '@/components/ui/SummaryText';
import { TabScreen } from '@/components/ui/TabScreen';
import { useAppSelector } from '@/hooks/useStore';
import { findLatestMissingMonth } from '@/lib/domain/findLatestMissingMonth';
import type { Month } from '@/lib/domain/schema';
import { formatCount } from '@/lib/format/formatCount';
import { formatMonth } from '@/lib/format/formatMonth';
import { emphasizeText, type Phrase } from '@/lib/format/phrase';
import { selectCurrentMonth, selectLedger } from '@/lib/store/selectors';

import { HistoryList } from './HistoryList';

export function HistoryScreen(): ReactElement {
  const { entries } = useAppSelector(selectLedger);
  const currentMonth = useAppSelector(selectCurrentMonth);
  const [firstEntry] = entries;
  const addMonth = (): void => openEntry(findLatestMissingMonth(entries, currentMonth));

  if (!firstEntry) {
    return (
      <TabScreen title="History">
        <SummaryText phrase="You have not recorded a month yet." />
        <EmptyState
          illustration={<IconBadge icon="time-outline" isLarge />}
          title="Your months will be here"
          message="Each one shows your net worth and what changed. You can always edit or remove it."
        >
          <ActionButton label="Record your first month" onPress={addMonth} />
        </EmptyState>
      </TabScreen>
    );
  }
  return (
    <ScreenFrame>
      <HistoryList
        header={
          <View style={screenStyles.blocks}>
            <TabHeader
              title="History"
              actions={<IconButton icon="add" label="Add a month" onPress={addMonth} />}
            />
            <SummaryText phrase={describeHistory(entries.length, firstEntry.month)} />
          </View>
        }
      />
    </ScreenFrame>
  );
}

function describeHistory(entryCount: number, firstMonth: Month): Phrase {
  return [
    'You have recorded ',
    emphasizeText(formatCount(entryCount, 'month')),
    entryCount === 1 ? ', ' : ' since ',
    `${formatMonth(firstMonth)}.`,
  ];
}
