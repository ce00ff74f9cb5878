import type { ReactElement } from 'react';

import { openEntry } from '@/components/entry/openEntry';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAppSelector } from '@/hooks/useStore';
import type { Month } from '@/lib/domain/schema';
import { formatMonthName } from '@/lib/format/formatMonth';
import { selectSuggestedMonth } from '@/lib/store/selectors';

export function RecordButton({ latestMonth }: { latestMonth: Month }): ReactElement {
  const month = useAppSelector(selectSuggestedMonth);
  const isEntered = month === latestMonth;
  return (
    <ActionButton
      label={`${isEntered ? 'Edit' : 'Record'} ${formatMonthName(month)}`}
      icon={isEntered ? 'create-outline' : 'add'}
      variant={isEntered ? 'secondary' : 'primary'}
      onPress={() => openEntry(month)}
    />
  );
}
