import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, FieldError, Text } from '@/components';
import { useFormatters } from '@/hooks';

import { sumItems, type FormValues } from './form-values';

interface BookingSummaryProps {
  values: FormValues;
  /** Repeats a time error here, because the form may be scrolled away from it. */
  hasTimeError: boolean;
}

/** The chosen date and time, above the end time and total price. */
export function BookingSummary({ values, hasTimeError }: BookingSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatMoney, formatTime } = useFormatters();
  const { date, startMinute, items } = values;
  const durationMinutes = sumItems(items, 'durationMinutes');
  const dateText = formatDate(date, 'weekdayMonthDay');
  const lengthText =
    startMinute === null
      ? formatDuration(durationMinutes)
      : t('appointment.time.until', { time: formatTime(startMinute + durationMinutes) });

  return (
    <Column isFlexible gap={0}>
      <Text preset="subheading">
        {startMinute === null ? dateText : `${dateText} · ${formatTime(startMinute)}`}
      </Text>
      {items.length > 0 && (
        <Text preset="caption">{`${lengthText} · ${formatMoney(sumItems(items, 'priceAgorot'))}`}</Text>
      )}
      {hasTimeError && startMinute === null && <FieldError message={t('appointment.time.unset')} />}
    </Column>
  );
}
