import { countDaysBetween, shiftDate, type LocalDate } from '@kavua/common/local-date';

export const rebookWeekCounts = [2, 3, 4, 6];
export const defaultRebookWeekCount = 4;

/** Returns the date that rebooking counts weeks from: `date`, or its weekday's latest recurrence. */
export function getRebookBaseDate(date: LocalDate, today: LocalDate): LocalDate {
  const elapsedWeeks = Math.floor(countDaysBetween(date, today) / 7);
  return shiftDate(date, Math.max(0, elapsedWeeks) * 7);
}
