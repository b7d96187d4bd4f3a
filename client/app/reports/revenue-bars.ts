import { getMonthStart, getWeekStart } from '@kavua/common/local-date';
import type { DayRevenue, PeriodRevenue } from '@/services/api/generated/api';

const maxDailyBars = 31;
const maxWeeklyBars = 26;

/** Sums the days into one bar per day, week or month: the shortest unit whose bars fit a phone. */
export function groupIntoBars(days: DayRevenue[]): PeriodRevenue[] {
  const getStart = days.length > maxWeeklyBars * 7 ? getMonthStart : getWeekStart;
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

/** Returns the rounded change in percent, or null if `previousAgorot` is not positive. */
export function getPercentChange(currentAgorot: number, previousAgorot: number): number | null {
  return previousAgorot > 0 ? Math.round((currentAgorot / previousAgorot - 1) * 100) : null;
}
