import type { ComponentType } from 'react';

/** Dates are in ms since the epoch. */
export interface DatePickerProps {
  accessibilityLabel: string;
  date: number;
  maximumDate: number;
  onChange(date: number): void;
  /** Called by a picker that is a dialog of its own. The caller must then unmount it. */
  onClose(): void;
}

/** Shows the platform's date picker for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
