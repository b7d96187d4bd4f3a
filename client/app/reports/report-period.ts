import {
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  getYear,
  shiftDate,
  type LocalDate,
} from '@kavua/common/local-date';

export const periodUnits = ['week', 'month', 'year', 'custom'] as const;

export type PeriodUnit = (typeof periodUnits)[number];

export type CalendarUnit = Exclude<PeriodUnit, 'custom'>;

/** An inclusive range of dates. */
export interface Period {
  from: LocalDate;
  to: LocalDate;
}

/** Returns the week, month or year that contains `date`. */
export function getPeriod(unit: CalendarUnit, date: LocalDate): Period {
  switch (unit) {
    case 'week':
      return { from: getWeekStart(date), to: shiftDate(getWeekStart(date), 6) };
    case 'month':
      return { from: getMonthStart(date), to: getMonthEnd(date) };
    case 'year':
      return { from: `${getYear(date)}-01-01`, to: `${getYear(date)}-12-31` };
  }
}

export function isWholeUnit(period: Period, unit: CalendarUnit): boolean {
  const { from, to } = getPeriod(unit, period.from);
  return period.from === from && period.to === to;
}
