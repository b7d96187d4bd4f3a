import { screen } from '@testing-library/react-native';

import type { Appointment, Calendar } from '@/services/api/generated/api';
import {
  confirmDialog,
  createTestClient,
  createTestService,
  createTestStaff,
  pickTime,
  pressButton,
  renderApp,
  setUpTestServer,
  typeText,
  type ApiClient,
} from '@/tests/support';
import { createCalendarFixture, findBlock, pressSlot } from '@/tests/support/calendar';

const server = setUpTestServer();

const lastVisit = { date: '2026-12-15' };
const clientSearchLabel = 'Search by name or phone';

async function listAppointments(
  member: ApiClient,
  from = '2027-01-12',
  to = from,
): Promise<Appointment[]> {
  return (await member.get<Calendar>(`/calendar?from=${from}&to=${to}`)).appointments;
}

/** Opens the form for Noa, whose usual service is preselected, today at `startMinute`. */
async function renderFilledForm({ startMinute = 12 * 60, depositAgorot = 0 } = {}) {
  const fixture = await createCalendarFixture(server);
  const service = await createTestService(fixture.owner, { name: 'Color', depositAgorot });
  await fixture.bookAppointment('10:00', { ...lastVisit, serviceId: service.id });
  const params = { clientId: fixture.client.id, startMinute };
  await renderApp({ server, user: fixture.owner, route: { name: 'NewAppointment', params } });
  await screen.findByText('Color with Dana');
  return fixture;
}

async function submitBooking(): Promise<void> {
  await pressButton('Book');
  await screen.findByText('Appointment booked');
}

describe('tap counts', () => {
  test("books a returning client's usual service in four taps from an empty slot", async () => {
    const { owner, staffId, bookAppointment } = await createCalendarFixture(server);
    await bookAppointment('10:00', lastVisit);
    await renderApp({ server, user: owner });

    await pressSlot({ staffId, time: '14:00' });
    await pressButton('Choose a client');
    await typeText(clientSearchLabel, 'Noa');
    await pressButton(/Noa Cohen/);
    await screen.findByText('Haircut with Dana');
    await pressButton('Book');

    expect(await findBlock('Noa Cohen', '14:00–15:00')).toBeOnTheScreen();
  });

  test('books a first-time client in five taps from an empty slot', async () => {
    const { owner, staffId } = await createCalendarFixture(server);
    await renderApp({ server, user: owner });

    await pressSlot({ staffId, time: '14:00' });
    await pressButton('Choose a client');
    await pressButton(/Noa Cohen/);
    await pressButton('Haircut');
    await pressButton('Book');

    expect(await findBlock('Noa Cohen', '14:00–15:00')).toBeOnTheScreen();
  });

  test('rebooks four weeks ahead in three taps from the sheet', async () => {
    const { owner, client, service, bookAppointment } = await createCalendarFixture(server);
    const params = { appointmentId: (await bookAppointment('10:00')).id };
    await renderApp({ server, user: owner, route: { name: 'AppointmentSheet', params } });

    await pressButton('Rebook');
    await pressButton('09:00, recommended');
    await submitBooking();

    expect(await listAppointments(owner, '2027-02-09')).toMatchObject([
      { clientId: client.id, items: [{ serviceId: service.id, startMinute: 9 * 60 }] },
    ]);
  });
});

describe('time', () => {
  test('refuses 10:30 during a 10:00–11:00 appointment with "Slot just taken"', async () => {
    const { owner, bookAppointment } = await renderFilledForm({ startMinute: 10 * 60 + 30 });
    const existing = await bookAppointment('10:00');

    await pressButton('Book');

    expect(await screen.findByText('Slot just taken.')).toBeOnTheScreen();
    expect(await listAppointments(owner)).toEqual([existing]);
  });

  test('keeps the note when another time is booked after a conflict', async () => {
    const { owner, bookAppointment } = await renderFilledForm();
    await pressButton('Note');
    await typeText('Note', 'Bring the color chart');
    await pressButton('Done');
    await bookAppointment('12:00');
    await pressButton('Book');
    await screen.findByText('Slot just taken.');

    await pressButton('18:00, recommended');
    await submitBooking();

    expect(await listAppointments(owner)).toMatchObject([
      { note: '' },
      { note: 'Bring the color chart' },
    ]);
  });

  test('books outside working hours after a confirmation', async () => {
    await renderFilledForm();
    await pressButton('Other date or time');
    await pickTime('Start time', '20:10');
    await pressButton('Done');

    await pressButton('Book');
    await confirmDialog('Book anyway');

    expect(await findBlock('Noa Cohen', '20:10–21:10')).toBeOnTheScreen();
  });

  test('previews the date that a series will skip', async () => {
    const { bookAppointment } = await renderFilledForm();
    await bookAppointment('12:00', { date: '2027-01-19' });
    await bookAppointment('12:00', { date: '2027-01-26' });

    await pressButton('Repeat');
    await pressButton('Increase Weeks between visits');
    await pressButton('Done');

    expect(await screen.findByText("Jan 26 isn't free and will be skipped")).toBeOnTheScreen();
    expect(screen.getByText('Every 2 weeks, 6 times')).toBeOnTheScreen();
  });
});

