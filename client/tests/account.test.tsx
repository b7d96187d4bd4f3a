import { act, screen } from '@testing-library/react-native';

import type { Session } from '@/services/api/generated/api';
import {
  confirmDialog,
  createFakeDevice,
  createTestBusiness,
  createTestMember,
  createTestStaff,
  createTestUser,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
  testPassword,
  typeText,
  type TestUser,
} from '@/tests/support';

const server = setUpTestServer();

async function openAccount(user: TestUser): Promise<void> {
  await renderApp({ server, user, route: { name: 'More' } });
  await pressButton('Settings');
  await pressButton('Account');
}

async function enterCode(address: string): Promise<void> {
  await screen.findByLabelText('6-digit code');
  await typeText('6-digit code', await act(() => server.waitForCode(address)));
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

test.each([
  [testPassword, 'Saved'],
  ['wrong-password', 'That password isn’t right.'],
])('changing the password from %s shows "%s"', async (currentPassword, expectedText) => {
  await openAccount(await createTestBusiness(server));

  await pressButton('Change password');
  await typeText('Current password', currentPassword);
  await typeText('New password', 'another-password');
  await pressButton('Save');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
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

test('switching business shows none of the previous one', async () => {
  const owner = await createTestBusiness(server);
  const address = owner.email;
  await inviteToSecondBusiness(address);
  await owner.post('/auth/code/request', { address, purpose: 'invitation' });
  await owner.post('/account/memberships', { address, code: await server.waitForCode(address) });
  await openAccount(owner);

  await pressButton('Switch to Studio Dana');

  await expectTeamToList('Dana');
  expect(screen.queryByText('Lior')).toBeNull();
});

test('signs out after a confirmation', async () => {
  await openAccount(await createTestBusiness(server));

  await pressButton('Sign out');
  await confirmDialog('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('warns about a photo that has not uploaded before signing out', async () => {
  const owner = await createTestBusiness(server);
  const device = createFakeDevice();
  const { user } = await owner.get<Session>('/session');
  const photos = [
    { id: 'photo', userId: user.id, staffId: owner.staffId, rejectionMessage: 'Too large' },
  ];
  await device.cacheStorage.setItem(
    'kavua.photoQueue',
    JSON.stringify({ photos: JSON.stringify(photos) }),
  );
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

test('a member without a password deletes their account with a code', async () => {
  const member = await createTestMember(server, await createTestBusiness(server), 'staff');
  await openAccount(member);

  await pressButton('Delete account');
  await pressButton('Delete my account');
  await confirmDialog('Delete');
  await enterCode(member.email);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
