import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { he } from 'date-fns/locale/he';

import { isolateLeftToRight, type Language } from './language';
import { parseLocalDate, type LocalDate } from './local-date';

const locales = { en: enUS, he };

const datePatterns = {
  day: { en: 'd', he: 'd' },
  weekday: { en: 'EEE', he: 'EEEEE' },
  longWeekday: { en: 'EEEE', he: 'EEEE' },
  month: { en: 'LLL', he: 'LLL' },
  longMonth: { en: 'LLLL', he: 'LLLL' },
  monthYear: { en: 'LLLL yyyy', he: 'LLLL yyyy' },
  monthDay: { en: 'MMM d', he: 'd בMMM' },
  monthDayYear: { en: 'MMM d, yyyy', he: 'd בMMM yyyy' },
  weekdayMonthDay: { en: 'EEE, MMM d', he: 'EEE, d בMMM' },
} as const;

export type DateStyle = keyof typeof datePatterns;

export function formatDate(date: LocalDate, style: DateStyle, language: Language): string {
  return format(parseLocalDate(date), datePatterns[style][language], { locale: locales[language] });
}

/** Formats minutes since midnight as 24-hour time: 570 is `09:30`. */
export function formatTime(minute: number): string {
  const hours = String(Math.floor(minute / 60) % 24).padStart(2, '0');
  return `${hours}:${String(minute % 60).padStart(2, '0')}`;
}

export function formatTimeRange(startMinute: number, endMinute: number): string {
  return isolateLeftToRight(`${formatTime(startMinute)}–${formatTime(endMinute)}`);
}

const durationUnits = { en: { hour: 'h', minute: 'min' }, he: { hour: 'ש׳', minute: 'דק׳' } };

/** Formats 75 as `1 h 15 min`. */
export function formatDuration(totalMinutes: number, language: Language): string {
  const hours = `${Math.floor(totalMinutes / 60)} ${durationUnits[language].hour}`;
  const minutes = `${totalMinutes % 60} ${durationUnits[language].minute}`;
  if (totalMinutes < 60) return minutes;
  return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
}
