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

function formatEnglishDuration(hours: number, minutes: number): string {
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

const hebrewHourNames: Partial<Record<number, string>> = { 1: 'שעה', 2: 'שעתיים' };
const hebrewMinuteSuffixes: Partial<Record<number, string>> = { 0: '', 15: ' ורבע', 30: ' וחצי' };

function formatHebrewDuration(hours: number, minutes: number): string {
  if (hours === 0) return `${minutes} דק׳`;
  const suffix = hebrewMinuteSuffixes[minutes];
  if (suffix === undefined) return `${hours}:${String(minutes).padStart(2, '0')} שעות`;
  return (hebrewHourNames[hours] ?? `${hours} שעות`) + suffix;
}

/** Formats 75 as `1 h 15 min`, or in Hebrew as the spoken "an hour and a quarter". */
export function formatDuration(totalMinutes: number, language: Language): string {
  const formatParts = language === 'he' ? formatHebrewDuration : formatEnglishDuration;
  return formatParts(Math.floor(totalMinutes / 60), totalMinutes % 60);
}
