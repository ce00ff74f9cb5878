import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerAdapter, DatePickerProps } from '@/lib/adapters';

export const nativeDatePicker: DatePickerAdapter =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidDatePicker }
    : { presentation: 'inline', Picker: IosDatePicker };

/** Opens once, with the first props. The library's component would reopen whenever a callback changes. */
function AndroidDatePicker({ date, minimumDate, maximumDate, onChange, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: date,
      display: 'spinner',
      minimumDate,
      maximumDate,
      onValueChange: (_event, pickedDate) => onChange(pickedDate),
      onDismiss,
      onError: () => onDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDatePicker({
  date,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      value={date}
      display="spinner"
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      onValueChange={(_event, pickedDate) => onChange(pickedDate)}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
