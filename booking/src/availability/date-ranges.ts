import { countDaysBetween, shiftDate } from '@kavua/common/local-date';

import type { LocalDate } from '@/api/generated/schema';

export interface DateRange {
  from: LocalDate;
  /** Inclusive. */
  to: LocalDate;
}

export function clampDate(date: LocalDate, { from, to }: DateRange): LocalDate {
  if (date < from) return from;
  return date > to ? to : date;
}

/** Splits `range` into consecutive ranges of at most `maxDayCount` days. */
export function splitDateRange(range: DateRange, maxDayCount: number): DateRange[] {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  return Array.from({ length: Math.ceil(dayCount / maxDayCount) }, (_, index) => {
    const from = shiftDate(range.from, index * maxDayCount);
    return { from, to: clampDate(shiftDate(from, maxDayCount - 1), range) };
  });
}
