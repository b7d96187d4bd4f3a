import { screen, waitFor } from '@testing-library/react-native';

import type { Appointment, Calendar, NewAppointmentInput } from '@/services/api/generated/api';
import { pressButton, renderApp, selectTab, setUpTestServer, toggleSwitch } from '@/tests/support';
import { createCalendarFixture } from '@/tests/support/calendar';

const server = setUpTestServer();

const threeWeeks = { recurrence: { intervalWeeks: 1, count: 3 } };

/** Opens the sheet of Noa's haircut, today from 10:30 to 11:30. */
async function renderSheet(input: Partial<NewAppointmentInput> = {}) {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  const appointment = await bookAppointment('10:30', input);
  const params = { appointmentId: appointment.id };
  const { device } = await renderApp({
    server,
    user: owner,
    route: { name: 'AppointmentSheet', params },
  });
  const path = `/appointments/${appointment.id}`;

  return {
    owner,
    appointment,
    device,
    path,
    fetchAppointment: () => owner.get<Appointment>(path),
    listStartMinutes: async () => {
      const calendar = await owner.get<Calendar>('/calendar?from=2027-01-12&to=2027-01-26');
      return calendar.appointments.map(({ items }) => items[0].startMinute);
    },
  };
}

async function editToEvening(): Promise<void> {
  await pressButton('Edit');
  await pressButton('18:00, recommended');
}

test("calls the client's phone", async () => {
  const { appointment, device } = await renderSheet();

  await pressButton('Call');

  expect(device.system.openUrl).toHaveBeenCalledWith(`tel:${appointment.clientPhone}`);
});

describe('status', () => {
  test('marks the client as arrived', async () => {
    const { fetchAppointment } = await renderSheet();

    await selectTab('Arrived');

    await screen.findByText('Status: Arrived');
    expect(await fetchAppointment()).toMatchObject({ status: 'arrived' });
  });

  test('restores the previous status on Undo', async () => {
    const { fetchAppointment } = await renderSheet();
    await selectTab('Arrived');

    await pressButton('Undo');

    await waitFor(async () => expect(await fetchAppointment()).toMatchObject({ status: 'booked' }));
  });

  test('frees a no-show from the current quarter hour', async () => {
    const { fetchAppointment } = await renderSheet();

    await pressButton('No-show');
    await toggleSwitch('Free the rest of this time');
    await pressButton('Mark as no-show');

    await screen.findByText('Marked as no-show');
    expect(await fetchAppointment()).toMatchObject({
      status: 'no_show',
      endsAt: '2027-01-12T08:45:00Z',
    });
  });
});

describe('cancellation', () => {
  test('records who asked for it', async () => {
    await renderSheet();

    await pressButton('Cancel');
    await selectTab('The business');
    await pressButton('Cancel appointment');

    expect(await screen.findByText(/The business called it off/)).toBeOnTheScreen();
  });

  test('cancels this and the following occurrences', async () => {
    const { listStartMinutes } = await renderSheet(threeWeeks);

    await pressButton('Cancel');
    await selectTab('This and following');
    await pressButton('Cancel this and following');

    await screen.findByText('Appointments cancelled');
    expect(await listStartMinutes()).toEqual([]);
  });
});

describe('editing', () => {
  test.each([
    { scope: 'Only this one', expectedMinutes: [1080, 630, 630] },
    { scope: 'This and following', expectedMinutes: [1080, 1080, 1080] },
  ])('moves "$scope" of a series', async ({ scope, expectedMinutes }) => {
    const { listStartMinutes } = await renderSheet(threeWeeks);
    await editToEvening();

    await pressButton('Save');
    await pressButton(scope);

    await screen.findByText(/updated$/);
    expect(await listStartMinutes()).toEqual(expectedMinutes);
  });

  test("keeps both the user's and a concurrent edit after an outdated version", async () => {
    const { owner, appointment, path, fetchAppointment } = await renderSheet();
    await editToEvening();
    await owner.put(path, { ...appointment, note: 'Prefers tea', scope: 'single' });

    await pressButton('Save');
    await screen.findByText('Someone just changed this appointment.');
    await pressButton('Save');

    await screen.findByText('Appointment updated');
    expect(await fetchAppointment()).toMatchObject({
      note: 'Prefers tea',
      items: [{ startMinute: 1080 }],
    });
  });

  test('disables saving once the appointment turns out to be cancelled', async () => {
    const { owner, path } = await renderSheet();
    await editToEvening();
    await owner.post(`${path}/cancellation`, { reason: 'client', scope: 'single' });

    await pressButton('Save');

    await screen.findByText(/can't be changed any more/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
