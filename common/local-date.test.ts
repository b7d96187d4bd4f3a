import { expect, test } from 'vitest';

import { getWeekStart, listMonthWeeks, shiftDate, toInstant, toLocalDateTime } from './local-date';

test.each([
  ['2027-03-25', '2027-03-25T07:00:00.000Z'],
  ['2027-03-26', '2027-03-26T06:00:00.000Z'],
  ['2027-10-31', '2027-10-31T07:00:00.000Z'],
])('converts 09:00 on %s in Jerusalem to %s', (date, expectedInstant) => {
  expect(toInstant({ date, minute: 540 }, 'Asia/Jerusalem')).toBe(expectedInstant);
});

test('reads the date of an instant in the given zone', () => {
  expect(toLocalDateTime('2027-01-11T22:30:00Z', 'Asia/Jerusalem')).toEqual({
    date: '2027-01-12',
    minute: 30,
  });
});

test('starts the week on Sunday', () => {
  expect(getWeekStart('2027-01-16')).toBe('2027-01-10');
});

test('shifts a date across a year boundary', () => {
  expect(shiftDate('2026-12-30', 3)).toBe('2027-01-02');
});

test('covers a month with whole weeks', () => {
  const dates = listMonthWeeks('2027-01-12').flat();

  expect([dates[0], dates.at(-1)]).toEqual(['2026-12-27', '2027-02-06']);
});
