import type { MinuteRange, WeeklyHours, WorkingDay } from '@/services/api/generated/api';

export const maxBreakCount = 4;

/** Sunday to Thursday, which usually share their hours. */
export const midweekDays = [0, 1, 2, 3, 4];

const defaultBreakMinutes = 30;

export type WorkingDayError =
  'endBeforeStart' | 'breakEndBeforeStart' | 'breakOutsideHours' | 'breaksOverlap';

export function sortRanges(ranges: MinuteRange[]): MinuteRange[] {
  return [...ranges].sort((first, second) => first.startMinute - second.startMinute);
}

export function validateWorkingDay(day: WorkingDay): WorkingDayError | undefined {
  const breaks = sortRanges(day.breaks);
  if (day.endMinute <= day.startMinute) return 'endBeforeStart';
  if (breaks.some((range) => range.endMinute <= range.startMinute)) return 'breakEndBeforeStart';
  if (
    breaks.some((range) => range.startMinute < day.startMinute || range.endMinute > day.endMinute)
  ) {
    return 'breakOutsideHours';
  }
  if (breaks.slice(1).some((range, index) => range.startMinute < breaks[index].endMinute)) {
    return 'breaksOverlap';
  }
  return undefined;
}

/** Gives each of `weekdays` the hours and breaks of `day`. */
export function setWorkingDays(
  hours: WeeklyHours,
  day: Omit<WorkingDay, 'weekday'>,
  weekdays: number[],
): WeeklyHours {
  const otherDays = hours.days.filter(({ weekday }) => !weekdays.includes(weekday));
  const days = [...otherDays, ...weekdays.map((weekday) => ({ ...day, weekday }))];
  return { days: days.sort((first, second) => first.weekday - second.weekday) };
}

/** Opens `weekday` with the hours of the first open day, or from 09:00 to 19:00 if there is none. */
export function openWeekday(hours: WeeklyHours, weekday: number): WeeklyHours {
  const template = hours.days[0] ?? { startMinute: 9 * 60, endMinute: 19 * 60, breaks: [] };
  return setWorkingDays(hours, template, [weekday]);
}

export function closeWeekday(hours: WeeklyHours, weekday: number): WeeklyHours {
  return { days: hours.days.filter((day) => day.weekday !== weekday) };
}

/** Adds a break at the middle of the time after the last break, rounded down to a half hour. */
export function appendBreak(day: WorkingDay): WorkingDay {
  const freeFromMinute = Math.max(day.startMinute, ...day.breaks.map((range) => range.endMinute));
  const middleMinute = (freeFromMinute + day.endMinute) / 2;
  const startMinute = middleMinute - (middleMinute % defaultBreakMinutes);
  return {
    ...day,
    breaks: [...day.breaks, { startMinute, endMinute: startMinute + defaultBreakMinutes }],
  };
}
