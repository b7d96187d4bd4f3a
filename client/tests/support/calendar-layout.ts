import {
  buildGridLayout,
  type GridLayout,
  type GridLayoutInput,
} from '@/app/calendar/layout/grid-layout';
import type { Appointment } from '@/services/api/generated/api';

import { buildCalendar, buildStaffMember } from './calendar-data';

/** Lays `appointments` out, by default in Dana's Tuesday at a width of 300. */
export function buildTestLayout(
  appointments: Appointment[],
  { staff = [buildStaffMember()], ...input }: Partial<GridLayoutInput> = {},
): GridLayout {
  return buildGridLayout({
    calendar: buildCalendar(staff, appointments),
    period: 'day',
    date: '2027-01-12',
    staff,
    availableWidth: 300,
    ...input,
  });
}
