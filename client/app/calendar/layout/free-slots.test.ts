import { buildAppointment } from '@/tests/support/calendar-data';
import { buildTestLayout } from '@/tests/support/calendar-layout';

import { getSlotStart, listFreeRanges } from './free-slots';

test('lists the working hours less appointments and their buffers', () => {
  const [column] = buildTestLayout([buildAppointment({ bufferMinutes: 10 })]).columns;

  expect(listFreeRanges(column)).toEqual([
    { startMinute: 540, endMinute: 600 },
    { startMinute: 670, endMinute: 1140 },
  ]);
});

test('clips the free time to the working hours when appointments lie outside them', () => {
  const appointments = [510, 1200].map((startMinute) => buildAppointment({ startMinute }));
  const [column] = buildTestLayout(appointments).columns;

  expect(listFreeRanges(column)).toEqual([{ startMinute: 570, endMinute: 1140 }]);
});

test.each([
  ['free time', 734, 720],
  ['the slot in which a buffer ends', 672, 670],
  ['a buffer', 662, 670],
  ['processing time', 632, 630],
])('resolves a tap on %s', (_name, minute, expectedStart) => {
  const processingTime = { offsetMinutes: 15, durationMinutes: 30 };
  const appointment = buildAppointment({ processingTime, bufferMinutes: 10 });
  const [column] = buildTestLayout([appointment]).columns;

  expect(getSlotStart(column, minute)).toBe(expectedStart);
});
