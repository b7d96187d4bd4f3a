import { shiftDate } from '@kavua/common/local-date';
import type { DayRevenue } from '@/services/api/generated/api';

import { getAxisTicks, getPercentChange, groupIntoBars } from './revenue-bars';

function createDays(from: string, dayCount: number): DayRevenue[] {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: shiftDate(from, index),
    receivedAgorot: 100,
  }));
}

test('keeps one bar per day for a month', () => {
  expect(groupIntoBars(createDays('2027-01-01', 31))).toHaveLength(31);
});

test('sums two months by week, starting with a partial week', () => {
  expect(groupIntoBars(createDays('2027-01-01', 59)).slice(0, 2)).toEqual([
    { from: '2027-01-01', to: '2027-01-02', receivedAgorot: 200 },
    { from: '2027-01-03', to: '2027-01-09', receivedAgorot: 700 },
  ]);
});

test('sums a year by month', () => {
  const bars = groupIntoBars(createDays('2027-01-01', 365));

  expect(bars).toHaveLength(12);
  expect(bars[1]).toEqual({ from: '2027-02-01', to: '2027-02-28', receivedAgorot: 2800 });
});

test.each([
  [7, 7, { dateStyle: 'weekday', interval: 1 }],
  [31, 31, { dateStyle: 'day', interval: 7 }],
  [59, 10, { dateStyle: 'monthDay', interval: 2 }],
  [365, 12, { dateStyle: 'month', interval: 3 }],
])('labels the axis of %d days in %d bars', (dayCount, barCount, expectedTicks) => {
  expect(getAxisTicks(dayCount, barCount)).toEqual(expectedTicks);
});

test.each([
  [112, 100, 12],
  [50, 200, -75],
  [100, 0, null],
  [100, -50, null],
])('the change to %d from %d is %s percent', (currentAgorot, previousAgorot, expected) => {
  expect(getPercentChange(currentAgorot, previousAgorot)).toBe(expected);
});
