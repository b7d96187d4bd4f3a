import { screen, waitFor } from '@testing-library/react-native';

import {
  createTestBusiness,
  createTestClient,
  createTestMember,
  createTestService,
  pressButton,
  renderApp,
  setUpTestServer,
  testNow,
  type ApiClient,
} from '@/tests/support';
import { createCalendarFixture } from '@/tests/support/calendar';

const server = setUpTestServer();

function renderToday(user: ApiClient) {
  return renderApp({ server, user, route: { name: 'Today' } });
}

/** Opens Today for a business whose client Hila comes every three weeks and last came four weeks ago. */
async function renderWithDueClient({ marketingOptIn }: { marketingOptIn: boolean }) {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  const client = await createTestClient(owner, { name: 'Hila Navon', marketingOptIn });
  await bookAppointment('10:00', { clientId: client.id, date: '2026-11-24' });
  await bookAppointment('10:00', { clientId: client.id, date: '2026-12-15' });
  await renderToday(owner);
  await screen.findByText('Hila Navon');
  return client;
}

test("shows the day's figures", async () => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  await bookAppointment('09:00');
  await bookAppointment('12:00');

  await renderToday(owner);

  expect(await screen.findByLabelText('Appointments: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expected: ₪400')).toBeOnTheScreen();
  expect(screen.getByLabelText('Booked: 20%')).toBeOnTheScreen();
});

test('shows a receptionist no revenue', async () => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  await bookAppointment('12:00');

  await renderToday(await createTestMember(server, owner, 'receptionist'));

  expect(await screen.findByLabelText('To go: 1')).toBeOnTheScreen();
  expect(screen.queryByText(/₪/)).not.toBeOnTheScreen();
});

test('opens the sheet of the next appointment', async () => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  await bookAppointment('12:00');
  await renderToday(owner);

  await pressButton('Noa Cohen');

  expect(await screen.findByText('Haircut with Dana')).toBeOnTheScreen();
});

test('offers to charge an appointment that has ended', async () => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  await bookAppointment('09:00');
  await renderToday(owner);

  await pressButton('Noa Cohen');

  expect(await screen.findByRole('button', { name: /^Charge/ })).toBeOnTheScreen();
});

test("lists a client's cancellation", async () => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  const { id } = await bookAppointment('12:00');
  await owner.post(`/appointments/${id}/cancellation`, { reason: 'client', scope: 'single' });

  await renderToday(owner);

  expect(await screen.findByText('Noa Cohen cancelled')).toBeOnTheScreen();
});

test("opens a step of a new business's checklist", async () => {
  await renderToday(await createTestBusiness(server));

  await pressButton('Book your first appointment');

  expect(await screen.findByText('Choose a client')).toBeOnTheScreen();
});

describe('Needs you', () => {
  test('lists a client who has yet to sign the health declaration', async () => {
    const { owner, bookAppointment } = await createCalendarFixture(server);
    const service = await createTestService(owner, { name: 'Color', requiresHealthForm: true });
    await bookAppointment('12:00', { serviceId: service.id });

    await renderToday(owner);

    expect(await screen.findByRole('button', { name: 'Sign: Noa Cohen' })).toBeOnTheScreen();
  });

  test('dismisses an occurrence that the nightly extension skipped', async () => {
    const { owner, bookAppointment } = await createCalendarFixture(server);
    await bookAppointment('12:30', { startsAt: '2027-07-27T12:30:00+03:00' });
    await bookAppointment('12:30', { recurrence: { intervalWeeks: 14 } });
    await server.setClock('2027-02-01T10:00:00+02:00');
    await server.setClock(testNow);
    await renderToday(owner);
    await screen.findByText('Jul 27 was skipped: the time is taken');

    await pressButton('Dismiss: Noa Cohen');

    await waitFor(() => expect(screen.queryByText('Needs you')).not.toBeOnTheScreen());
  });

  test('lists a refund that is due', async () => {
    const { owner, bookAppointment } = await createCalendarFixture(server);
    const path = `/appointments/${(await bookAppointment('12:00')).id}`;
    await owner.post(`${path}/deposit`, { method: 'bit', amountAgorot: 5000 });
    await owner.post(`${path}/cancellation`, { reason: 'business', scope: 'single' });

    await renderToday(owner);

    expect(await screen.findByText('Refund ₪50 to Noa Cohen')).toBeOnTheScreen();
  });
});

describe('Due for a visit', () => {
  test('sends an opted-in client their booking link', async () => {
    const client = await renderWithDueClient({ marketingOptIn: true });

    await pressButton('Send Hila Navon a booking link');

    await screen.findByText(/Last visit Dec 15\sBooking link sent/);
    expect(await server.waitForMessage(({ type }) => type === 'rebooking')).toMatchObject({
      to: client.phone,
    });
  });

  test('offers no link without an opt-in', async () => {
    await renderWithDueClient({ marketingOptIn: false });

    expect(screen.queryByLabelText('Send Hila Navon a booking link')).not.toBeOnTheScreen();
  });

  test('starts a booking with the usual service', async () => {
    await renderWithDueClient({ marketingOptIn: false });

    await pressButton('Book: Hila Navon');

    expect(await screen.findByText('Haircut with Dana')).toBeOnTheScreen();
  });
});
