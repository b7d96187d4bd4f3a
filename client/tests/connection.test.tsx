import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

import {
  createFakeDevice,
  createTestBusiness,
  failRequests,
  hangRequests,
  pressButton,
  renderApp,
  restoreRequests,
  setUpTestServer,
  testPassword,
  typeText,
} from './support';

const server = setUpTestServer();

async function signInWithUnreachableServer() {
  failRequests('/', AxiosError.ERR_NETWORK);
  await renderApp({ server });
  await typeText('Phone or email', 'dana@example.test');
  await typeText('Password', testPassword);
  await pressButton('Sign in');
  return screen.findByRole('alert');
}

test('an unreachable server counts as offline', async () => {
  const alert = await signInWithUnreachableServer();

  expect(alert).toHaveTextContent(/You're offline/);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('goes online by itself when the server is reachable again', async () => {
  await signInWithUnreachableServer();

  restoreRequests();

  await waitFor(() => expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled());
});

test('offers Retry after a timeout', async () => {
  const owner = await createTestBusiness(server);
  failRequests('/services', AxiosError.ETIMEDOUT);
  await renderApp({ server, user: owner, route: { name: 'Services' } });
  await screen.findByText('This is taking too long. Try again.');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  restoreRequests();
  fireEvent.press(retryButton);

  expect(await screen.findByText('No services yet, add one.')).toBeOnTheScreen();
});

test('keeps an error on screen, with a busy Retry, during the retry', async () => {
  const owner = await createTestBusiness(server);
  failRequests('/products', AxiosError.ETIMEDOUT);
  await renderApp({ server, user: owner, route: { name: 'Products' } });
  const retryButton = await screen.findByRole('button', { name: 'Retry', disabled: false });

  restoreRequests();
  hangRequests('/products');
  fireEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Retry', busy: true })).toBeOnTheScreen();
  expect(screen.getByText('This is taking too long. Try again.')).toBeOnTheScreen();
});

test('reports a network error after 15 seconds as a timeout', async () => {
  const owner = await createTestBusiness(server);
  const device = createFakeDevice();
  axios.interceptors.request.use((config) => {
    if (config.url !== '/services') return config;
    device.clock.getTime.mockReturnValue(device.clock.getTime() + 15_000);
    throw new AxiosError('request failed', AxiosError.ERR_NETWORK);
  });

  await renderApp({ server, user: owner, device, route: { name: 'Services' } });

  expect(await screen.findByText('This is taking too long. Try again.')).toBeOnTheScreen();
});

test('keeps typed text when a save times out', async () => {
  const owner = await createTestBusiness(server);
  failRequests('/business/profile', AxiosError.ETIMEDOUT);
  await renderApp({ server, user: owner, route: { name: 'BusinessProfile' } });
  await typeText('Business name', 'Dana Hair');

  await pressButton('Save');

  await screen.findByText('This is taking too long. Try again.');
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Dana Hair');
});

test('loads the session when the network returns', async () => {
  const owner = await createTestBusiness(server);
  const { device } = await renderApp({ server, user: owner, isConnected: false });
  await screen.findByText("You're offline");

  act(() => device.connectivity.setConnected(true));

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});
