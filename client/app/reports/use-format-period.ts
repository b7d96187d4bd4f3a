import { getYear } from '@kavua/common/local-date';
import { useFormatters, useToday } from '@/hooks';

import { isWholeUnit, type Period } from './report-period';

/** Returns a function that names a period: `2026`, `December`, `Tue, Jan 12` or `Jan 3 – Jan 9`. */
export function useFormatPeriod(): (period: Period) => string {
  const { formatDate } = useFormatters();
  const currentYear = getYear(useToday());

  return (period) => {
    const { from, to } = period;
    const isOneYear = getYear(from) === getYear(to);
    const isCurrentYear = isOneYear && getYear(to) === currentYear;
    if (isWholeUnit(period, 'year')) return getYear(from);
    if (isWholeUnit(period, 'month'))
      return formatDate(from, isCurrentYear ? 'longMonth' : 'monthYear');
    if (from === to) return formatDate(from, isCurrentYear ? 'weekdayMonthDay' : 'monthDayYear');
    const start = formatDate(from, isOneYear ? 'monthDay' : 'monthDayYear');
    return `${start} – ${formatDate(to, isCurrentYear ? 'monthDay' : 'monthDayYear')}`;
  };
}
