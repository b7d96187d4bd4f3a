import type { CalendarDay } from '@/services/api/generated/api';

/** Returns the booked share of the open time of `staffIds` (default: all), or null if there is none. */
export function getDayLoad(day: CalendarDay, staffIds?: string[]): number | null {
  const staffDays = day.staff.filter(({ staffId }) => staffIds?.includes(staffId) ?? true);
  const openMinutes = staffDays.reduce((sum, staffDay) => sum + staffDay.openMinutes, 0);
  const bookedMinutes = staffDays.reduce((sum, staffDay) => sum + staffDay.bookedMinutes, 0);
  return openMinutes > 0 ? bookedMinutes / openMinutes : null;
}
