import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ClientPage } from '@/services/api/generated/api';
import {
  confirmDialog,
  createTestBusiness,
  createTestClient,
  pressButton,
  renderApp,
  setUpTestServer,
  type ApiClient,
} from '@/tests/support';
import { createFakeFile, readFakeFile } from '@/tests/support/fakes/fake-files';

const server = setUpTestServer();

async function listClients(owner: ApiClient) {
  return (await owner.get<ClientPage>('/clients')).clients;
}

async function openImport() {
  const owner = await createTestBusiness(server);
  const { device } = await renderApp({ server, user: owner, route: { name: 'ImportClients' } });
  return { owner, device };
}

async function openCsvFile(content: string | Buffer) {
  const { owner, device } = await openImport();
  device.files.pickDocument.mockResolvedValue(
    createFakeFile(content, { name: 'clients.csv', mimeType: 'text/csv' }),
  );
  await pressButton(/Choose a file/);
  return owner;
}

test('imports the clients of a file', async () => {
  const owner = await openCsvFile('Name;Mobile\nShira Levi;523456789');

  await pressButton('Import 1 client');

  await screen.findByText('1 client added');
  expect(await listClients(owner)).toMatchObject([{ name: 'Shira Levi', phone: '+972523456789' }]);
});

test('lists a skipped row with its reason', async () => {
  await openCsvFile('Name,Phone\nShira Levi,0523456789\nAvi,123');

  await pressButton('Import 1 client');

  await screen.findByText('Skipped (1)');
  expect(screen.getByText(/123.* isn't a valid phone number/)).toBeOnTheScreen();
});

test('disables the import until an ambiguous date order is chosen', async () => {
  await openCsvFile('Name,Birthday\nShira Levi,03/04/1990');

  expect(await screen.findByRole('button', { name: 'Import 1 client' })).toBeDisabled();
});

test('imports birthdays in the chosen date order', async () => {
  const owner = await openCsvFile('Name,Birthday\nShira Levi,03/04/1990');

  await pressButton('The month');
  await pressButton('Import 1 client');

  await screen.findByText('1 client added');
  expect(await listClients(owner)).toMatchObject([{ birthday: '1990-03-04' }]);
});

test('previews a corrected column', async () => {
  await openCsvFile('Name,Born\nShira Levi,1990-03-24');

  await pressButton(/Born/);
  await pressButton('Birthday');

  expect(await screen.findByText('Mar 24')).toBeOnTheScreen();
});

test('names the cause of a rejected file', async () => {
  await openCsvFile(Buffer.from([0xf9, 0xed, 0x0a, 0xf0, 0xe5]));

  expect(await screen.findByText(/isn’t saved as UTF-8/)).toBeOnTheScreen();
});

test('imports only the selected contacts', async () => {
  const { owner, device } = await openImport();
  device.contacts.listContacts.mockResolvedValue([
    { id: '1', name: 'Adi Mizrahi', phones: ['052-345-6701'] },
    { id: '2', name: 'Plumber', phones: ['052-345-6702'] },
  ]);
  await pressButton(/Choose from contacts/);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Adi Mizrahi' }));
  await pressButton('Import 1 client');

  await screen.findByText('1 client added');
  expect(await listClients(owner)).toMatchObject([{ name: 'Adi Mizrahi' }]);
});

test('links to the system settings when contacts are denied', async () => {
  const { device } = await openImport();
  device.contacts.requestPermission.mockResolvedValue(false);
  await pressButton(/Choose from contacts/);

  await pressButton('Open settings');

  expect(device.system.openSettings).toHaveBeenCalled();
});

test.each(['Export clients', 'Export appointments'])('%s shares a workbook', async (label) => {
  const owner = await createTestBusiness(server);
  const { device } = await renderApp({ server, user: owner, route: { name: 'ExportData' } });

  await pressButton(label);

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalled());
  expect(readFakeFile(device.files.shareFile.mock.calls[0][0]).toString()).toContain(
    'xl/workbook.xml',
  );
});

test('merges a suggested duplicate', async () => {
  const owner = await createTestBusiness(server);
  const client = await createTestClient(owner, { name: 'Noa Cohen', phone: '0502345678' });
  await createTestClient(owner, { name: 'Noa', phone: '0502345678' });
  await renderApp({
    server,
    user: owner,
    route: { name: 'MergeClient', params: { clientId: client.id } },
  });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Noa' }));
  await pressButton('Merge');
  await confirmDialog('Merge');

  await screen.findByText('Clients merged');
  expect(await listClients(owner)).toMatchObject([{ id: client.id }]);
});

test('does not offer the kept client as the duplicate', async () => {
  const owner = await createTestBusiness(server);
  const client = await createTestClient(owner, { name: 'Noa Cohen' });
  await createTestClient(owner, { name: 'Shira Levi' });
  await renderApp({
    server,
    user: owner,
    route: { name: 'MergeClient', params: { clientId: client.id } },
  });

  await pressButton('Find a client');

  await screen.findByRole('button', { name: /Shira Levi/ });
  expect(screen.queryByRole('button', { name: /Noa Cohen/ })).toBeNull();
});
