import { useState, type ReactElement } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useActiveColorScheme } from '@/hooks/useColors';
import { resolveReferenceDay, toLocalDate, toLocalMonth } from '@/lib/domain/month';
import { LAST_DAY_OF_MONTH, type Month } from '@/lib/domain/schema';
import { formatMonth } from '@/lib/format/formatMonth';

import { ActionButton } from './ActionButton';
import { ModalSheet } from './ModalSheet';

const NOON = 12;

type MonthPickerProps = {
  title: string;
  month: Month;
  minMonth: Month;
  maxMonth: Month;
  onClose: (month?: Month) => void;
};

/** The system's date picker, of which only the year and the month are used. */
export function MonthPicker({ title, month, minMonth, maxMonth, onClose }: MonthPickerProps): ReactElement {
  const { presentation, Picker } = useAdapters().datePicker;
  const [date, setDate] = useState(() => toLocalDate(month, 1, NOON));
  const pickerProps = {
    date,
    minimumDate: toLocalDate(minMonth, 1, NOON),
    maximumDate: toLocalDate(maxMonth, resolveReferenceDay(maxMonth, LAST_DAY_OF_MONTH), NOON),
    colorScheme: useActiveColorScheme(),
  };

  if (presentation === 'dialog') {
    return (
      <Picker
        {...pickerProps}
        onChange={(pickedDate) => onClose(toLocalMonth(pickedDate))}
        onDismiss={() => onClose()}
      />
    );
  }
  return (
    <ModalSheet title={title} onClose={onClose}>
      <Picker {...pickerProps} onChange={setDate} onDismiss={() => onClose()} />
      <ActionButton
        label={`Use ${formatMonth(toLocalMonth(date))}`}
        onPress={() => onClose(toLocalMonth(date))}
      />
    </ModalSheet>
  );
}
