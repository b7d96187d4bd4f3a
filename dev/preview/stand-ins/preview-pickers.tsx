import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTime } from '@kavua/common/format-time';
import { Button, Sheet } from '@/components';
import type {
  DatePickerProps,
  DateTimePickers,
  PickerProps,
  TimePickerProps,
} from '@/services/device/date-time-pickers';

interface InputSheetProps extends PickerProps<string> {
  type: 'date' | 'time';
  min?: string;
  max?: string;
}

function InputSheet({
  title,
  value,
  onConfirm,
  onCancel,
  ...inputProps
}: InputSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(value);

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={
        <Button label={t('common.done')} isDisabled={!text} onPress={() => onConfirm(text)} />
      }
    >
      <input
        {...inputProps}
        data-testid="picker-input"
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{ padding: 12, fontSize: 20 }}
      />
    </Sheet>
  );
}

function DatePicker({ minDate, maxDate, ...props }: DatePickerProps): ReactNode {
  return <InputSheet {...props} type="date" min={minDate} max={maxDate} />;
}

function TimePicker({ value, onConfirm, ...props }: TimePickerProps): ReactNode {
  return (
    <InputSheet
      {...props}
      type="time"
      value={formatTime(value)}
      onConfirm={(time) => onConfirm(Number(time.slice(0, 2)) * 60 + Number(time.slice(3)))}
    />
  );
}

export const previewPickers: DateTimePickers = { DatePicker, TimePicker };
