import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PhotoPage, SessionGrant } from '@/services/api/generated/api';
import {
  confirmDialog,
  createApiClient,
  createTestBusiness,
  createTestClient,
  createTestMember,
  createTestStaff,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
  testPassword,
  type FakeDevice,
} from '@/tests/support';
import { createFakeFiles } from '@/tests/support/fakes/fake-files';
import { createFakeImage } from '@/tests/support/fakes/fake-image-picker';

import { createClientFixture } from '../clients/client-file-support';

const server = setUpTestServer();

async function takePhoto() {
  await pressButton('Add a photo');
  await pressButton('Take a photo');
}

function findStoredPhoto(name = 'Before photo') {
  return screen.findByRole('button', { name, busy: false });
}

/** Waits until a field of the stored queue refers to this client. */
function waitForQueuedClient({ cacheStorage }: FakeDevice, clientId: string, field = 'photos') {
  const readQueue = () => JSON.parse(cacheStorage.values.get('kavua.photoQueue') ?? '{}');
  return waitFor(() => expect(readQueue()[field]).toContain(clientId));
}

/** Leaves the app offline, with one photo in its stored queue. */
async function queuePhotoOffline() {
  const fixture = await createClientFixture(server);
  const app = await fixture.openFile('photos');
  await screen.findByText('No photos yet');
  act(() => app.device.connectivity.setConnected(false));
  await takePhoto();
  await screen.findByText('Waiting');
  await waitForQueuedClient(app.device, fixture.client.id);
  return { ...fixture, ...app, route: fixture.getFileRoute('photos') };
}

/** Leaves the app online on the client's file, with one photo whose every upload fails. */
async function queueFailingPhoto() {
  const fixture = await createClientFixture(server);
  const app = await fixture.openFile('photos');
  app.device.files.appendToForm.mockRejectedValue(new Error('read failed'));
  await takePhoto();
  await waitForQueuedClient(app.device, fixture.client.id);
  return { ...fixture, ...app };
}

/** Also returns the owner in a new session, which the device does not have yet. */
async function queuePhotoAndEndSession() {
  const fixture = await queuePhotoOffline();
  await fixture.owner.post('/auth/logout');
  act(() => fixture.device.connectivity.setConnected(true));
  await screen.findByLabelText('Password');
  screen.unmount();
  const credentials = { email: fixture.owner.email, password: testPassword };
  const { token } = await createApiClient(server).post<SessionGrant>('/auth/login', credentials);
  return { ...fixture, owner: createApiClient(server, token) };
}

test('pairs a before and an after photo for comparison', async () => {
  await (await createClientFixture(server)).openFile('photos');

  await takePhoto();
  await findStoredPhoto();
  await takePhoto();
  await findStoredPhoto('After photo');
  await pressButton('After photo');

  expect(await screen.findByLabelText('Comparison divider')).toBeOnTheScreen();
});

