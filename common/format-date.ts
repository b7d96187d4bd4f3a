import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { he } from 'date-fns/locale/he';

import type { Language } from './language';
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
