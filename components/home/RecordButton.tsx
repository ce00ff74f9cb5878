import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { useAppSelector } from '@/hooks/useStore';
import { getSuggestedMonth } from '@/lib/domain/getSuggestedMonth';
import type { Month } from '@/lib/domain/schema';
import { formatMonthName } from '@/lib/format/formatMonth';
import { selectSettings, selectToday } from '@/lib/store/selectors';

export function RecordButton({ latestMonth }: { latestMonth: Month }): ReactElement {
  const today = useAppSelector(selectToday);
  const { referenceDay } = useAppSelector(selectSettings);
  const month = getSuggestedMonth(latestMonth, today, referenceDay);
  const isEntered = month === latestMonth;
  return (
    <ActionButton
      label={`${isEntered ? 'Edit' : 'Record'} ${formatMonthName(month)}`}
      icon={isEntered ? 'create-outline' : 'add'}
      variant={isEntered ? 'secondary' : 'primary'}
      onPress={() => router.navigate({ pathname: '/entry', params: { month } })}
    />
  );
}
