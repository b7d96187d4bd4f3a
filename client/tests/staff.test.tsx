import { screen, waitFor } from '@testing-library/react-native';

import type { StaffHours } from '@/services/api/generated/api';
import {
  confirmDialog,
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestMember,
  createTestService,
  createTestStaff,
  createUniqueEmail,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
  toggleSwitch,
  typeText,
  type TestOwner,
} from '@/tests/support';

const server = setUpTestServer();

async function openMember(owner: TestOwner, staffId: string): Promise<void> {
  await renderApp({ server, user: owner, route: { name: 'StaffMember', params: { staffId } } });
}

test('adds and invites a staff member', async () => {
  const address = createUniqueEmail();
  await renderApp({ server, user: await createTestBusiness(server), route: { name: 'Staff' } });

  await pressButton('Add staff member');
  await typeText('Name', 'Maya');
  await typeText(/Invite by phone or email/, address);
  await pressButton('Save');

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
  const invitation = await server.waitForMessage((message) => message.to === address);
  expect(invitation.body).toContain('Studio Dana');
});

test('shows an invalid invitation address at its field', async () => {
  const owner = await createTestBusiness(server);
  await openMember(owner, (await createTestStaff(owner)).id);

  await pressButton('Invite');
  await typeText('Phone or email', '050-234567');
  await pressButton('Send invitation');

  expect(await screen.findByText('Enter a valid email address or phone number.')).toBeOnTheScreen();
});

test('revokes an invitation', async () => {
  const owner = await createTestBusiness(server);
  const member = await createTestStaff(owner, { invitedAddress: createUniqueEmail() });
  await openMember(owner, member.id);

  await pressButton('Revoke');
  await confirmDialog('Revoke');

  expect(await screen.findByRole('button', { name: 'Invite' })).toBeOnTheScreen();
});

test("removes a member's login", async () => {
  const owner = await createTestBusiness(server);
  const member = await createTestMember(server, owner, 'staff');
  await openMember(owner, member.staffId);

  await pressButton('Remove login');
  await confirmDialog('Remove login');

  await screen.findByRole('button', { name: 'Invite' });
  await expect(member.get('/session')).rejects.toThrow('401');
});

test('gives a member their own hours', async () => {
  const owner = await createTestBusiness(server);
  await openMember(owner, owner.staffId);

  await pressButton('Working hours');
  await toggleSwitch('Own hours and breaks');
  await toggleSwitch('Monday');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Edit' });
  const hours = await owner.get<StaffHours>(`/staff/${owner.staffId}/hours`);
  expect(hours.days.map((day) => day.weekday)).toEqual([0, 2, 3, 4, 5]);
});

test('removes a service from a member', async () => {
  const owner = await createTestBusiness(server);
  await createTestService(owner);
  await createTestService(owner, { name: 'Color' });
  await openMember(owner, (await createTestStaff(owner)).id);

  await pressButton('Services');
  await toggleSwitch('Color');
  await pressButton('Save');

  expect(await screen.findByText('1 of 2 services')).toBeOnTheScreen();
});

test('deactivating a member lists their upcoming appointments', async () => {
  const owner = await createTestBusiness(server);
  const staffId = (await createTestStaff(owner)).id;
  await createTestAppointment(owner, {
    staffId,
    serviceId: (await createTestService(owner)).id,
    clientId: (await createTestClient(owner)).id,
    startsAt: '2027-01-13T10:00:00+02:00',
  });
  await openMember(owner, staffId);

  await pressButton('Deactivate');
  await confirmDialog('Deactivate');

  expect(await screen.findByText('1 appointment to reassign.')).toBeOnTheScreen();
  expect(screen.getByText('Noa Cohen')).toBeOnTheScreen();
});

test('reactivates a member', async () => {
  const owner = await createTestBusiness(server);
  const member = await createTestStaff(owner);
  await owner.put(`/staff/${member.id}/status`, { isActive: false });
  await openMember(owner, member.id);

  await pressButton('Reactivate');

  expect(await screen.findByText('Working hours')).toBeOnTheScreen();
});

test('creates a role with the chosen permissions', async () => {
  await renderApp({ server, user: await createTestBusiness(server), route: { name: 'Staff' } });

  await selectTab('Roles');
  await pressButton('Add role');
  await typeText('Role name', 'Accountant');
  await toggleSwitch('Reports');
  await toggleSwitch('Register');
  await pressButton('Save');

  expect(await screen.findByText('Register · Reports')).toBeOnTheScreen();
});

test('a tablet lists the members who have each permission beside the roles', async () => {
  const owner = await createTestBusiness(server);
  await createTestStaff(owner, { name: 'Rotem', roleKind: 'receptionist' });
  await createTestStaff(owner, { name: 'Yossi', roleKind: 'staff' });
  await renderApp({ server, user: owner, isTablet: true, route: { name: 'Staff' } });

  await selectTab('Roles');

  // A receptionist has `calendar.all` and `register`.
  expect(await screen.findAllByText('Dana, Rotem')).toHaveLength(2);
  expect(screen.queryByText(/Yossi/)).toBeNull();
});

test('deletes a role that nobody has', async () => {
  await renderApp({ server, user: await createTestBusiness(server), route: { name: 'Staff' } });

  await selectTab('Roles');
  await pressButton('Receptionist');
  await pressButton('Delete role');
  await confirmDialog('Delete');

  await screen.findByText('Full access');
  await waitFor(() => expect(screen.queryByText('Receptionist')).toBeNull());
});

test('a new receptionist takes no appointments by default', async () => {
  await renderApp({ server, user: await createTestBusiness(server), route: { name: 'Staff' } });

  await pressButton('Add staff member');
  await pressButton(/^Role/);
  await pressButton(/Receptionist/);

  expect(await screen.findByRole('switch', { name: 'Takes appointments' })).not.toBeChecked();
});
