import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { parseLocalDate, toLocalDate } from '@kavua/common/local-date';
import { Button, Sheet } from '@/components';
import { useLanguage } from '@/hooks';

import type {
  DatePickerProps,
  DateTimePickers,
  PickerProps,
  TimePickerProps,
} from '../date-time-pickers';

const minuteInterval = 5;

// iOS takes the hour cycle from the locale, and both of these have 24 hours.
const iosLocales = { en: 'en-GB', he: 'he-IL' };

interface SystemPickerProps extends PickerProps<Date> {
  mode: 'date' | 'time';
  minimumDate?: Date;
  maximumDate?: Date;
}

function IosPicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...options
}: SystemPickerProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const [draftValue, setDraftValue] = useState(value);

  return (
    <Sheet
      isOpen
      title={title}
      isScrollable={false}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(draftValue)} />}
    >
      <DateTimePicker
        {...options}
        display="spinner"
        locale={iosLocales[language]}
        minuteInterval={minuteInterval}
        value={draftValue}
        onValueChange={(_event, date) => setDraftValue(date)}
        style={styles.spinner}
      />
    </Sheet>
  );
}

function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: SystemPickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      minuteInterval,
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

const SystemPicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

function DatePicker({
  value,
  minDate = '1900-01-01',
  maxDate,
  onConfirm,
  ...props
}: DatePickerProps): ReactNode {
  return (
    <SystemPicker
      {...props}
      mode="date"
      value={parseLocalDate(value)}
      minimumDate={parseLocalDate(minDate)}
      maximumDate={maxDate ? parseLocalDate(maxDate) : undefined}
      onConfirm={(date) => onConfirm(toLocalDate(date))}
    />
  );
}

function TimePicker({ value, onConfirm, ...props }: TimePickerProps): ReactNode {
  // A fixed date without a DST transition, so that every wall-clock time exists.
  const time = new Date(2001, 0, 15, 0, value);
  return (
    <SystemPicker
      {...props}
      mode="time"
      value={time}
      onConfirm={(date) => onConfirm(date.getHours() * 60 + date.getMinutes())}
    />
  );
}

export const nativePickers: DateTimePickers = { DatePicker, TimePicker };

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
