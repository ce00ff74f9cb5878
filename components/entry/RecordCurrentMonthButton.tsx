import type { ReactElement } from 'react';

import { openEntry } from './openEntry';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAppSelector } from '@/hooks/useStore';
import { formatMonthName } from '@/lib/format/formatMonth';
import { selectCurrentMonth } from '@/lib/store/selectors';

export function RecordCurrentMonthButton(): ReactElement {
  const month = useAppSelector(selectCurrentMonth);
  return (
    <ActionButton label={`Record ${formatMonthName(month)}`} icon="add" onPress={() => openEntry(month)} />
  );
}
