import type { WorkingDay } from '@/services/api/generated/api';

import { appendBreak, openWeekday, validateWorkingDay } from './weekly-hours';

function createDay(...breaks: [number, number][]): WorkingDay {
  return {
    weekday: 1,
    startMinute: 540,
    endMinute: 1140,
    breaks: breaks.map(([startMinute, endMinute]) => ({ startMinute, endMinute })),
  };
}

test.each([
  ['endBeforeStart', { ...createDay(), endMinute: 540 }],
  ['breakEndBeforeStart', createDay([780, 780])],
  ['breakOutsideHours', createDay([530, 560])],
  ['breaksOverlap', createDay([800, 860], [780, 810])],
])('reports %s', (expectedError, day) => {
  expect(validateWorkingDay(day)).toBe(expectedError);
});

test('accepts adjacent breaks', () => {
  expect(validateWorkingDay(createDay([780, 810], [810, 840]))).toBeUndefined();
});

test('appends a break after the existing one', () => {
  expect(appendBreak(createDay([780, 810]))).toEqual(createDay([780, 810], [960, 990]));
});

test('opens a day with the hours of the first open day, in weekday order', () => {
  const monday = createDay([780, 810]);

  expect(openWeekday({ days: [monday] }, 0)).toEqual({ days: [{ ...monday, weekday: 0 }, monday] });
});
