import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useFormat } from '../i18n/format.ts';
import { Button } from '../ui/button.tsx';
import { space } from '../ui/theme.ts';
import type { DateTimeFieldProps } from './date-time-field-props.ts';

export function DateTimeField({ label, value, onChange }: DateTimeFieldProps): ReactNode {
  const format = useFormat();
  const picker = {
    value: value ?? new Date(),
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };
  if (Platform.OS === 'ios')
    return <DateTimePicker {...picker} mode="datetime" locale={format.lang} aria-label={label} />;
  // Android has one dialog for the date and another for the time.
  return (
    <View role="group" aria-label={label} style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.sm }}>
      <Button
        variant="secondary"
        label={format.day(picker.value)}
        onPress={() => DateTimePickerAndroid.open({ ...picker, mode: 'date' })}
      />
      <Button
        variant="secondary"
        label={format.time(picker.value)}
        onPress={() => DateTimePickerAndroid.open({ ...picker, mode: 'time', is24Hour: true })}
      />
    </View>
  );
}
