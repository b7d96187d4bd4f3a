import type { DateStyle } from '@kavua/common/format-date';
import { getMonthStart, getWeekStart } from '@kavua/common/local-date';
import type { DayRevenue, PeriodRevenue } from '@/services/api/generated/api';

const maxDailyBars = 31;
const maxWeeklyBars = 26;
const daysPerWeek = 7;
const maxTickCount = 5;

/** Sums the days into one bar per day, week or month: the shortest unit whose bars fit a phone. */
export function groupIntoBars(days: DayRevenue[]): PeriodRevenue[] {
  const getStart = days.length > maxWeeklyBars * daysPerWeek ? getMonthStart : getWeekStart;
  const bars: PeriodRevenue[] = [];
  for (const { date, receivedAgorot } of days) {
    const bar = bars.at(-1);
    if (bar && days.length > maxDailyBars && getStart(date) !== date) {
      bar.to = date;
      bar.receivedAgorot += receivedAgorot;
    } else {
      bars.push({ from: date, to: date, receivedAgorot });
    }
  }
  return bars;
}

/** Returns the format of the axis labels, and the number of bars from one label to the next. */
export function getAxisTicks(
  dayCount: number,
  barCount: number,
): { dateStyle: DateStyle; interval: number } {
  const interval = Math.ceil(barCount / maxTickCount);
  if (dayCount <= daysPerWeek) return { dateStyle: 'weekday', interval: 1 };
  if (dayCount <= maxDailyBars) return { dateStyle: 'day', interval };
  return { dateStyle: dayCount <= maxWeeklyBars * daysPerWeek ? 'monthDay' : 'month', interval };
}

/** Returns the rounded change in percent, or null if `previousAgorot` is not positive. */
export function getPercentChange(currentAgorot: number, previousAgorot: number): number | null {
  return previousAgorot > 0 ? Math.round((currentAgorot / previousAgorot - 1) * 100) : null;
}
