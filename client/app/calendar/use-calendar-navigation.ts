import { useState } from 'react';

import { getWeekStart, shiftDate, type LocalDate } from '@kavua/common/local-date';
import { useToday } from '@/hooks';
import type { TabScreenProps } from '@/navigation/param-lists';
import { setCalendarView, type CalendarView } from '@/store/calendar-preferences-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useIsTablet } from '@/theme';

export interface CalendarNavigation {
  date: LocalDate;
  view: CalendarView;
  /** The span that one page covers. */
  period: 'day' | 'week';
  isTodayVisible: boolean;
  /** Changes each time the user returns to today. */
  scrollResetKey: number;
  setDate: (date: LocalDate) => void;
  setView: (view: CalendarView) => void;
  changePage: (step: number) => void;
  showToday: () => void;
}

/** Holds the view and the date. The date is the route's parameter, and follows today without one. */
export function useCalendarNavigation({
  navigation,
  route,
}: TabScreenProps<'Calendar'>): CalendarNavigation {
  const dispatch = useAppDispatch();
  const today = useToday();
  const defaultView = useIsTablet() ? 'week' : 'day';
  const view = useAppSelector((state) => state.calendarPreferences.view) ?? defaultView;
  const [scrollResetKey, setScrollResetKey] = useState(0);
  const date = route.params?.date ?? today;
  const period = view === 'week' ? 'week' : 'day';

  function setDate(nextDate: LocalDate): void {
    navigation.setParams({ date: nextDate === today ? undefined : nextDate });
  }

  return {
    date,
    view,
    period,
    isTodayVisible: period === 'week' ? getWeekStart(date) === getWeekStart(today) : date === today,
    scrollResetKey,
    setDate,
    setView: (nextView) => dispatch(setCalendarView(nextView)),
    changePage: (step) => setDate(shiftDate(date, period === 'week' ? step * 7 : step)),
    showToday: () => {
      setDate(today);
      setScrollResetKey(scrollResetKey + 1);
    },
  };
}
