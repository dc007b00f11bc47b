import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  /** `date` changes the calendar day of `value`, and `time` its hour and minute, in local time. */
  mode: 'date' | 'time';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** Presents the platform's picker modally for as long as it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
