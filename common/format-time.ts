import { isolateLeftToRight, type Language } from './language';

/** Formats minutes since midnight as 24-hour time: 570 is `09:30`. */
export function formatTime(minuteOfDay: number): string {
  const hours = String(Math.floor(minuteOfDay / 60) % 24).padStart(2, '0');
  return `${hours}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

export function formatTimeRange(startMinute: number, endMinute: number): string {
  return isolateLeftToRight(`${formatTime(startMinute)}–${formatTime(endMinute)}`);
}

// The no-break space keeps a number on its unit's line.
function formatQuantity(amount: number | string, unit: string): string {
  return `${amount}\u00a0${unit}`;
}

function formatEnglishDuration(hours: number, minutes: number): string {
  if (hours === 0) return formatQuantity(minutes, 'min');
  const hoursText = formatQuantity(hours, 'h');
  return minutes === 0 ? hoursText : `${hoursText} ${formatQuantity(minutes, 'min')}`;
}

const hebrewHourNames: Partial<Record<number, string>> = { 1: 'שעה', 2: 'שעתיים' };
const hebrewMinuteSuffixes: Partial<Record<number, string>> = { 0: '', 15: ' ורבע', 30: ' וחצי' };

function formatHebrewDuration(hours: number, minutes: number): string {
  if (hours === 0) return formatQuantity(minutes, 'דק׳');
  const suffix = hebrewMinuteSuffixes[minutes];
  if (suffix === undefined)
    return formatQuantity(`${hours}:${String(minutes).padStart(2, '0')}`, 'שעות');
  return (hebrewHourNames[hours] ?? formatQuantity(hours, 'שעות')) + suffix;
}

/** Formats 75 as `1 h 15 min`, or in Hebrew as the spoken "an hour and a quarter". */
export function formatDuration(totalMinutes: number, language: Language): string {
  const formatParts = language === 'he' ? formatHebrewDuration : formatEnglishDuration;
  return formatParts(Math.floor(totalMinutes / 60), totalMinutes % 60);
}
