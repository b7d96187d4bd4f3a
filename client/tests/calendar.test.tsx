import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import type { Appointment, Calendar } from '@/services/api/generated/api';
import {
  confirmDialog,
  createTestClient,
  createTestStaff,
  pressButton,
  renderApp,
  setUpTestServer,
  type ApiClient,
} from '@/tests/support';
import { createCalendarFixture, dragBlock, findBlock, pressSlot } from '@/tests/support/calendar';

const server = setUpTestServer();

const moveTitle = "Move Noa's Haircut?";

async function listStartTimes(member: ApiClient, from: string, to: string): Promise<string[]> {
  const { appointments } = await member.get<Calendar>(`/calendar?from=${from}&to=${to}`);
  return appointments.map(({ startsAt }) => new Date(startsAt).toISOString()).sort();
}

/** Books Noa's usual service as a weekly series of six, from an open New appointment form. */
async function bookWeeklySeries(): Promise<void> {
  await pressButton(/Choose a client/);
  await pressButton(/^Noa Cohen/);
  await screen.findByText(/Same as last time/);
  await pressButton(/^Repeat/);
  await pressButton('Done');
  await pressButton('Book');
}

describe('booking from the grid', () => {
  test('books a weekly series of 6 and reports the conflicting date as skipped', async () => {
    const { owner, staffId, bookAppointment } = await createCalendarFixture(server);
    await bookAppointment('15:30', { date: '2027-01-26' });
    await renderApp({ server, user: owner });

    await pressSlot({ staffId, time: '15:00' });
    await bookWeeklySeries();

    expect(await screen.findByText(/Skipped:\sTue, Jan 26 · the time is taken/)).toBeOnTheScreen();
    await confirmDialog('Done');
    expect(await findBlock('Noa Cohen', '15:00–16:00', 'Repeats')).toBeOnTheScreen();
    expect(await listStartTimes(owner, '2027-01-12', '2027-02-28')).toEqual([
      '2027-01-12T13:00:00.000Z',
      '2027-01-19T13:00:00.000Z',
      '2027-01-26T13:30:00.000Z',
      '2027-02-02T13:00:00.000Z',
      '2027-02-09T13:00:00.000Z',
      '2027-02-16T13:00:00.000Z',
    ]);
  });

  test('keeps a series at 10:00 across the start of daylight saving time', async () => {
    const { owner, staffId, bookAppointment } = await createCalendarFixture(server);
    await bookAppointment('12:00');
    const date = '2027-03-21';
    await renderApp({ server, user: owner, route: { name: 'Calendar', params: { date } } });

    await pressSlot({ date, staffId, time: '10:00' });
    await bookWeeklySeries();

    await screen.findByText('6 appointments booked');
    expect(await listStartTimes(owner, date, '2027-03-28')).toEqual([
      '2027-03-21T08:00:00.000Z',
      '2027-03-28T07:00:00.000Z',
    ]);
  });

  test('opens Tuesday 10:00 from that slot of the Hebrew week', async () => {
    const { owner, staffId } = await createCalendarFixture(server);
    const route = { name: 'Calendar', params: { date: '2027-01-17' } } as const;
    await renderApp({ server, user: owner, route, isTablet: true, language: 'he' });

    await pressSlot({ date: '2027-01-19', staffId, time: '10:00' });

    expect(await screen.findByText(/ג׳, 19 בינו׳ · 10:00/)).toBeOnTheScreen();
  });

  test("opens a free slot with a screen reader's activation", async () => {
    const { owner, bookAppointment } = await createCalendarFixture(server);
    await bookAppointment('15:00');
    await renderApp({ server, user: owner });

    fireEvent(await findBlock('^Free', '16:00–'), 'accessibilityAction');

    expect(await screen.findByText('Tue, Jan 12 · 16:00')).toBeOnTheScreen();
  });

  test("opens a block's sheet", async () => {
    const { owner, bookAppointment } = await createCalendarFixture(server);
    await bookAppointment('12:00');
    await renderApp({ server, user: owner });

    fireEvent.press(await findBlock('Noa Cohen'));

    expect(await screen.findByText('Haircut with Dana')).toBeOnTheScreen();
  });

  test("opens Edit with a screen reader's Move action", async () => {
    const { owner, bookAppointment } = await createCalendarFixture(server);
    await bookAppointment('12:00');
    await renderApp({ server, user: owner });

    fireEvent(await findBlock('Noa Cohen'), 'accessibilityAction');

    expect(await screen.findAllByText('Edit appointment')).toHaveLength(1);
  });
});

