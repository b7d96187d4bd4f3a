import type { Appointment } from '@/services/api/generated/api';
import { buildAppointment } from '@/tests/support/calendar-data';

import { listSegments } from './segments';

function listRanges(appointment: Appointment) {
  return listSegments(appointment).map((each) => [each.kind, each.startMinute, each.endMinute]);
}

test('splits an item around its processing time and appends the buffer', () => {
  const processingTime = { offsetMinutes: 15, durationMinutes: 30 };

  expect(listRanges(buildAppointment({ processingTime, bufferMinutes: 10 }))).toEqual([
    ['service', 600, 615],
    ['processing', 615, 645],
    ['finish', 645, 660],
    ['buffer', 660, 670],
  ]);
});

test('ends the processing time with a shortened item', () => {
  const processingTime = { offsetMinutes: 15, durationMinutes: 30 };

  expect(listRanges(buildAppointment({ processingTime, durationMinutes: 20 }))).toEqual([
    ['service', 600, 615],
    ['processing', 615, 620],
  ]);
});

test('continues an item past midnight on the next date', () => {
  expect(listSegments(buildAppointment({ startMinute: 1410 }))).toMatchObject([
    { date: '2027-01-12', startMinute: 1410, endMinute: 1440, appointmentStartMinute: 1410 },
    { date: '2027-01-13', startMinute: 0, endMinute: 30, appointmentStartMinute: -30 },
  ]);
});

test('adds nothing to the next date for an item that ends at midnight', () => {
  expect(listRanges(buildAppointment({ startMinute: 1380 }))).toEqual([['service', 1380, 1440]]);
});
