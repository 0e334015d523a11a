import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { formatDay, formatTime, getDatePreferences } from '../lib/format/dates';
import type { DateTimeInputProps } from '../lib/services';
import { Button } from './Button';

/** The system's picker: a compact control on iOS, and a button that opens a dialog on Android. */
export function NativeDateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const { colors } = useTheme();
  const pickerProps = { mode, value, onValueChange: (_event: unknown, date: Date) => onChange(date) };

  if (Platform.OS === 'ios') {
    return <DateTimePicker {...pickerProps} accessibilityLabel={label} display="compact" accentColor={colors.accent} />;
  }
  const valueText = mode === 'date' ? formatDay(value, new Date()) : formatTime(value);
  return (
    <Button
      variant="outlined"
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      label={valueText}
      accessibilityLabel={`${label}, ${valueText}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: getDatePreferences().uses24HourClock })}
    />
  );
}
