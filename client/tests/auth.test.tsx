import { screen, waitFor } from '@testing-library/react-native';

import type { SessionGrant } from '@/services/api/generated/api';
import {
  createApiClient,
  createTestBusiness,
  createUniqueEmail,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
  testNow,
  testPassword,
  typeText,
} from '@/tests/support';

const server = setUpTestServer();

async function signInWithPassword(address: string, password: string): Promise<void> {
  await typeText('Phone or email', address);
  await typeText('Password', password);
  await pressButton('Sign in');
}

async function requestSignInCode(address: string): Promise<void> {
  await selectTab('With a code');
  await typeText('Phone or email', address);
  await pressButton('Send code');
}

async function enterWrongCode(email: string): Promise<void> {
  const code = await server.waitForCode(email);
  await typeText('6-digit code', code === '000000' ? '111111' : '000000');
}

test('signs in with a password', async () => {
  const owner = await createTestBusiness(server);
  await renderApp({ server });

  await signInWithPassword(owner.email, testPassword);

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});

test('signs in with a phone and a password', async () => {
  const address = '+972523456781';
  const anonymousClient = createApiClient(server);
  await anonymousClient.post('/auth/code/request', { address, purpose: 'sign_in' });
  const { token } = await anonymousClient.post<SessionGrant>('/auth/code/verify', {
    address,
    code: await server.waitForCode(address),
  });
  await createApiClient(server, token).put('/account/password', { password: testPassword });
  await renderApp({ server });

  await signInWithPassword('052-345-6781', testPassword);

  expect(await screen.findByText('Tell us about your business')).toBeOnTheScreen();
});

test('shows the error for a wrong password and keeps the email', async () => {
  const owner = await createTestBusiness(server);
  await renderApp({ server });

  await signInWithPassword(owner.email, 'wrong-password');

  expect(await screen.findByRole('alert')).toHaveTextContent(/password/);
  expect(screen.getByLabelText('Phone or email')).toHaveDisplayValue(owner.email);
});

test('shows each sign-up error at its field', async () => {
  await renderApp({ server });
  await pressButton('Sign up');
  await typeText('Email', 'dana@studio');
  await typeText('Password', 'short');

  await pressButton('Create account');

  expect(await screen.findByHintText('Enter a valid email address')).toHaveAccessibleName('Email');
  expect(screen.getByHintText('Use at least 8 characters')).toHaveAccessibleName('Password');
});

test('signs a new user up with a code sent to a phone', async () => {
  await renderApp({ server });
  await requestSignInCode('052-345-6789');

  await typeText('6-digit code', await server.waitForCode('+972523456789'));

  expect(await screen.findByText('Tell us about your business')).toBeOnTheScreen();
});

test('suggests the sign-up phone as the business phone', async () => {
  await renderApp({ server });
  await requestSignInCode('0523456780');

  await typeText('6-digit code', await server.waitForCode('+972523456780'));

  expect(await screen.findByLabelText('Business phone')).toHaveDisplayValue('052-345-6780');
});

test('keeps the typed email after switching to sign-in by code', async () => {
  await renderApp({ server });
  await typeText('Phone or email', 'dana@studio.test');

  await selectTab('With a code');

  expect(await screen.findByLabelText('Phone or email')).toHaveDisplayValue('dana@studio.test');
});

test('shows the error for a wrong code', async () => {
  const email = createUniqueEmail();
  await renderApp({ server });
  await requestSignInCode(email);

  await enterWrongCode(email);

  expect(await screen.findByRole('alert')).toHaveTextContent(/code/);
});

test('removes the error for a wrong code once the code is edited', async () => {
  const email = createUniqueEmail();
  await renderApp({ server });
  await requestSignInCode(email);
  await enterWrongCode(email);
  await screen.findByRole('alert');

  await typeText('6-digit code', '00000');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('sends a new code after 30 seconds and clears the typed one', async () => {
  const email = createUniqueEmail();
  const { device } = await renderApp({ server });
  await requestSignInCode(email);
  await server.waitForCode(email);
  await typeText('6-digit code', '123');
  await screen.findByText('Send a new code in 30 s');
  device.clock.getTime.mockReturnValue(Date.parse(testNow) + 30_000);

  await pressButton('Send a new code');

  await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''));
  await typeText('6-digit code', await server.waitForCode(email));
  expect(await screen.findByText('Tell us about your business')).toBeOnTheScreen();
});

test('resets a forgotten password', async () => {
  const owner = await createTestBusiness(server);
  await renderApp({ server });
  await typeText('Phone or email', owner.email);
  await pressButton('Forgot your password?');
  await pressButton('Send code');

  await typeText('6-digit code', await server.waitForCode(owner.email));
  await typeText('New password', 'another-password');
  await pressButton('Save and sign in');

  await screen.findByRole('tab', { name: 'More' });
  await expect(
    owner.post('/auth/login', { email: owner.email, password: 'another-password' }),
  ).resolves.toHaveProperty('token');
});

test('stays signed in after a restart', async () => {
  const owner = await createTestBusiness(server);
  const app = await renderApp({ server });
  await signInWithPassword(owner.email, testPassword);
  await screen.findByRole('tab', { name: 'More' });

  await app.restart();

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});

test('returns to Sign in when the session was revoked', async () => {
  const owner = await createTestBusiness(server);
  await owner.post('/auth/logout');

  await renderApp({ server, user: owner });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
