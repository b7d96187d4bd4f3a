import { screen, waitFor } from '@testing-library/react-native';

import {
  confirmDialog,
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestService,
  pickDate,
  pressButton,
  renderApp,
  setUpTestServer,
  type TestOwner,
} from '@/tests/support';

const server = setUpTestServer();
const route = { name: 'Waitlist' } as const;

/** Gili and then Adi wait for Thursday. `cancelAppointment` frees 15:00 on that day. */
async function createWaitlist(): Promise<{
  owner: TestOwner;
  cancelAppointment: () => Promise<unknown>;
}> {
  const owner = await createTestBusiness(server);
  const { id: serviceId } = await createTestService(owner);
  for (const name of ['Gili Shani', 'Adi Ron']) {
    const { id: clientId } = await createTestClient(owner, { name });
    await owner.post('/waitlist', {
      clientId,
      request: { serviceId, dateFrom: '2027-01-14', dateTo: '2027-01-14' },
    });
  }
  const { id: clientId } = await createTestClient(owner);
  const { id } = await createTestAppointment(owner, {
    clientId,
    serviceId,
    startsAt: '2027-01-14T15:00:00+02:00',
  });
  return {
    owner,
    cancelAppointment: () =>
      owner.post(`/appointments/${id}/cancellation`, { reason: 'client', scope: 'single' }),
  };
}

async function chooseClientAndService(): Promise<void> {
  await pressButton('Client');
  await pressButton(/Noa Cohen/);
  await pressButton('Service');
  await pressButton(/Haircut/);
}

test('lists a new entry under its date and service', async () => {
  const owner = await createTestBusiness(server);
  await Promise.all([createTestService(owner), createTestClient(owner)]);
  await renderApp({ server, user: owner, route });

  await pressButton('Add to waitlist');
  await chooseClientAndService();
  await pickDate('From', '2027-01-14');
  await pressButton('Add to waitlist');

  expect(await screen.findByText('Thu, Jan 14 · Haircut')).toBeOnTheScreen();
  expect(screen.getByText('Any staff · Jan 14')).toBeOnTheScreen();
});

test.each([
  ['2027-01-15', /^Any staff · Jan .13–15.$/],
  ['2027-02-02', 'Any staff · Jan 13 – Feb 2'],
])('shows the dates of an entry that lasts until %s', async (dateTo, expectedText) => {
  const owner = await createTestBusiness(server);
  const [service, client] = await Promise.all([createTestService(owner), createTestClient(owner)]);
  await owner.post('/waitlist', {
    clientId: client.id,
    request: { serviceId: service.id, dateFrom: '2027-01-13', dateTo },
  });

  await renderApp({ server, user: owner, route });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('asks for the client and the service of a new entry', async () => {
  const owner = await createTestBusiness(server);
  await renderApp({ server, user: owner, route: { name: 'NewWaitlistEntry' } });

  await pressButton('Add to waitlist');

  expect(await screen.findByText('Choose a client')).toBeOnTheScreen();
  expect(await screen.findByText('Choose a service')).toBeOnTheScreen();
});

test('explains that a client without a phone cannot get offers', async () => {
  const owner = await createTestBusiness(server);
  await Promise.all([createTestService(owner), createTestClient(owner, { phone: undefined })]);
  await renderApp({ server, user: owner, route: { name: 'NewWaitlistEntry' } });

  await chooseClientAndService();
  await pressButton('Add to waitlist');

  expect(await screen.findByText(/Add a phone number to this client first/)).toBeOnTheScreen();
});

test('shows an offer and its countdown when another device cancels', async () => {
  const { owner, cancelAppointment } = await createWaitlist();
  await renderApp({ server, user: owner, route });
  await screen.findByText('Gili Shani');

  await cancelAppointment();

  expect(await screen.findByText('Offered 15:00 with Dana')).toBeOnTheScreen();
  expect(screen.getByText('60 min left')).toBeOnTheScreen();
});

test('passes the offer to the next client when its entry is removed', async () => {
  const { owner, cancelAppointment } = await createWaitlist();
  await cancelAppointment();
  await renderApp({ server, user: owner, route });
  await screen.findByText('Offered 15:00 with Dana');

  await pressButton(/Gili Shani/);
  await pressButton('Remove from waitlist');
  await confirmDialog('Remove');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Adi Ron' })).toHaveTextContent(/Offered 15:00/),
  );
});
