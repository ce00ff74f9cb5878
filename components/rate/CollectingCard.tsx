import type { ReactElement } from 'react';

import { openEntry } from '@/components/entry/openEntry';
import { ActionButton } from '@/components/ui/ActionButton';
import { Surface } from '@/components/ui/Surface';
import { useAppSelector } from '@/hooks/useStore';
import { findLatestMissingMonth } from '@/lib/domain/findLatestMissingMonth';
import { addMonths } from '@/lib/domain/month';
import { selectCurrentMonth, selectLedger } from '@/lib/store/selectors';

import { CollectingProgress } from './CollectingProgress';

export function CollectingCard(): ReactElement {
  const { entries } = useAppSelector(selectLedger);
  const previousMonth = addMonths(useAppSelector(selectCurrentMonth), -1);
  return (
    <Surface>
      <CollectingProgress entryCount={entries.length} />
      <ActionButton
        label="Add an earlier month"
        icon="add"
        onPress={() => openEntry(findLatestMissingMonth(entries, previousMonth))}
      />
    </Surface>
  );
}
