import type { JSX } from 'react';
import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/services/datePicker/DatePicker';

/** Selects the ISO date that a test types. */
export function FakeDatePicker({ accessibilityLabel, onChange }: DatePickerProps): JSX.Element {
  return (
    <TextInput aria-label={accessibilityLabel} onChangeText={text => onChange(Date.parse(text))} />
  );
}
