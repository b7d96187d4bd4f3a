import type { ReactNode } from 'react';

import { formatTime } from '@kavua/common/format-time';
import type { LocalDate } from '@kavua/common/local-date';
import { useToday } from '@/hooks/use-clock';
import { useDevice } from '@/hooks/use-device';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useFormatters } from '@/hooks/use-formatters';

import { PickerField, type BasePickerFieldProps } from './picker-field';

const defaultMinute = 9 * 60;
/** Fits a date with its year, so that a `Row` with `canWrap` stacks fields that would be narrower. */
const minDateFieldWidth = 160;

export interface DateFieldProps extends BasePickerFieldProps {
  value: LocalDate | null | undefined;
  onChange: (date: LocalDate) => void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Where the picker opens while the field is empty. Defaults to today. */
  initialDate?: LocalDate;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  initialDate,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { DatePicker } = useDevice().pickers;
  const { formatDate } = useFormatters();
  const today = useToday();
  const picker = useDisclosure();

  function confirmDate(date: LocalDate): void {
    picker.close();
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        style={[{ minWidth: minDateFieldWidth }, fieldProps.style]}
        icon="calendar"
        valueText={value ? formatDate(value, 'monthDayYear') : undefined}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value || initialDate || today}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={confirmDate}
          onCancel={picker.close}
        />
      )}
    </>
  );
}

export interface TimeFieldProps extends BasePickerFieldProps {
  /** Minutes since midnight. */
  value: number | null | undefined;
  onChange: (minute: number) => void;
}

export function TimeField({ value = null, onChange, ...fieldProps }: TimeFieldProps): ReactNode {
  const { TimePicker } = useDevice().pickers;
  const picker = useDisclosure();

  function confirmTime(minute: number): void {
    picker.close();
    onChange(minute);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="clock"
        valueText={value === null ? undefined : formatTime(value)}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <TimePicker
          title={fieldProps.label}
          value={value ?? defaultMinute}
          onConfirm={confirmTime}
          onCancel={picker.close}
        />
      )}
    </>
  );
}
