import { screen } from '@testing-library/react-native';

import {
  createTestBusiness,
  createTestStaff,
  createUniqueEmail,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
  testNow,
  typeText,
  type TestOwner,
} from '@/tests/support';

const server = setUpTestServer();

interface Invitation {
  owner: TestOwner;
  staffId: string;
  address: string;
}

/** Creates Salon Lior, which invited Yossi 15 days before `testNow`. */
async function createExpiredInvitation(): Promise<Invitation> {
  const address = createUniqueEmail();
  await server.setClock('2026-12-28T10:55:00+02:00');
  const owner = await createTestBusiness(server, { name: 'Salon Lior', ownerName: 'Lior' });
  const member = await createTestStaff(owner, { invitedAddress: address });
  await server.setClock(testNow);
  return { owner, staffId: member.id, address };
}

async function submitCode(address: string): Promise<void> {
  await typeText('Phone or email', address);
  await pressButton('Send code');
  await typeText('6-digit code', await server.waitForCode(address));
}

async function signInWithCode(address: string): Promise<void> {
  await renderApp({ server });
  await selectTab('With a code');
  await submitCode(address);
}

test('the staff list marks an expired invitation', async () => {
  const { owner } = await createExpiredInvitation();

  await renderApp({ server, user: owner, route: { name: 'Staff' } });

  expect(await screen.findByText('Invitation expired')).toBeOnTheScreen();
  expect(screen.queryByText('Invited')).toBeNull();
});

test('Resend in the staff list renews the invitation', async () => {
  const { owner } = await createExpiredInvitation();
  await renderApp({ server, user: owner, route: { name: 'Staff' } });

  await pressButton('Resend the invitation to Yossi');

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
  expect(screen.queryByText('Invitation expired')).toBeNull();
});

test("Resend on the member's screen renews the invitation", async () => {
  const { owner, staffId } = await createExpiredInvitation();
  await renderApp({ server, user: owner, route: { name: 'StaffMember', params: { staffId } } });
  await screen.findByText("They didn't join within 14 days");

  await pressButton('Resend the invitation to Yossi');

  expect(await screen.findByText('Waiting for them to join')).toBeOnTheScreen();
});

test('an invitee who signs in is told that the invitation has expired', async () => {
  const { address } = await createExpiredInvitation();

  await signInWithCode(address);

  expect(await screen.findByText('Your invitation to Salon Lior has expired.')).toBeOnTheScreen();
});

test('a signed-in invitee joins after the invitation is resent', async () => {
  const { owner, staffId, address } = await createExpiredInvitation();
  await signInWithCode(address);
  await screen.findByText('Your invitation to Salon Lior has expired.');
  await owner.post(`/staff/${staffId}/access`, { invitedAddress: address });

  await pressButton('I got a new invitation');
  await submitCode(address);

  await selectTab('More');
  expect(await screen.findByText('Salon Lior')).toBeOnTheScreen();
});

test('Join a business reports an expired invitation', async () => {
  const { address } = await createExpiredInvitation();
  await renderApp({
    server,
    user: await createTestBusiness(server),
    route: { name: 'JoinBusiness' },
  });

  await submitCode(address);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /invitation from Salon Lior has expired/,
  );
});
