import { useMemo } from 'react';

import { getWeekStart, shiftDate, type LocalDate } from '@kavua/common/local-date';
import type { QueryState } from '@/components';
import {
  useGetCalendarQuery,
  type Calendar,
  type GetCalendarApiArg,
} from '@/services/api/generated/api';

/** Returns Sunday to Saturday around `date`. The calendar is fetched and cached in these ranges. */
export function getWeekRange(date: LocalDate): GetCalendarApiArg {
  const from = getWeekStart(date);
  return { from, to: shiftDate(from, 6) };
}

export function useCalendarWeek(date: LocalDate): QueryState<Calendar> {
  return useGetCalendarQuery(useMemo(() => getWeekRange(date), [date]));
}
