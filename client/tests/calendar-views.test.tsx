import { screen, waitFor } from '@testing-library/react-native';

import {
  createTestClient,
  createTestMember,
  createTestService,
  createTestStaff,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
} from '@/tests/support';
import {
  createCalendarFixture,
  findBlock,
  fireSwipe,
  queryBlock,
  waitForBlockRemoval,
} from '@/tests/support/calendar';

const server = setUpTestServer();

async function selectPhoneView(name: RegExp): Promise<void> {
  await pressButton('View: Day');
  await pressButton(name);
}

/** Books Noa with Dana and Avi with Yossi, both today. */
async function createTwoStaffFixture() {
  const fixture = await createCalendarFixture(server);
  const yossi = await createTestMember(server, fixture.owner, 'staff');
  const avi = await createTestClient(fixture.owner, { name: 'Avi Peretz' });
  await fixture.bookAppointment('15:00');
  await fixture.bookAppointment('12:00', { clientId: avi.id, staffId: yossi.staffId });
  return { ...fixture, yossi };
}

test("opens a new business's calendar with free hours and a hint", async () => {
  const { owner } = await createCalendarFixture(server);

  await renderApp({ server, user: owner });

  expect(await screen.findByText('Nothing booked this week')).toBeOnTheScreen();
  expect(await findBlock('^Free', '09:00–', 'Dana, Tue, Jan 12')).toBeOnTheScreen();
});

test("labels a block with its appointment's details and marks", async () => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  const { id } = await bookAppointment('12:00', { recurrence: { intervalWeeks: 1, count: 2 } });
  await owner.put(`/appointments/${id}/status`, { status: 'confirmed' });

  await renderApp({ server, user: owner });

  expect(await findBlock('Noa Cohen')).toHaveAccessibleName(
    /^Noa Cohen, Haircut, .12:00–13:00., Dana, Tue, Jan 12, Confirmed, First visit, Repeats$/,
  );
});

test('shows processing time as a free slot between two blocks', async () => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  const processingTime = { offsetMinutes: 30, durationMinutes: 45 };
  const color = await createTestService(owner, {
    name: 'Color',
    durationMinutes: 90,
    processingTime,
  });
  await bookAppointment('15:00', { serviceId: color.id });

  await renderApp({ server, user: owner });

  expect(await findBlock('Color', '15:00–15:30')).toBeOnTheScreen();
  expect(queryBlock('^Free', '15:30–16:15')).toBeOnTheScreen();
  expect(queryBlock('Finish', '16:15–16:30')).toBeOnTheScreen();
});

test.each([
  ['en', -150],
  ['he', 150],
] as const)('swipes to the next day in the reading direction of %s', async (language, distance) => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  await bookAppointment('12:00', { date: '2027-01-13' });
  await renderApp({ server, user: owner, language });
  await findBlock('09:00–', 'Dana');

  await fireSwipe('calendar-swipe', distance);

  expect(await findBlock('Noa Cohen')).toBeOnTheScreen();
});

test('scrolls sideways instead of changing the day when the staff do not fit', async () => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  await Promise.all(Array.from({ length: 11 }, () => createTestStaff(owner)));
  await bookAppointment('12:00');
  await renderApp({ server, user: owner });
  await findBlock('Noa Cohen');

  await fireSwipe('calendar-swipe', -150);

  expect(screen.getByRole('button', { name: 'Tue, Jan 12' })).toBeSelected();
});

test('swipes the week strip to the same weekday of the next week', async () => {
  const { owner } = await createCalendarFixture(server);
  await renderApp({ server, user: owner });
  await findBlock('09:00–', 'Dana');

  await fireSwipe('week-strip-swipe', -150);

  expect(await screen.findByRole('button', { name: 'Tue, Jan 19' })).toBeSelected();
});

test('opens a date from the month picker', async () => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  await bookAppointment('12:00', { date: '2027-02-24' });
  await renderApp({ server, user: owner });

  await pressButton(/Go to date/);
  await pressButton('Next month');
  await pressButton('Wed, Feb 24');

  expect(await findBlock('Noa Cohen')).toBeOnTheScreen();
});

test('returns to today', async () => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  await bookAppointment('12:00');
  const route = { name: 'Calendar', params: { date: '2027-03-01' } } as const;
  await renderApp({ server, user: owner, route });

  await pressButton('Back to today');

  expect(await findBlock('Noa Cohen')).toBeOnTheScreen();
});

test("shows one staff member at a time in a phone's week", async () => {
  const { owner } = await createTwoStaffFixture();
  await renderApp({ server, user: owner });
  await selectPhoneView(/^Week/);

  await selectTab('Yossi');

  expect(await findBlock('Avi Peretz')).toBeOnTheScreen();
  expect(queryBlock('Noa Cohen')).not.toBeOnTheScreen();
});

test("lists the day's appointments in order", async () => {
  const { owner } = await createTwoStaffFixture();
  await renderApp({ server, user: owner });

  await selectPhoneView(/^List/);

  const [firstName, secondName] = await screen.findAllByText(/Noa Cohen|Avi Peretz/);
  expect(firstName).toHaveTextContent('Avi Peretz');
  expect(secondName).toHaveTextContent('Noa Cohen');
});

test('filters by staff member', async () => {
  const { owner } = await createTwoStaffFixture();
  await renderApp({ server, user: owner });

  await pressButton('Staff filter and time off');
  await pressButton('Yossi');
  await pressButton('Close');

  expect(await findBlock('Avi Peretz')).toBeOnTheScreen();
  expect(queryBlock('Noa Cohen')).not.toBeOnTheScreen();
});

test('remembers the view after a restart', async () => {
  const { owner } = await createTwoStaffFixture();
  const { device, restart } = await renderApp({ server, user: owner });
  await selectPhoneView(/^List/);
  await waitFor(() =>
    expect(device.cacheStorage.values.get('kavua.calendarPreferences')).toContain('list'),
  );

  await restart();

  expect(await screen.findByRole('button', { name: 'View: List' })).toBeOnTheScreen();
});

test('shows only their own column to a member without calendar.all', async () => {
  const { yossi } = await createTwoStaffFixture();

  await renderApp({ server, user: yossi });

  expect(await findBlock('Avi Peretz')).toBeOnTheScreen();
  expect(screen.queryByText('Dana')).not.toBeOnTheScreen();
});

describe('realtime', () => {
  test("shows and removes another device's appointment", async () => {
    const { owner, bookAppointment } = await createCalendarFixture(server);
    await renderApp({ server, user: owner });
    await screen.findByText('Nothing booked this week');

    const { id } = await bookAppointment('12:00');
    expect(await findBlock('Noa Cohen')).toBeOnTheScreen();

    await owner.post(`/appointments/${id}/cancellation`, { reason: 'client', scope: 'single' });
    await waitForBlockRemoval('Noa Cohen');
  });

  test('adds the column of a new staff member', async () => {
    const { owner } = await createCalendarFixture(server);
    await renderApp({ server, user: owner });
    await screen.findByText('Nothing booked this week');

    await createTestStaff(owner);

    expect(await findBlock('^Free', '09:00–', 'Yossi')).toBeOnTheScreen();
  });
});
