import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** The accessible name of the control. */
  label: string;
  onChange: (value: Date) => void;
}

/** The platform's picker, for use inside a sheet. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
