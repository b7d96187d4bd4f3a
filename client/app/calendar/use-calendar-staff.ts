import { useMemo } from 'react';

import { useHasPermission, useMembership, useStaff } from '@/hooks';
import type { Calendar, StaffMember } from '@/services/api/generated/api';
import { setStaffFilter } from '@/store/calendar-preferences-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { canTakeBookings } from './layout/grid-layout';

export interface CalendarStaff {
  /** The members whose calendar the user may see. An inactive one is listed while they have items. */
  availableStaff: StaffMember[];
  /** The members that the filter leaves. Empty only if `availableStaff` is. */
  filteredStaff: StaffMember[];
  isFiltered: boolean;
  /** An empty list shows all staff. */
  setFilter: (staffIds: string[]) => void;
}

export function useCalendarStaff(calendar: Calendar | undefined): CalendarStaff {
  const { staffById } = useStaff();
  const ownStaffId = useMembership().staffId;
  const canSeeAll = useHasPermission('calendar.all');
  const dispatch = useAppDispatch();
  const filter = useAppSelector((state) => state.calendarPreferences.staffFilter);

  return useMemo(() => {
    const bookedStaffIds = new Set(
      calendar?.appointments.flatMap(({ items }) => items.map((item) => item.staffId)),
    );
    const availableStaff = [...staffById.values()]
      .filter((member) => canSeeAll || member.id === ownStaffId)
      .filter((member) => canTakeBookings(member) || bookedStaffIds.has(member.id));
    const matchingStaff = availableStaff.filter((member) => filter.includes(member.id));
    const filteredStaff = matchingStaff.length > 0 ? matchingStaff : availableStaff;
    const isFiltered = filteredStaff.length < availableStaff.length;
    return {
      availableStaff,
      filteredStaff,
      isFiltered,
      setFilter: (staffIds) => dispatch(setStaffFilter(staffIds)),
    };
  }, [calendar, canSeeAll, dispatch, filter, ownStaffId, staffById]);
}
