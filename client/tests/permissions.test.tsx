import { screen } from '@testing-library/react-native';

import type { Permission, Role } from '@/services/api/generated/api';
import {
  createTestBusiness,
  createTestMember,
  pressButton,
  renderApp,
  setUpTestServer,
  type TestOwner,
} from '@/tests/support';

const server = setUpTestServer();

async function setReceptionistPermissions(
  owner: TestOwner,
  permissions: Permission[],
): Promise<void> {
  const roles = await owner.get<Role[]>('/roles');
  const roleId = roles.find((role) => role.kind === 'receptionist')?.id;
  await owner.put(`/roles/${roleId}`, { name: 'Receptionist', permissions });
}

test('a receptionist sees no Reports in the menu, and the server rejects the query', async () => {
  const owner = await createTestBusiness(server);
  const receptionist = await createTestMember(server, owner, 'receptionist');
  await expect(receptionist.get('/reports?from=2027-01-01&to=2027-01-31')).rejects.toThrow('403');

  await renderApp({ server, user: receptionist, route: { name: 'More' } });

  expect(await screen.findByText('Settings')).toBeOnTheScreen();
  expect(screen.queryByText('Reports')).toBeNull();
  expect(screen.queryByText('Staff and roles')).toBeNull();
});

test('a staff member has no Register tab', async () => {
  const member = await createTestMember(server, await createTestBusiness(server), 'staff');

  await renderApp({ server, user: member, route: { name: 'More' } });

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Register' })).toBeNull();
});

test('a granted permission shows its menu item in an open app', async () => {
  const owner = await createTestBusiness(server);
  const receptionist = await createTestMember(server, owner, 'receptionist');
  await renderApp({ server, user: receptionist, route: { name: 'More' } });
  await screen.findByText('Settings');

  await setReceptionistPermissions(owner, ['reports']);

  expect(await screen.findByText('Reports')).toBeOnTheScreen();
});

test('a withdrawn permission closes its open screen', async () => {
  const owner = await createTestBusiness(server);
  const receptionist = await createTestMember(server, owner, 'receptionist');
  await setReceptionistPermissions(owner, ['reports']);
  await renderApp({ server, user: receptionist, route: { name: 'More' } });
  await pressButton('Reports');
  await screen.findByText('Nothing to report for this period');

  await setReceptionistPermissions(owner, []);

  expect(await screen.findByText('Settings')).toBeOnTheScreen();
  expect(screen.queryByText('Reports')).toBeNull();
});

test('a deactivated member is signed out of an open app', async () => {
  const owner = await createTestBusiness(server);
  const member = await createTestMember(server, owner, 'staff');
  await renderApp({ server, user: member, route: { name: 'More' } });
  await screen.findByText('Settings');

  await owner.put(`/staff/${member.staffId}/status`, { isActive: false });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a manager has no switch for a permission that they lack', async () => {
  const owner = await createTestBusiness(server);
  const manager = await createTestMember(server, owner, 'receptionist');
  await setReceptionistPermissions(owner, ['settings']);

  await renderApp({ server, user: manager, route: { name: 'EditRole' } });

  expect(await screen.findByRole('switch', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Reports' })).toBeNull();
});

test('a manager has no actions on the owner', async () => {
  const owner = await createTestBusiness(server);
  const manager = await createTestMember(server, owner, 'receptionist');
  await setReceptionistPermissions(owner, ['settings']);
  await renderApp({ server, user: manager, route: { name: 'Staff' } });

  await pressButton('Dana');

  expect(await screen.findByText(/so you can't change them/)).toBeOnTheScreen();
  expect(screen.queryByText('Deactivate')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});