test('deletes a photo', async () => {
  await (await createClientFixture(server)).openFile('photos');
  await takePhoto();
  await findStoredPhoto();

  await pressButton('Before photo');
  await pressButton('Delete photo');
  await pressButton('Delete the before photo');
  await confirmDialog('Delete');

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

test('uploads a queued photo after a restart and removes the local copy', async () => {
  const { device, restart, route } = await queuePhotoOffline();

  await restart({ isConnected: true, route });

  expect(await findStoredPhoto()).toBeOnTheScreen();
  await waitFor(() => expect(device.documents.listNames()).toEqual([]));
});

test('uploads a photo that was taken while Android had terminated the app', async () => {
  const { client, openFile, getFileRoute } = await createClientFixture(server);
  const { device, restart } = await openFile('photos');
  device.imagePicker.pickImage.mockReturnValue(new Promise(() => {}));
  await takePhoto();
  await waitForQueuedClient(device, client.id, 'openCapture');
  device.imagePicker.recoverImage.mockResolvedValue(createFakeImage());

  await restart({ route: getFileRoute('photos') });

  expect(await findStoredPhoto()).toBeOnTheScreen();
});

test('keeps a queued photo through an expired session', async () => {
  const { owner, device, route } = await queuePhotoAndEndSession();

  await renderApp({ server, user: owner, device, route });

  expect(await findStoredPhoto()).toBeOnTheScreen();
});

test('hides a queued photo from another user of the device', async () => {
  const { owner, device, route } = await queuePhotoAndEndSession();

  await renderApp({
    server,
    user: await createTestMember(server, owner, 'receptionist'),
    device,
    route,
  });

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  expect(device.documents.listNames()).toHaveLength(1);
});

test("warns at sign-out about a photo queued in the user's other business", async () => {
  const { owner, device, restart } = await queuePhotoOffline();
  const address = owner.email;
  const otherOwner = await createTestBusiness(server);
  await createTestStaff(otherOwner, { invitedAddress: address, roleKind: 'receptionist' });
  await owner.post('/auth/code/request', { address, purpose: 'invitation' });
  await owner.post('/account/memberships', { address, code: await server.waitForCode(address) });
  device.cacheStorage.values.delete('kavua.cache.session');
  await restart({ isConnected: true, route: { name: 'Account' } });

  await pressButton('Sign out');

  expect(await screen.findByText(/1 photo hasn't uploaded yet/)).toBeOnTheScreen();
});

test('retries a failed upload by itself', async () => {
  const { device } = await (await createClientFixture(server)).openFile('photos');
  device.files.appendToForm.mockRejectedValueOnce(new Error('read failed'));

  await takePhoto();

  expect(await findStoredPhoto()).toBeOnTheScreen();
  expect(device.files.appendToForm).toHaveBeenCalledTimes(2);
});

test('moves a photo whose client was deleted to another client', async () => {
  const { owner, path, device } = await queuePhotoOffline();
  await owner.delete(path);
  const otherClient = await createTestClient(owner, { name: 'Shira Levi' });
  act(() => device.connectivity.setConnected(true));
  await pressButton('Back');
  await selectTab('Clients');

  await pressButton('Review');
  await pressButton('Move to another client');
  // The picker's row precedes the one in the client list.
  const getRows = () => screen.getAllByRole('button', { name: /Shira Levi/ });
  await waitFor(() => expect(getRows()).toHaveLength(2));
  fireEvent.press(getRows()[0]);

  await waitFor(() => expect(device.documents.listNames()).toEqual([]));
  expect((await owner.get<PhotoPage>(`/clients/${otherClient.id}/photos`)).photos).toHaveLength(1);
});

test("uploads a duplicate's queued photo to the client that a merge keeps", async () => {
  const { owner, device, restart } = await queuePhotoOffline();
  const targetClient = await createTestClient(owner);
  const { appendToForm } = device.files;
  appendToForm.mockRejectedValue(new Error('read failed'));
  const route = { name: 'MergeClient', params: { clientId: targetClient.id } } as const;
  await restart({ isConnected: true, route });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Noa Cohen' }));
  await pressButton('Merge');
  await confirmDialog('Merge');
  await waitForQueuedClient(device, targetClient.id);
  appendToForm.mockImplementation(createFakeFiles().appendToForm);
  await restart({ isConnected: true });

  await waitFor(() => expect(device.documents.listNames()).toEqual([]));
  expect((await owner.get<PhotoPage>(`/clients/${targetClient.id}/photos`)).photos).toHaveLength(1);
});

test.each([
  { action: 'Delete client', confirmLabel: 'Delete', toast: 'Client deleted', expectedCount: 1 },
  {
    action: 'Erase personal data',
    confirmLabel: 'Erase',
    toast: 'Personal data erased',
    expectedCount: 0,
  },
])(
  '$action leaves $expectedCount of 1 queued photos',
  async ({ action, confirmLabel, toast, expectedCount }) => {
    const { device } = await queueFailingPhoto();

    await pressButton('More actions');
    await pressButton(new RegExp(action));
    await confirmDialog(confirmLabel);

    await screen.findByText(toast);
    expect(device.documents.listNames()).toHaveLength(expectedCount);
  },
);

test('takes a photo once the camera is allowed', async () => {
  const { device } = await (await createClientFixture(server)).openFile('photos');
  device.imagePicker.pickImage.mockResolvedValueOnce({ status: 'denied' });
  await takePhoto();

  await pressButton('Retry');

  expect(await findStoredPhoto()).toBeOnTheScreen();
});

test('explains a denied camera and opens the system settings', async () => {
  const { device } = await (await createClientFixture(server)).openFile('photos');
  device.imagePicker.pickImage.mockResolvedValue({ status: 'denied' });

  await takePhoto();
  await screen.findByText(/Allow camera access in Settings/);
  await pressButton('Open settings');

  expect(device.system.openSettings).toHaveBeenCalled();
});
