import { buildAppointment, buildStaffMember } from '@/tests/support/calendar-data';
import { buildTestLayout } from '@/tests/support/calendar-layout';

import type { GridLayout } from '../layout/grid-layout';
import { findDragSource, findDropTarget, toHitColumn, type GridPoint } from './hit-testing';
import { getStartDateTime } from './move-changes';

const staff = [buildStaffMember(), buildStaffMember({ id: 'yossi' })];
const blockPoint = { x: 10, minute: 630 };

function simulateDrag(layout: GridLayout, from: GridPoint, to: GridPoint) {
  const columns = layout.columns.map(toHitColumn);
  return findDropTarget(columns, findDragSource(columns, from)!, to);
}

test.each([
  ['free time', buildAppointment({ startMinute: 720 })],
  [
    'processing time',
    buildAppointment({ processingTime: { offsetMinutes: 15, durationMinutes: 30 } }),
  ],
  ['a completed appointment', buildAppointment({}, { status: 'completed', isEditable: false })],
])('starts no drag on %s', (_name, appointment) => {
  const columns = buildTestLayout([appointment]).columns.map(toHitColumn);

  expect(findDragSource(columns, blockPoint)).toBeNull();
});

test('snaps the start to 15 minutes and takes the staff member under the pointer', () => {
  const layout = buildTestLayout([buildAppointment()], { staff });

  expect(simulateDrag(layout, blockPoint, { x: 200, minute: 671 })).toEqual({
    date: '2027-01-12',
    staffId: 'yossi',
    startMinute: 645,
  });
});

test('preserves a start between two slots in a sideways drag', () => {
  const layout = buildTestLayout([buildAppointment({ startMinute: 610 })], { staff });

  expect(simulateDrag(layout, blockPoint, { x: 200, minute: 634 }).startMinute).toBe(610);
});

test.each([
  [-200, 0],
  [1600, 1425],
])('limits a drop at minute %i to the start %i', (minute, expectedStart) => {
  const layout = buildTestLayout([buildAppointment()]);

  expect(simulateDrag(layout, blockPoint, { x: 10, minute }).startMinute).toBe(expectedStart);
});

test("does not drop on a deactivated member's column", () => {
  const layout = buildTestLayout([buildAppointment(), buildAppointment({ staffId: 'eli' })], {
    staff: [buildStaffMember(), buildStaffMember({ id: 'eli', isActive: false })],
  });

  expect(simulateDrag(layout, blockPoint, { x: 290, minute: 800 }).staffId).toBe('dana');
});

test("preserves the staff member in a drop on a closed day's column", () => {
  const appointment = buildAppointment({}, { date: '2027-01-10' });
  const layout = buildTestLayout([appointment], { staff, period: 'week', availableWidth: 1000 });

  expect(simulateDrag(layout, blockPoint, { x: 990, minute: 630 })).toMatchObject({
    date: '2027-01-16',
    staffId: 'dana',
  });
});

test('moves an appointment by its part after midnight', () => {
  const layout = buildTestLayout([buildAppointment({ startMinute: 1410 })], { date: '2027-01-13' });

  const target = simulateDrag(layout, { x: 10, minute: 10 }, { x: 10, minute: 25 });

  expect(getStartDateTime(target)).toEqual({ date: '2027-01-12', minute: 1425 });
});
