import { screen, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import NodeWebSocket from 'ws';

import type { Session } from '@/services/api/generated/api';
import {
  confirmDialog,
  createFakeDevice,
  createTestBusiness,
  createTestMember,
  createTestStaff,
  createTestUser,
  delayResponses,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
  testPassword,
  typeText,
  type FakeDevice,
  type TestUser,
} from '@/tests/support';

const server = setUpTestServer();
const photoQueueKey = 'kavua.photoQueue';

async function openAccount(user: TestUser): Promise<void> {
  await renderApp({ server, user, route: { name: 'More' } });
  await pressButton('Settings');
  await pressButton('Account');
}

async function enterCode(address: string): Promise<void> {
  await screen.findByLabelText('6-digit code');
  await typeText('6-digit code', await server.waitForCode(address));
}

async function changePassword(currentPassword: string, newPassword: string): Promise<void> {
  await pressButton('Change password');
  await typeText('Current password', currentPassword);
  await typeText('New password', newPassword);
  await pressButton('Save');
}

async function expectTeamToList(name: string): Promise<void> {
  await selectTab('More');
  await pressButton('Staff and roles');
  expect(await screen.findByText(name)).toBeOnTheScreen();
}

/** Creates Salon Lior, whose owner Lior invites `invitedAddress` as a second owner. */
async function inviteToSecondBusiness(invitedAddress: string): Promise<void> {
  const owner = await createTestBusiness(server, { name: 'Salon Lior', ownerName: 'Lior' });
  await createTestStaff(owner, { roleKind: 'owner', invitedAddress });
}

async function createDeviceWithPendingPhoto(user: TestUser, staffId: string): Promise<FakeDevice> {
  const device = createFakeDevice();
  const userId = (await user.get<Session>('/session')).user.id;
  const photos = [{ id: 'pending-photo', userId, staffId, rejectionMessage: 'Too large' }];
  await device.cacheStorage.setItem(
    photoQueueKey,
    JSON.stringify({ photos: JSON.stringify(photos) }),
  );
  return device;
}

test('verifies the email and stays signed in', async () => {
  const owner = await createTestBusiness(server);
  await openAccount(owner);

  await pressButton('Verify');
  await enterCode(owner.email);

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

test('switches the language', async () => {
  await openAccount(await createTestBusiness(server));

  await pressButton('Language');
  await pressButton('עברית');

  expect(await screen.findByText('העסקים שלי')).toBeOnTheScreen();
});

test('changes the password', async () => {
  const owner = await createTestBusiness(server);
  await openAccount(owner);

  await changePassword(testPassword, 'another-password');

  await screen.findByText('Your businesses');
  await expect(
    owner.post('/auth/login', { email: owner.email, password: 'another-password' }),
  ).resolves.toHaveProperty('token');
});

test('shows a wrong current password as an error at its field', async () => {
  await openAccount(await createTestBusiness(server));

  await changePassword('wrong-password', 'another-password');

  expect(await screen.findByHintText('That password isn’t right.')).toHaveAccessibleName(
    'Current password',
  );
});

test('a user without a business accepts an invitation', async () => {
  const user = await createTestUser(server);
  await inviteToSecondBusiness(user.email);
  await renderApp({ server, user });

  await pressButton('Join it');
  await pressButton('Send code');
  await enterCode(user.email);

  await expectTeamToList('Lior');
});

test('an owner accepts an invitation sent to their phone', async () => {
  await inviteToSecondBusiness('052-3456789');
  await openAccount(await createTestBusiness(server));

  await pressButton('Join a business');
  await typeText('Phone or email', '0523456789');
  await pressButton('Send code');
  await enterCode('+972523456789');

  await expectTeamToList('Lior');
});

test('signs out after a confirmation', async () => {
  await openAccount(await createTestBusiness(server));

  await pressButton('Sign out');
  await confirmDialog('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('warns about a photo that has not uploaded before signing out', async () => {
  const owner = await createTestBusiness(server);
  const device = await createDeviceWithPendingPhoto(owner, owner.staffId);
  await renderApp({ server, user: owner, device, route: { name: 'Account' } });

  await pressButton('Sign out');

  expect(await screen.findByText(/1 photo hasn't uploaded yet/)).toBeOnTheScreen();
});

test('a sole owner is told that the business closes, and deletes their account', async () => {
  await openAccount(await createTestBusiness(server));

  await pressButton('Delete account');
  expect(await screen.findByText('Studio Dana will close.')).toBeOnTheScreen();
  await typeText('Password', testPassword);
  await pressButton('Delete my account');
  await confirmDialog('Delete');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test("deleting the account discards the pending photos of the user's other businesses", async () => {
  const owner = await createTestBusiness(server);
  const device = await createDeviceWithPendingPhoto(owner, 'staff-id-in-another-business');
  await renderApp({ server, user: owner, device, route: { name: 'DeleteAccount' } });

  await typeText('Password', testPassword);
  await pressButton('Delete my account');
  await confirmDialog('Delete');

  await waitFor(() =>
    expect(device.cacheStorage.values.get(photoQueueKey)).not.toContain('pending-photo'),
  );
});

test('confirms a deletion whose response arrives after the socket has closed', async () => {
  const createSocket = jest.fn((url: string) => new NodeWebSocket(url));
  const device = { ...createFakeDevice(), WebSocket: createSocket as unknown as typeof WebSocket };
  const user = await createTestBusiness(server);
  await renderApp({ server, user, device, route: { name: 'DeleteAccount' } });
  await typeText('Password', testPassword);
  const socketClose = once(createSocket.mock.results[0].value, 'close');
  delayResponses('/account/deletion', () => socketClose);

  await pressButton('Delete my account');
  await confirmDialog('Delete');

  expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
});

test('a member without a password deletes their account with a code', async () => {
  const member = await createTestMember(server, await createTestBusiness(server), 'staff');
  await openAccount(member);

  await pressButton('Delete account');
  await pressButton('Delete my account');
  await confirmDialog('Delete');
  await enterCode(member.email);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
