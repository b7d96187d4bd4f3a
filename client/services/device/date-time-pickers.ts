import type { ComponentType } from 'react';

import type { LocalDate } from '@kavua/common/local-date';

export interface PickerProps<Value> {
  title: string;
  value: Value;
  onConfirm: (value: Value) => void;
  onCancel: () => void;
}

export interface DatePickerProps extends PickerProps<LocalDate> {
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

/** The value is minutes since midnight. */
export type TimePickerProps = PickerProps<number>;

/** A picker is open for as long as it is mounted. */
export interface DateTimePickers {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
