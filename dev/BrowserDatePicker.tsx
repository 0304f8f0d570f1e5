import type { JSX } from 'react';
import type { DatePickerProps } from '../src/services/datePicker/DatePicker';
import { formatIsoDate } from '../src/utils/format';

export function BrowserDatePicker(props: DatePickerProps): JSX.Element {
  return (
    <input
      type="date"
      className="date-picker"
      aria-label={props.accessibilityLabel}
      defaultValue={formatIsoDate(props.date)}
      max={formatIsoDate(props.maximumDate)}
      onChange={({ target }) => target.value && props.onChange(Date.parse(`${target.value}T00:00`))}
    />
  );
}
