import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks';
import type { WaitlistEntry } from '@/services/api/generated/api';

/** Returns the staff member and the dates that an entry asks for. */
export function useEntryTexts(entry: WaitlistEntry): { staffText: string; datesText: string } {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dates = [...new Set([entry.dateFrom, entry.dateTo])];
  return {
    staffText: entry.staffName ?? t('waitlist.anyStaff'),
    datesText: dates.map((date) => formatDate(date, 'monthDay')).join(' – '),
  };
}
