import { formatDate, type DateStyle } from '@kavua/common/format-date';
import { formatTime, formatTimeRange } from '@kavua/common/format-time';
import { toLocalDateTime } from '@kavua/common/local-date';
import { useTranslation } from 'react-i18next';

import type { Instant, LocalDate } from '@/api/generated/schema';
import type { DateRange } from '@/availability/date-ranges';
import { getLanguage } from '@/i18n';

import { useProfile } from './use-profile';

interface Formatters {
  formatDate: (date: LocalDate, style?: DateStyle) => string;
  formatDateRange: (range: DateRange) => string;
  /** `Thu, Jan 14 at 10:00` */
  formatInstant: (instant: Instant) => string;
  /** `Thu, Jan 14 · 10:00–12:00` */
  formatInterval: (startsAt: Instant, endsAt: Instant) => string;
}

/** Returns formatters for the page's language and the business's time zone. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { timeZone } = useProfile();
  const language = getLanguage();

  function formatLocalDate(date: LocalDate, style: DateStyle = 'weekdayMonthDay'): string {
    return formatDate(date, style, language);
  }

  return {
    formatDate: formatLocalDate,
    formatDateRange: ({ from, to }) =>
      from === to ? formatLocalDate(from) : `${formatLocalDate(from)} – ${formatLocalDate(to)}`,
    formatInstant(instant) {
      const { date, minute } = toLocalDateTime(instant, timeZone);
      return t('common.dateAtTime', { date: formatLocalDate(date), time: formatTime(minute) });
    },
    formatInterval(startsAt, endsAt) {
      const start = toLocalDateTime(startsAt, timeZone);
      const end = toLocalDateTime(endsAt, timeZone);
      return `${formatLocalDate(start.date)} · ${formatTimeRange(start.minute, end.minute)}`;
    },
  };
}
