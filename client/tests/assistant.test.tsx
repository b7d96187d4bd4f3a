import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createTestBusiness,
  createTestMember,
  pressButton,
  renderApp,
  setUpTestServer,
  typeText,
  type FakeDevice,
  type TestUser,
} from '@/tests/support';

const server = setUpTestServer();

async function openAssistant(user?: TestUser): Promise<FakeDevice> {
  const { device } = await renderApp({
    server,
    user: user ?? (await createTestBusiness(server)),
    route: { name: 'Assistant' },
  });
  return device;
}

async function askQuestion(question: string): Promise<void> {
  await typeText('Your question', question);
  await pressButton('Send');
}

async function holdMicrophone(): Promise<void> {
  fireEvent(await screen.findByRole('button', { name: 'Hold to talk' }), 'pressIn');
}

test('shows the transcript and the steps for a spoken question', async () => {
  const { speechInput } = await openAssistant();
  await holdMicrophone();
  await waitFor(() => expect(speechInput.startListening).toHaveBeenCalled());
  const [, listener] = speechInput.startListening.mock.calls[0];

  act(() => listener.onTranscript('how do I add a staff member'));
  fireEvent(screen.getByRole('button', { name: 'Hold to talk' }), 'pressOut');

  expect(await screen.findByText('how do I add a staff member')).toBeOnTheScreen();
  expect(screen.getByText('Open More, then Staff and roles.')).toBeOnTheScreen();
});

test('shows the partial transcript while listening', async () => {
  const { speechInput } = await openAssistant();
  await holdMicrophone();
  await screen.findByPlaceholderText('Listening…');
  const [, listener] = speechInput.startListening.mock.calls[0];

  act(() => listener.onTranscript('how do I'));

  expect(await screen.findByText('how do I')).toBeOnTheScreen();
});

test('opens the screen of an answer', async () => {
  await openAssistant();
  await askQuestion('bring my customers over from Fresha');

  await pressButton('Open Import clients');

  expect(await screen.findByText('Choose a file')).toBeOnTheScreen();
});

test('answers a popular topic', async () => {
  await openAssistant();

  await pressButton('Charge a client');

  expect(await screen.findByText('Choose how they paid.')).toBeOnTheScreen();
});

test('says that the role lacks access', async () => {
  await openAssistant(
    await createTestMember(server, await createTestBusiness(server), 'receptionist'),
  );

  await askQuestion('show me the revenue');

  expect(await screen.findByText(/Your role doesn't have access/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open Reports' })).toBeNull();
});

test('suggests topics for an unrelated question', async () => {
  await openAssistant();

  await askQuestion('what is the weather');

  expect(await screen.findByText(/I don't have an answer/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book an appointment' })).toBeOnTheScreen();
});

test('answers while offline', async () => {
  const { connectivity } = await openAssistant();
  await screen.findByText('How can I help?');
  act(() => connectivity.setConnected(false));

  await askQuestion('give a discount');

  expect(await screen.findByText('Start the charge as usual.')).toBeOnTheScreen();
});

test('points to keyboard dictation without an on-device recognizer', async () => {
  const { speechInput } = await openAssistant();
  speechInput.findLocale.mockResolvedValue(undefined);

  await holdMicrophone();

  expect(await screen.findByText(/keyboard's microphone key/)).toBeOnTheScreen();
  expect(speechInput.startListening).not.toHaveBeenCalled();
});

test('links to the system settings when the microphone is denied', async () => {
  const { speechInput, system } = await openAssistant();
  speechInput.requestPermission.mockResolvedValue(false);
  await holdMicrophone();

  await pressButton('Open settings');

  expect(system.openSettings).toHaveBeenCalled();
});

test('listens again after a permission request fails', async () => {
  const { speechInput } = await openAssistant();
  speechInput.requestPermission.mockRejectedValueOnce(new Error('permission request failed'));
  await holdMicrophone();
  await screen.findByText(/needs the microphone/);

  await holdMicrophone();

  expect(await screen.findByPlaceholderText('Listening…')).toBeOnTheScreen();
});

test("starts listening on a screen reader's double tap", async () => {
  await openAssistant();

  fireEvent(await screen.findByRole('button', { name: 'Hold to talk' }), 'accessibilityTap');

  expect(await screen.findByPlaceholderText('Listening…')).toBeOnTheScreen();
});
