import { screen } from '@testing-library/react-native';

import type { DateHours, TimeOff } from '@/services/api/generated/api';
import {
  confirmDialog,
  createTestMember,
  pickDate,
  pickTime,
  pressButton,
  renderApp,
  setUpTestServer,
  toggleSwitch,
  typeText,
} from '@/tests/support';
import { createCalendarFixture, findBlock } from '@/tests/support/calendar';

const server = setUpTestServer();

const route = { name: 'TimeOff' } as const;

test('blocks hours from the calendar', async () => {
  const { owner } = await createCalendarFixture(server);
  await renderApp({ server, user: owner });

  await pressButton('Staff filter and time off');
  await pressButton(/^Add time off/);
  await toggleSwitch('All day');
  await pickTime(/^From/, '15:00');
  await pickTime(/^Until/, '16:30');
  await typeText(/^Reason/, 'Dentist');
  await pressButton('Save');

  expect(await findBlock('^Free', '16:30–')).toBeOnTheScreen();
  expect(screen.getByText('Dentist')).toBeOnTheScreen();
});

test("closes the whole business from midnight to midnight in the business's zone", async () => {
  const { owner } = await createCalendarFixture(server);
  await renderApp({ server, user: owner, route });

  await pressButton('Add time off');
  await pressButton(/^Who/);
  await pressButton('Whole business');
  await pickDate(/^First day/, '2027-03-25');
  await pickDate(/^Last day/, '2027-03-28');
  await pressButton('Save');

  expect(await screen.findByText('Thu, Mar 25 – Sun, Mar 28')).toBeOnTheScreen();
  const [{ staffId, startsAt, endsAt }] = await owner.get<TimeOff[]>('/time-off');
  expect([staffId, new Date(startsAt).toISOString(), new Date(endsAt).toISOString()]).toEqual([
    undefined,
    '2027-03-24T22:00:00.000Z',
    '2027-03-28T21:00:00.000Z',
  ]);
});

test('rejects an end before the start', async () => {
  const { owner } = await createCalendarFixture(server);
  await renderApp({ server, user: owner, route: { name: 'NewTimeOff' } });

  await toggleSwitch('All day');
  await pickTime(/^Until/, '08:00');
  await pressButton('Save');

  expect(await screen.findByText('The end must be after the start')).toBeOnTheScreen();
});

test('makes a receptionist without a calendar choose whose time off it is', async () => {
  const { owner } = await createCalendarFixture(server);
  const user = await createTestMember(server, owner, 'receptionist', { isBookable: false });
  await renderApp({ server, user, route: { name: 'NewTimeOff' } });

  await pressButton('Save');

  expect(await screen.findByText('Choose who is away')).toBeOnTheScreen();
});

test('lists an overlapped appointment until it is cancelled', async () => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  const { id } = await bookAppointment('12:00');
  await renderApp({ server, user: owner, route: { name: 'NewTimeOff' } });

  await pressButton('Save');
  expect(await screen.findByText('1 appointment was booked in this time.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Noa Cohen/ })).toBeOnTheScreen();

  await owner.post(`/appointments/${id}/cancellation`, { reason: 'business', scope: 'single' });
  expect(await screen.findByText('Moved or cancelled')).toBeOnTheScreen();
});

test('removes time off after a confirmation', async () => {
  const { owner } = await createCalendarFixture(server);
  const period = { startsAt: '2027-01-14T12:00:00+02:00', endsAt: '2027-01-14T13:00:00+02:00' };
  await owner.post('/time-off', { ...period, reason: 'Course' });
  await renderApp({ server, user: owner, route });

  await pressButton(/^Remove: Whole business · Course/);
  await confirmDialog('Remove');

  expect(await screen.findByText('No time off planned')).toBeOnTheScreen();
});

test('sets hours for a date that end at midnight', async () => {
  const { owner } = await createCalendarFixture(server);
  await renderApp({ server, user: owner, route });

  await pressButton('Set hours for a date');
  await pickDate(/^Date/, '2027-01-16');
  await pickTime(/^From/, '19:00');
  await pickTime(/^Until/, '00:00');
  await pressButton('Save');

  expect(await screen.findByText(/Sat, Jan 16 · .19:00–00:00/)).toBeOnTheScreen();
  expect(await owner.get<DateHours[]>('/date-hours')).toMatchObject([
    { date: '2027-01-16', startMinute: 1140, endMinute: 1440 },
  ]);
});

test('hides setting hours from a member without permissions', async () => {
  const { owner } = await createCalendarFixture(server);

  await renderApp({ server, user: await createTestMember(server, owner, 'staff'), route });

  await screen.findByText('Every date has the usual hours');
  expect(screen.queryByText('Set hours for a date')).not.toBeOnTheScreen();
});

test('adds their own time off for a member without permissions', async () => {
  const { owner } = await createCalendarFixture(server);
  const member = await createTestMember(server, owner, 'staff');
  await renderApp({ server, user: member, route });

  await pressButton('Add time off');
  await pressButton('Save');

  await screen.findByText('Today · All day');
  expect(await owner.get<TimeOff[]>('/time-off')).toMatchObject([{ staffId: member.staffId }]);
});
