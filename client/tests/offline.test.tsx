import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createTestBusiness,
  createTestStaff,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
  typeText,
  type ApiClient,
  type FakeDevice,
} from '@/tests/support';
import {
  createCalendarFixture,
  dragBlock,
  findBlock,
  waitForBlockRemoval,
} from '@/tests/support/calendar';

const server = setUpTestServer();

// The session, business, staff, services and clients, and six weeks.
const persistedQueryCount = 11;

function readCacheText(device: FakeDevice): string {
  return [...device.cacheStorage.values.values()].join('\n');
}

/** Starts the app online and waits until it has stored everything that it prefetches. */
async function renderAndPersist(user: ApiClient) {
  const app = await renderApp({ server, user });
  await waitFor(() =>
    expect(readCacheText(app.device).match(/endpointName/g)).toHaveLength(persistedQueryCount),
  );
  return app;
}

/** Books Noa at 12:00 today, then restarts the app without a network. */
async function restartOffline() {
  const fixture = await createCalendarFixture(server);
  await fixture.bookAppointment('12:00');
  const app = await renderAndPersist(fixture.owner);
  return { ...fixture, ...(await app.restart({ isConnected: false })) };
}

/** Imports clients whose names have the maximum length, at two bytes a letter. */
async function importClients(owner: ApiClient, clientCount: number): Promise<void> {
  const batchSize = 1000;
  for (let offset = 0; offset < clientCount; offset += batchSize) {
    const contacts = Array.from({ length: batchSize }, (_, index) => {
      const number = String(offset + index).padStart(4, '0');
      return { name: `N${number} ${'א'.repeat(94)}`, phones: [`052345${number}`] };
    });
    await owner.post('/contact-imports', { contacts });
  }
}

describe('after a cold start without a network', () => {
  test('shows the cached appointments and when they were fetched', async () => {
    await restartOffline();

    expect(await findBlock('Noa Cohen', '12:00–13:00')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent("You're offline. Last updated at 10:55.");
  });

  test('New appointment says "You\'re offline" and cannot book', async () => {
    await restartOffline();

    await pressButton('New appointment');

    expect(await screen.findByRole('button', { name: 'Book' })).toBeDisabled();
    expect(screen.getByText("You're offline. Changes need a connection.")).toBeOnTheScreen();
  });

  test("opens an appointment's sheet", async () => {
    await restartOffline();

    fireEvent.press(await findBlock('Noa Cohen'));

    expect(await screen.findByText('Haircut with Dana')).toBeOnTheScreen();
  });

  test('cannot move an appointment', async () => {
    const { staffId } = await restartOffline();
    await findBlock('Noa Cohen');

    await dragBlock({ staffId, time: '12:00' }, { staffId, time: '15:00' });

    expect(await screen.findByRole('button', { name: 'Move' })).toBeDisabled();
  });

  test('names the date of a cache from an earlier day', async () => {
    const { device, restart } = await restartOffline();
    device.clock.getTime.mockReturnValue(Date.parse('2027-01-13T08:00:00+02:00'));

    await restart({ isConnected: false });

    expect(await screen.findByText(/Last updated at 10:55, Jan 12/)).toBeOnTheScreen();
  });

  test('does not show an uncached week as free', async () => {
    const { restart } = await restartOffline();
    const route = { name: 'Calendar', params: { date: '2027-06-01' } } as const;

    await restart({ isConnected: false, route });

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
  });

  test('fetches what it missed when the network returns', async () => {
    const { device, bookAppointment } = await restartOffline();
    await findBlock('Noa Cohen');
    await bookAppointment('16:00');

    act(() => device.connectivity.setConnected(true));

    expect(await findBlock('Noa Cohen', '16:00–17:00')).toBeOnTheScreen();
  });
});

test('stores 5,000 clients and five weeks in values under 2 MB, and shows them offline', async () => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  await importClients(owner, 5000);
  await bookAppointment('12:00', { recurrence: { intervalWeeks: 1, count: 5 } });
  const { device, restart } = await renderAndPersist(owner);

  await restart({
    isConnected: false,
    route: { name: 'Calendar', params: { date: '2027-02-09' } },
  });

  const sizes = [...device.cacheStorage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  expect(await findBlock('Noa Cohen', 'Tue, Feb 9')).toBeOnTheScreen();
  await selectTab('Clients');
  await typeText('Search by name or phone', 'N4999');
  expect(await screen.findByText(/^N4999/)).toBeOnTheScreen();
});

test('refreshes the restored cache after a start with a network', async () => {
  const { bookAppointment, restart } = await restartOffline();
  await bookAppointment('16:00');

  await restart({ isConnected: true });

  expect(await findBlock('Noa Cohen', '16:00–17:00')).toBeOnTheScreen();
});

test('stores neither notes nor the session token in the cache', async () => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  await bookAppointment('12:00', { note: 'Sensitive scalp' });

  const { device } = await renderAndPersist(owner);

  expect(readCacheText(device)).toContain('Haircut');
  expect(readCacheText(device)).not.toContain('Sensitive scalp');
  expect(readCacheText(device)).not.toContain(owner.token);
});

test('returns to Sign in and clears the cache if the session ended while offline', async () => {
  const { owner, device } = await restartOffline();
  await findBlock('Noa Cohen');
  await owner.post('/auth/logout');

  act(() => device.connectivity.setConnected(true));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(() => expect(readCacheText(device)).not.toContain('endpointName'));
});

test("clears the previous business's cache when the session switches business", async () => {
  const { owner, bookAppointment } = await createCalendarFixture(server);
  await bookAppointment('12:00');
  const otherOwner = await createTestBusiness(server, { ownerName: 'Lior' });
  const address = owner.email;
  await createTestStaff(otherOwner, { invitedAddress: address, roleKind: 'receptionist' });
  const { device } = await renderAndPersist(owner);
  act(() => device.connectivity.setConnected(false));

  await owner.post('/auth/code/request', { address, purpose: 'invitation' });
  await owner.post('/account/memberships', { address, code: await server.waitForCode(address) });
  act(() => device.connectivity.setConnected(true));

  await waitForBlockRemoval('Noa Cohen');
  await waitFor(() => expect(readCacheText(device)).toContain('Lior'));
  await waitFor(() => expect(readCacheText(device)).not.toContain('Noa Cohen'));
});
