import { TZDateMini } from '@date-fns/tz/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

/** A calendar date as `YYYY-MM-DD`, in no time zone. String order is date order. */
export type LocalDate = string;

export interface LocalDateTime {
  date: LocalDate;
  /** Wall-clock minutes since midnight. */
  minute: number;
}

/** Returns midnight of `date` in the device's zone, for date-fns and for native pickers. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

/** The inverse of `parseLocalDate`. */
export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getYear(date: LocalDate): string {
  return date.slice(0, 4);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function shiftMonth(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(to), parseLocalDate(from));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return parseLocalDate(date).getDay();
}

export function getWeekStart(date: LocalDate): LocalDate {
  return shiftDate(date, -getWeekday(date));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfMonth(parseLocalDate(date)));
}

export function getMonthEnd(date: LocalDate): LocalDate {
  return toLocalDate(endOfMonth(parseLocalDate(date)));
}

/** Returns Sunday through Saturday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, index) => shiftDate(weekStart, index));
}

/** Returns the whole weeks that cover the month of `date`, for a month grid. */
export function listMonthWeeks(date: LocalDate): LocalDate[][] {
  const gridStart = getWeekStart(getMonthStart(date));
  const weekCount = Math.floor(countDaysBetween(gridStart, getMonthEnd(date)) / 7) + 1;
  return Array.from({ length: weekCount }, (_, index) =>
    listWeekDates(shiftDate(gridStart, index * 7)),
  );
}

/** Slow with the Intl polyfills: call it once per fetched value, never in a gesture. */
export function toLocalDateTime(instant: string | number, timeZone: string): LocalDateTime {
  const zonedDate = new TZDateMini(new Date(instant).getTime(), timeZone);
  return {
    date: toLocalDate(zonedDate),
    minute: zonedDate.getHours() * 60 + zonedDate.getMinutes(),
  };
}

/** Returns the RFC 3339 instant at which the clock in `timeZone` shows this date and minute. */
export function toInstant({ date, minute }: LocalDateTime, timeZone: string): string {
  const day = parseLocalDate(date);
  const zonedDate = new TZDateMini(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    0,
    minute,
    timeZone,
  );
  return new Date(zonedDate.getTime()).toISOString();
}
