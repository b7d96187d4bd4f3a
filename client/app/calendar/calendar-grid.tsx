import { useMemo, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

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
const minTappableColumnWidth = 26;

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

  // A tap on a day whose columns are too narrow to tap selects it, which widens it.
  const compressedDays = layout.days.filter(
    (day) => day.date !== date && day.columns[0].width < minTappableColumnWidth,
  );

  function selectDay(dayDate: LocalDate): void {
    setDate(dayDate);
    if (!compressedDays.some((day) => day.date === dayDate)) setView('day');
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
        overlay={compressedDays.map((day) => (
          <Pressable
            key={day.date}
            aria-hidden
            onPress={() => setDate(day.date)}
            style={[styles.dayOverlay, { start: day.x, width: day.width }]}
          />
        ))}
        isLoading={calendar === emptyCalendar}
        scrollResetKey={scrollResetKey}
        onChangePage={changePage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dayOverlay: { position: 'absolute', top: 0, bottom: 0 },
  staffControl: { marginHorizontal: spacing.screen, marginBottom: spacing.small },
});
