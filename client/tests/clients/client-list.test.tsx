import { act, screen } from '@testing-library/react-native';

import type { ClientPage } from '@/services/api/generated/api';
import {
  createTestBusiness,
  createTestClient,
  createTestMember,
  pickDate,
  pressButton,
  renderApp,
  setUpTestServer,
  toggleSwitch,
  typeText,
} from '@/tests/support';

import { createClientFixture } from './client-file-support';

const server = setUpTestServer();
const searchLabel = 'Search by name or phone';

test('adds the first client from the empty state', async () => {
  const owner = await createTestBusiness(server);
  await renderApp({ server, user: owner, route: { name: 'Clients' } });
  await screen.findByText('No clients yet, add one.');

  await pressButton('Add a client');
  await typeText('Full name', 'Shira Levi');
  await typeText('Phone', '052-345-6789');
  await pickDate('Birthday', '1990-03-03');
  await toggleSwitch('Agreed to greetings and offers');
  await pressButton('Add client');

  expect(await screen.findByText('052-345-6789 · birthday Mar 3')).toBeOnTheScreen();
  const { clients } = await owner.get<ClientPage>('/clients');
  expect(clients).toMatchObject([{ name: 'Shira Levi', marketingOptIn: true }]);
});

test('shows an invalid phone at its field and keeps the input', async () => {
  await renderApp({
    server,
    user: await createTestBusiness(server),
    route: { name: 'EditClient' },
  });

  await typeText('Full name', 'Shira Levi');
  await typeText('Phone', '050-234567');
  await pressButton('Add client');

  expect(await screen.findByText(/Enter a valid phone number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Shira Levi');
});

test('warns about a client who has the same phone', async () => {
  const { owner } = await createClientFixture(server, { phone: '0523456789' });
  await renderApp({ server, user: owner, route: { name: 'EditClient' } });

  await typeText('Phone', '+972 52-345-6789');

  expect(await screen.findByText('Already a client?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Noa Cohen/ })).toBeOnTheScreen();
});

test('searches while offline', async () => {
  const { owner } = await createClientFixture(server);
  await createTestClient(owner, { name: 'שירה לוי' });
  const { device } = await renderApp({ server, user: owner, route: { name: 'Clients' } });
  await screen.findByText('Noa Cohen');
  act(() => device.connectivity.setConnected(false));

  await typeText(searchLabel, 'ירה');

  expect(screen.getByText('שירה לוי')).toBeOnTheScreen();
  expect(screen.queryByText('Noa Cohen')).toBeNull();
});

test("lets a staff member find a colleague's client by a full phone, without the file", async () => {
  const { owner } = await createClientFixture(server, { phone: '0523456789' });
  const member = await createTestMember(server, owner, 'staff');
  await renderApp({ server, user: member, route: { name: 'Clients' } });

  await typeText(searchLabel, '052-345-6789');
  await pressButton(/Noa Cohen/);

  expect(await screen.findByText("A colleague's client")).toBeOnTheScreen();
});

test('opens the file beside the list on a tablet', async () => {
  const { owner } = await createClientFixture(server);
  await renderApp({ server, user: owner, isTablet: true, route: { name: 'Clients' } });

  await pressButton(/Noa Cohen/);

  expect(await screen.findByText('No appointments yet')).toBeOnTheScreen();
  expect(screen.getByLabelText(searchLabel)).toBeOnTheScreen();
});
