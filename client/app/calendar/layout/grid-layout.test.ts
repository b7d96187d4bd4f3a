import { buildAppointment, buildStaffMember } from '@/tests/support/calendar-data';
import { buildTestLayout } from '@/tests/support/calendar-layout';

function buildStaff(count: number) {
  return Array.from({ length: count }, (_, index) => buildStaffMember({ id: `staff-${index}` }));
}

test('divides a day equally between the staff who fit', () => {
  const { columns } = buildTestLayout([], { staff: buildStaff(3) });

  expect(columns.map(({ x, width }) => [x, width])).toEqual([
    [0, 100],
    [100, 100],
    [200, 100],
  ]);
});

test('gives 12 staff readable day columns beyond the available width', () => {
  const { columns, width } = buildTestLayout([], { staff: buildStaff(12) });

  expect(columns[0].width).toBeGreaterThan(80);
  expect(width).toBeCloseTo(12 * columns[0].width);
});

test.each([1, 3, 12, 40])('fits seven days of %i staff in the available width', (staffCount) => {
  const staff = buildStaff(staffCount);

  const { days, width } = buildTestLayout([], { staff, period: 'week', availableWidth: 1100 });

  expect(days.filter((day) => day.width >= 30)).toHaveLength(7);
  expect(width).toBeCloseTo(1100);
});

test('widens the selected day of a week with 12 staff', () => {
  const staff = buildStaff(12);

  const { days } = buildTestLayout([], { staff, period: 'week', availableWidth: 1100 });

  expect(days[2].columns[0].width).toBe(44);
});

test('collapses a closed day into one narrow column', () => {
  const { days } = buildTestLayout([], { staff: buildStaff(3), period: 'week' });

  expect(days[6].columns).toMatchObject([{ staffMember: undefined, width: 30 }]);
});

test('does not collapse a closed day that has an appointment', () => {
  const appointment = buildAppointment({}, { date: '2027-01-16' });

  const { days } = buildTestLayout([appointment], { period: 'week', availableWidth: 700 });

  expect(days[6].columns).toMatchObject([{ width: 100, segments: [{ appointment }] }]);
});

test("shows a deactivated member's column only on the dates of their appointments", () => {
  const staff = [buildStaffMember(), buildStaffMember({ id: 'eli', isActive: false })];

  const layout = buildTestLayout([buildAppointment({ staffId: 'eli' })], { staff, period: 'week' });

  expect(layout.columns.filter((column) => column.staffMember?.id === 'eli')).toMatchObject([
    { date: '2027-01-12', isBookable: false },
  ]);
});
