import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getFirstName } from '@kavua/common/format-contact';
import type { LocalDate } from '@kavua/common/local-date';
import { SegmentedControl } from '@/components';
import { useMembership } from '@/hooks';
import type { Calendar, StaffMember } from '@/services/api/generated/api';
import { spacing, useIsTablet } from '@/theme';

import { DayGridHeader, WeekGridHeader } from './grid/grid-header';
import { TimeGrid } from './grid/time-grid';
import { useGridMetrics } from './grid/use-grid-metrics';
import { buildGridLayout } from './layout/grid-layout';
import type { CalendarNavigation } from './use-calendar-navigation';

const emptyCalendar: Calendar = { days: [], appointments: [] };
const minReadableColumnWidth = 35;

interface CalendarGridProps {
  /** Undefined while the week loads. */
  calendar: Calendar | undefined;
  /** At least one member. */
  staff: StaffMember[];
  calendarNavigation: CalendarNavigation;
}

/** The day or week view. A phone's week shows one staff member at a time. */
export function CalendarGrid({
  calendar = emptyCalendar,
  staff,
  calendarNavigation,
}: CalendarGridProps): ReactNode {
  const { date, period, scrollResetKey, setDate, setView, changePage } = calendarNavigation;
  const { columnsWidth } = useGridMetrics();
  const isSingleStaff = !useIsTablet() && period === 'week';
  const [weekStaffId, setWeekStaffId] = useState(useMembership().staffId);
  const weekMember = staff.find((member) => member.id === weekStaffId) ?? staff[0];

  const layout = useMemo(
    () =>
      buildGridLayout({
        calendar,
        period,
        date,
        staff: isSingleStaff ? [weekMember] : staff,
        availableWidth: columnsWidth,
      }),
    [calendar, columnsWidth, date, isSingleStaff, period, staff, weekMember],
  );

  /** Opens the day view, unless selecting the day first widens it in a crowded week. */
  function selectDay(dayDate: LocalDate): void {
    const columns = layout.columns.filter((column) => column.date === dayDate);
    const isCompressed = columns.length > 1 && columns[0].width < minReadableColumnWidth;
    setDate(dayDate);
    if (dayDate === date || !isCompressed) setView('day');
  }

  return (
    <>
      {isSingleStaff && staff.length > 1 && (
        <SegmentedControl
          options={staff.map(({ id, name }) => ({ value: id, label: getFirstName(name) }))}
          value={weekMember.id}
          onChange={setWeekStaffId}
          style={styles.staffControl}
        />
      )}
      <TimeGrid
        layout={layout}
        header={
          period === 'week' ? (
            <WeekGridHeader days={layout.days} onPressDay={selectDay} />
          ) : (
            <DayGridHeader columns={layout.columns} />
          )
        }
        isLoading={calendar === emptyCalendar}
        scrollResetKey={scrollResetKey}
        onChangePage={changePage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  staffControl: { marginHorizontal: spacing.screen, marginBottom: spacing.small },
});