describe('drag to move', () => {
  test('moves the appointment and sends the client a moved message', async () => {
    const { owner, client, staffId, bookAppointment } = await createCalendarFixture(server);
    await bookAppointment('12:00');
    await renderApp({ server, user: owner });
    await findBlock('Noa Cohen');

    await dragBlock({ staffId, time: '12:00' }, { staffId, time: '15:30' });
    expect(await screen.findByText('Tue 15:30 with Dana')).toBeOnTheScreen();
    await pressButton('Move');

    expect(await findBlock('Noa Cohen', '15:30–16:30')).toBeOnTheScreen();
    const message = await server.waitForMessage(
      ({ type, to }) => type === 'moved' && to === client.phone,
    );
    expect(message.body).toContain('15:30');
  });

  test('accepts a move that overlaps only the appointment itself', async () => {
    const { owner, staffId, bookAppointment } = await createCalendarFixture(server);
    await bookAppointment('11:30');
    await renderApp({ server, user: owner });
    await findBlock('Noa Cohen');

    await dragBlock({ staffId, time: '11:30' }, { staffId, time: '11:45' });
    await pressButton('Move');

    expect(await findBlock('Noa Cohen', '11:45–12:45')).toBeOnTheScreen();
  });

  test("drops in the business's time zone on a device in Los Angeles", async () => {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('America/Los_Angeles');
    const { owner, staffId, bookAppointment, fetchStartTime } = await createCalendarFixture(server);
    const appointment = await bookAppointment('12:00', { date: '2027-01-20' });
    const route = { name: 'Calendar', params: { date: '2027-01-20' } } as const;
    await renderApp({ server, user: owner, route, isTablet: true });
    await findBlock('Noa Cohen');

    await dragBlock(
      { date: '2027-01-20', staffId, time: '12:00' },
      { date: '2027-01-18', staffId, time: '09:00' },
    );
    await pressButton('Move');

    await findBlock('Noa Cohen', '09:00–10:00', 'Mon, Jan 18');
    expect(await fetchStartTime(appointment)).toBe('2027-01-18T07:00:00.000Z');
  });

  test('drops on Sunday at the right edge of the Hebrew week', async () => {
    const { owner, staffId, bookAppointment, fetchStartTime } = await createCalendarFixture(server);
    const appointment = await bookAppointment('12:00', { date: '2027-01-21' });
    const route = { name: 'Calendar', params: { date: '2027-01-21' } } as const;
    await renderApp({ server, user: owner, route, isTablet: true, language: 'he' });
    await findBlock('Noa Cohen');

    await dragBlock(
      { date: '2027-01-21', staffId, time: '12:00' },
      { date: '2027-01-17', staffId, time: '10:00' },
      { isRightToLeft: true },
    );
    await pressButton('להזיז');

    await findBlock('Noa Cohen', '10:00–11:00');
    expect(await fetchStartTime(appointment)).toBe('2027-01-17T08:00:00.000Z');
  });

  test('moves every item, and gives the items of the dragged member to the new one', async () => {
    const { owner, client, service, staffId } = await createCalendarFixture(server);
    const yossi = await createTestStaff(owner);
    const maya = await createTestStaff(owner, { name: 'Maya' });
    await owner.post('/appointments', {
      clientId: client.id,
      startsAt: '2027-01-12T12:00:00+02:00',
      items: [staffId, yossi.id].map((id) => ({ serviceId: service.id, staffId: id })),
    });
    await renderApp({ server, user: owner });
    await findBlock('Noa Cohen', 'Yossi');

    await dragBlock({ staffId: yossi.id, time: '13:00' }, { staffId: maya.id, time: '16:00' });
    await pressButton('Move');

    expect(await findBlock('Noa Cohen', '16:00–17:00', 'Maya')).toBeOnTheScreen();
    expect(await findBlock('Noa Cohen', '15:00–16:00', 'Dana')).toBeOnTheScreen();
  });

  test('changes nothing when the user keeps the time', async () => {
    const { owner, staffId, bookAppointment, fetchStartTime } = await createCalendarFixture(server);
    const appointment = await bookAppointment('12:00');
    await renderApp({ server, user: owner });
    await findBlock('Noa Cohen');

    await dragBlock({ staffId, time: '12:00' }, { staffId, time: '15:00' });
    await pressButton('Keep 12:00');

    expect(screen.queryByText(moveTitle)).not.toBeOnTheScreen();
    expect(await fetchStartTime(appointment)).toBe('2027-01-12T10:00:00.000Z');
  });

  test.each([
    ['released where it began', '12:00', State.END],
    ['cancelled by the system', '15:00', State.CANCELLED],
  ])('asks nothing when the drag is %s', async (_name, time, finalState) => {
    const { owner, staffId, bookAppointment } = await createCalendarFixture(server);
    await bookAppointment('12:00');
    await renderApp({ server, user: owner });
    await findBlock('Noa Cohen');

    await dragBlock({ staffId, time: '12:00' }, { staffId, time }, { finalState });

    expect(screen.queryByText(moveTitle)).not.toBeOnTheScreen();
  });

  test('returns the block with "Slot just taken" on a conflict', async () => {
    const { owner, staffId, bookAppointment } = await createCalendarFixture(server);
    await bookAppointment('12:00');
    await renderApp({ server, user: owner });
    await findBlock('Noa Cohen');

    await dragBlock({ staffId, time: '12:00' }, { staffId, time: '15:00' });
    await bookAppointment('15:30');
    await pressButton('Move');

    expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
    expect(screen.queryByText(moveTitle)).not.toBeOnTheScreen();
    expect(await findBlock('Noa Cohen', '12:00–13:00')).toBeOnTheScreen();
  });

  test("preserves another device's move that was saved during the drag", async () => {
    const { owner, service, staffId, bookAppointment } = await createCalendarFixture(server);
    const { id, version } = await bookAppointment('12:00');
    await renderApp({ server, user: owner });
    await findBlock('Noa Cohen');

    await dragBlock({ staffId, time: '12:00' }, { staffId, time: '15:00' });
    await owner.put<Appointment>(`/appointments/${id}`, {
      version,
      scope: 'single',
      startsAt: '2027-01-12T17:00:00+02:00',
      items: [{ serviceId: service.id, staffId }],
    });
    await pressButton('Move');

    await waitFor(() => expect(screen.queryByText(moveTitle)).not.toBeOnTheScreen());
    expect(await findBlock('Noa Cohen', '17:00–18:00')).toBeOnTheScreen();
  });

  test('moves outside working hours after a confirmation', async () => {
    const { owner, staffId, bookAppointment } = await createCalendarFixture(server);
    await bookAppointment('12:00');
    await renderApp({ server, user: owner });
    await findBlock('Noa Cohen');

    await dragBlock({ staffId, time: '12:00' }, { staffId, time: '21:00' });
    await pressButton('Move');
    await confirmDialog(/anyway/);

    expect(await findBlock('Noa Cohen', '21:00–22:00')).toBeOnTheScreen();
  });

  test('moves the following occurrences and lists the one that conflicts', async () => {
    const { owner, staffId, bookAppointment } = await createCalendarFixture(server);
    await bookAppointment('12:00', { recurrence: { intervalWeeks: 1, count: 3 } });
    await bookAppointment('15:00', { date: '2027-01-19' });
    await renderApp({ server, user: owner });
    await findBlock('Noa Cohen');

    await dragBlock({ staffId, time: '12:00' }, { staffId, time: '15:00' });
    await pressButton('Move');
    await pressButton(/This and following/);

    expect(await screen.findByText(/Tue, Jan 19/)).toBeOnTheScreen();
    expect(await listStartTimes(owner, '2027-01-26', '2027-01-26')).toEqual([
      '2027-01-26T13:00:00.000Z',
    ]);
  });

  test('re-renders no other block', async () => {
    const { owner, staffId, bookAppointment } = await createCalendarFixture(server);
    const otherClient = await createTestClient(owner, { name: 'Avi Peretz' });
    await bookAppointment('12:00');
    await bookAppointment('17:00', { clientId: otherClient.id });
    await renderApp({ server, user: owner });
    // A host element gets a new props object each time its component renders.
    const propsBeforeDrag = (await findBlock('Avi Peretz')).props;

    await dragBlock({ staffId, time: '12:00' }, { staffId, time: '15:00' });
    await screen.findByText(moveTitle);

    const otherBlock = screen.getByLabelText(/Avi Peretz/, { includeHiddenElements: true });
    expect(otherBlock.props === propsBeforeDrag).toBe(true);
  });
});
