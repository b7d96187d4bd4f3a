import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp, setUpTestServer, typeText } from '@/tests/support';

const server = setUpTestServer();

test('follows a Hebrew device, right to left', async () => {
  const { device } = await renderApp({ server, language: 'he' });

  await screen.findByRole('button', { name: 'כניסה' });

  await waitFor(() => expect(device.locale.applyDirection.mock.calls).toEqual([['rtl']]));
});

test('stores the chosen language before the direction change restarts the app', async () => {
  const { device } = await renderApp({ server });
  await waitFor(() => expect(device.locale.applyDirection).toHaveBeenCalled());
  let preferencesAtRestart: string | undefined;
  device.locale.applyDirection.mockImplementation(async () => {
    preferencesAtRestart = device.cacheStorage.values.get('kavua.preferences');
  });

  await pressButton('עברית');

  await waitFor(() => expect(JSON.parse(preferencesAtRestart ?? '{}').language).toBe('"he"'));
});

test("shows the server's errors in the app's language", async () => {
  await renderApp({ server, language: 'he' });
  await typeText('טלפון או אימייל', 'nobody@example.test');
  await typeText('סיסמה', 'wrong-password');

  await pressButton('כניסה');

  expect(await screen.findByRole('alert')).toHaveTextContent(/סיסמה/);
});
