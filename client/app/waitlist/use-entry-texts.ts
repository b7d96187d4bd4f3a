import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '@kavua/common/language';
import { getMonthStart } from '@kavua/common/local-date';
import { useFormatters } from '@/hooks';
import type { WaitlistEntry } from '@/services/api/generated/api';

/** Returns the staff member that an entry asks for, and its dates, such as `Jan 13–15`. */
export function useEntryTexts({ staffName, dateFrom, dateTo }: WaitlistEntry): {
  staffText: string;
  datesText: string;
} {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function formatDates(): string {
    if (dateFrom === dateTo) return formatDate(dateFrom, 'monthDay');
    if (getMonthStart(dateFrom) !== getMonthStart(dateTo)) {
      return `${formatDate(dateFrom, 'monthDay')} – ${formatDate(dateTo, 'monthDay')}`;
    }
    const days = isolateLeftToRight(`${formatDate(dateFrom, 'day')}–${formatDate(dateTo, 'day')}`);
    return t('waitlist.dayRange', { month: formatDate(dateFrom, 'month'), days });
  }

  return { staffText: staffName ?? t('waitlist.anyStaff'), datesText: formatDates() };
}
