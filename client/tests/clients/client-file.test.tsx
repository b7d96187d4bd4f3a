import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import {
  confirmDialog,
  createTestMember,
  failRequests,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
  typeText,
} from '@/tests/support';

import { createClientFixture, dropNextResponse } from './client-file-support';

const server = setUpTestServer();

test("adds a note to today's appointment", async () => {
  const { bookToday, openFile } = await createClientFixture(server);
  await bookToday();
  await openFile();
  await screen.findByText('14:00 · Dana');

  await selectTab('Notes');
  await pressButton('Add a treatment note');
  await typeText('Treatment note', '6N, 20 vol');
  await pressButton('Save note');

  expect(await screen.findByText('6N, 20 vol')).toBeOnTheScreen();
  expect(screen.getByText('Today · Haircut')).toBeOnTheScreen();
});

test('saves a note that was edited after a lost response', async () => {
  const { path, openFile } = await createClientFixture(server);
  await openFile('notes');
  await pressButton('Add a treatment note');
  await typeText('Treatment note', '6N');
  dropNextResponse(`${path}/notes`);
  await pressButton('Save note');
  await screen.findByText('6N');

  await typeText('Treatment note', '6N, 20 vol');
  await pressButton('Save note');
  await screen.findByText(/already saved before your change/);
  await pressButton('Save note');

  expect(await screen.findByText('6N, 20 vol')).toBeOnTheScreen();
});

test('deletes a note', async () => {
  const { owner, path, openFile } = await createClientFixture(server);
  await owner.post(`${path}/notes`, { body: '6N' });
  await openFile('notes');

  await pressButton('Edit note');
  await pressButton('Delete note');
  await confirmDialog('Delete');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

test('says that the open client was deleted on another device', async () => {
  const { owner, path, openFile } = await createClientFixture(server);
  await openFile();
  await screen.findByText('No appointments yet');

  await owner.delete(path);

  expect(await screen.findByText('This client was deleted')).toBeOnTheScreen();
});

test('warns that the health alerts did not load', async () => {
  const { path, openFile } = await createClientFixture(server);
  failRequests(path, AxiosError.ETIMEDOUT);

  await openFile();

  expect(await screen.findByText("Health alerts and totals didn't load.")).toBeOnTheScreen();
});

test('formats the stored phone for editing', async () => {
  await (await createClientFixture(server, { phone: '0523456789' })).openFile();

  await pressButton('Edit client');

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('052-345-6789');
});

test('blocks a client', async () => {
  await (await createClientFixture(server)).openFile();

  await pressButton('More actions');
  await pressButton(/Block online booking/);
  await confirmDialog('Block');

  expect(await screen.findByText('Blocked')).toBeOnTheScreen();
});

test('shows the latest note on the appointment sheet', async () => {
  const { owner, path, bookToday } = await createClientFixture(server);
  const { id: appointmentId } = await bookToday();
  await owner.post(`${path}/notes`, { body: 'Earlier formula' });
  await owner.post(`${path}/notes`, { body: 'Latest formula' });

  await renderApp({
    server,
    user: owner,
    route: { name: 'AppointmentSheet', params: { appointmentId } },
  });

  expect(await screen.findByText('Latest formula')).toBeOnTheScreen();
});

test('shows the flagged answer on the appointment sheet', async () => {
  const { owner, bookToday, signAllergyForm } = await createClientFixture(server);
  const { id: appointmentId } = await bookToday();
  await signAllergyForm();

  await renderApp({
    server,
    user: owner,
    route: { name: 'AppointmentSheet', params: { appointmentId } },
  });

  expect(await screen.findByText('Allergy: PPD. Declared on Jan 12.')).toBeOnTheScreen();
});

test('shows an edited name in the file', async () => {
  await (await createClientFixture(server)).openFile();

  await pressButton('Edit client');
  await typeText('Full name', 'Noa Levi');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Noa Levi' })).toBeOnTheScreen();
});

test('names the cancelled appointment before deleting a client', async () => {
  const { owner, bookToday, openFile } = await createClientFixture(server);
  await bookToday();
  await openFile();

  await pressButton('More actions');
  await pressButton(/Delete client/);
  await screen.findByText(/Their upcoming appointment will be cancelled/);
  await confirmDialog('Delete');

  await screen.findByText('Client deleted');
  expect(await owner.get('/clients')).toEqual({ clients: [] });
});

test('erases the data of a client who was deleted earlier', async () => {
  const { owner, path } = await createClientFixture(server);
  await owner.delete(path);
  await renderApp({ server, user: owner, route: { name: 'Clients' } });

  await pressButton('Deleted clients');
  await pressButton('Erase personal data: Noa Cohen');
  await confirmDialog('Erase');

  expect(await screen.findByText('No deleted clients')).toBeOnTheScreen();
});

test('hides deletion from a receptionist', async () => {
  const { owner, getFileRoute } = await createClientFixture(server);
  const receptionist = await createTestMember(server, owner, 'receptionist');

  await renderApp({ server, user: receptionist, route: getFileRoute() });

  await screen.findByRole('button', { name: 'Edit client' });
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});
