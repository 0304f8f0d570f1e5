import DateTimePicker from '@react-native-community/datetimepicker';
import type { JSX } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../../theme';
import type { DatePicker, DatePickerProps } from './DatePicker';

function AndroidDateDialog({ date, maximumDate, onChange, onClose }: DatePickerProps): JSX.Element {
  return (
    <DateTimePicker
      value={new Date(date)}
      maximumDate={new Date(maximumDate)}
      onValueChange={(_, selectedDate) => {
        onClose();
        onChange(selectedDate.getTime());
      }}
      onDismiss={onClose}
    />
  );
}

function IosInlineCalendar({ date, maximumDate, onChange }: DatePickerProps): JSX.Element {
  const { isDark } = useTheme();
  return (
    <DateTimePicker
      display="inline"
      themeVariant={isDark ? 'dark' : 'light'}
      value={new Date(date)}
      maximumDate={new Date(maximumDate)}
      onValueChange={(_, selectedDate) => onChange(selectedDate.getTime())}
    />
  );
}

export function createNativeDatePicker(): DatePicker {
  return Platform.OS === 'android' ? AndroidDateDialog : IosInlineCalendar;
}