describe('client and services', () => {
  test('books a client who is created in the form', async () => {
    const { owner } = await createCalendarFixture(server);
    await renderApp({
      server,
      user: owner,
      route: { name: 'NewAppointment', params: { startMinute: 720 } },
    });

    await pressButton('Choose a client');
    await typeText(clientSearchLabel, 'Yael Bar');
    await pressButton('New client');
    await pressButton('Add client');
    await screen.findByText('No phone, so no reminders');
    await pressButton('Haircut');
    await submitBooking();

    expect(await listAppointments(owner)).toMatchObject([{ clientName: 'Yael Bar' }]);
  });

  test("offers a first-time client the services of the slot's staff member", async () => {
    const { owner, staffId, client } = await createCalendarFixture(server);
    const yossi = await createTestStaff(owner);
    await createTestService(owner, { name: 'Color', isForAllStaff: false, staff: [{ staffId }] });
    const params = { clientId: client.id, staffId: yossi.id };

    await renderApp({ server, user: owner, route: { name: 'NewAppointment', params } });

    await screen.findByRole('button', { name: 'Haircut' });
    expect(screen.queryByRole('button', { name: 'Color' })).not.toBeOnTheScreen();
  });

  test("replaces the previous client's usual service with a choice for a first-time client", async () => {
    const { owner } = await renderFilledForm();
    await createTestClient(owner, { name: 'Yael Bar' });

    await pressButton(/Noa Cohen/);
    await pressButton(/Yael Bar/);
    await pressButton('Haircut');

    expect(await screen.findByText('Haircut with Dana')).toBeOnTheScreen();
    expect(screen.queryByText('Color with Dana')).not.toBeOnTheScreen();
  });

  test('assigns a service from the picker to a member who performs it', async () => {
    const { owner } = await createCalendarFixture(server);
    const staff = [{ staffId: (await createTestStaff(owner)).id }];
    await createTestService(owner, { name: 'Skin fade', isForAllStaff: false, staff });
    await renderApp({ server, user: owner, route: { name: 'NewAppointment' } });

    await pressButton('Choose a service');
    await pressButton('Skin fade');

    expect(await screen.findByText('Skin fade with Yossi')).toBeOnTheScreen();
  });

  test('books a second service with its own staff member and duration', async () => {
    const { owner, staffId, client, bookAppointment } = await createCalendarFixture(server);
    const yossi = await createTestStaff(owner);
    await createTestService(owner, { name: 'Blow-dry', durationMinutes: 30 });
    await bookAppointment('10:00', lastVisit);
    const params = { clientId: client.id, startMinute: 720 };
    await renderApp({ server, user: owner, route: { name: 'NewAppointment', params } });

    await pressButton('Add another service');
    await pressButton('Blow-dry');
    await pressButton('Blow-dry with Dana');
    await pressButton('Yossi');
    await pressButton('Increase Duration');
    await pressButton('Done');
    await submitBooking();

    expect((await listAppointments(owner))[0].items).toMatchObject([
      { staffId, startMinute: 720, durationMinutes: 60 },
      { staffId: yossi.id, startMinute: 780, durationMinutes: 35 },
    ]);
  });

  test('starts with the requested service instead of the usual one', async () => {
    const { owner, client, bookAppointment } = await createCalendarFixture(server);
    await bookAppointment('10:00', lastVisit);
    const service = await createTestService(owner, { name: 'Blow-dry' });
    const params = { clientId: client.id, serviceId: service.id };

    await renderApp({ server, user: owner, route: { name: 'NewAppointment', params } });

    expect(await screen.findByText('Blow-dry with Dana')).toBeOnTheScreen();
  });
});

describe('validation and closing', () => {
  test('names every missing value', async () => {
    const { owner } = await createCalendarFixture(server);
    await renderApp({ server, user: owner, route: { name: 'NewAppointment' } });

    await pressButton('Book');

    expect(await screen.findByText('Choose who this appointment is for')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one service')).toBeOnTheScreen();
    expect(screen.getByText('Choose a time')).toBeOnTheScreen();
  });

  test('asks before discarding a changed form', async () => {
    await renderFilledForm();
    await pressButton('18:00, recommended');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes at once if only the usual service was preselected', async () => {
    await renderFilledForm();

    await pressButton('Close');

    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
    expect(screen.queryByText('Color with Dana')).not.toBeOnTheScreen();
  });
});

describe('deposit', () => {
  test('holds the appointment when the deposit is requested', async () => {
    const { owner } = await renderFilledForm({ depositAgorot: 5000 });

    await pressButton('₪50 deposit');
    await pressButton('Request it');
    await submitBooking();

    expect(await listAppointments(owner)).toMatchObject([
      { status: 'requested', depositAgorot: 5000 },
    ]);
  });

  test('records a paid deposit right after booking', async () => {
    const { owner } = await renderFilledForm({ depositAgorot: 5000 });

    await pressButton('₪50 deposit');
    await pressButton('Already paid');
    await pressButton('Book');
    await pressButton('Bit');
    await pressButton('Mark paid');

    await findBlock('Noa Cohen', '12:00–13:00');
    expect(await listAppointments(owner)).toMatchObject([
      { status: 'booked', depositStatus: 'paid' },
    ]);
  });
});
