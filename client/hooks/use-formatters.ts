import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@kavua/common/format-contact';
import { formatDate, type DateStyle } from '@kavua/common/format-date';
import { formatDuration, formatTime, formatTimeRange } from '@kavua/common/format-time';
import { formatMoney } from '@kavua/common/format-money';
import {
  countDaysBetween,
  getYear,
  toInstant,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '@kavua/common/local-date';

import { useBusiness } from './use-business';
import { useToday } from './use-clock';
import { useLanguage } from './use-language';

export interface Formatters {
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** Returns Today, Tomorrow, Yesterday or the date, with its year if that is not the current one. */
  formatRelativeDate: (date: LocalDate) => string;
  /** Returns the relative date and the time, as in `Today · 10:30`. */
  formatInstant: (instant: string | number) => string;
  formatDuration: (minutes: number) => string;
  formatTime: typeof formatTime;
  formatTimeRange: typeof formatTimeRange;
  formatMoney: typeof formatMoney;
  formatPhone: typeof formatPhone;
  toLocalDateTime: (instant: string | number) => LocalDateTime;
  toInstant: (dateTime: LocalDateTime) => string;
}

/** Returns the formatters, bound to the app's language and the business's time zone. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { timeZone } = useBusiness().profile;
  const today = useToday();

  return useMemo(() => {
    function formatRelativeDate(date: LocalDate): string {
      const dayOffset = countDaysBetween(today, date);
      if (dayOffset === 0) return t('common.today');
      if (dayOffset === 1) return t('common.tomorrow');
      if (dayOffset === -1) return t('common.yesterday');
      const isCurrentYear = getYear(date) === getYear(today);
      return formatDate(date, isCurrentYear ? 'weekdayMonthDay' : 'monthDayYear', language);
    }

    return {
      formatDate: (date, style) => formatDate(date, style, language),
      formatRelativeDate,
      formatInstant: (instant) => {
        const { date, minute } = toLocalDateTime(instant, timeZone);
        return `${formatRelativeDate(date)} · ${formatTime(minute)}`;
      },
      formatDuration: (minutes) => formatDuration(minutes, language),
      formatTime,
      formatTimeRange,
      formatMoney,
      formatPhone,
      toLocalDateTime: (instant) => toLocalDateTime(instant, timeZone),
      toInstant: (dateTime) => toInstant(dateTime, timeZone),
    };
  }, [language, t, timeZone, today]);
}
