import type { CalendarDay } from '@/services/api/generated/api';

/**
 * Returns the booked percentage of the open time of `staffIds` (default: all), or null if there is
 * none. It rounds down, as the server does for Today.
 */
export function getBookedPercent(day: CalendarDay, staffIds?: string[]): number | null {
  const staffDays = day.staff.filter(({ staffId }) => staffIds?.includes(staffId) ?? true);
  const openMinutes = staffDays.reduce((sum, staffDay) => sum + staffDay.openMinutes, 0);
  const bookedMinutes = staffDays.reduce((sum, staffDay) => sum + staffDay.bookedMinutes, 0);
  return openMinutes > 0 ? Math.floor((100 * bookedMinutes) / openMinutes) : null;
}
