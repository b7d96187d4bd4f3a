import { act, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import NodeWebSocket from 'ws';

import { createFakeDevice, renderApp, setUpTestServer } from '@/tests/support';
import { createCalendarFixture, findBlock } from '@/tests/support/calendar';

const server = setUpTestServer();
const addAppStateListener = jest.mocked(AppState.addEventListener);

beforeEach(() => addAppStateListener.mockClear());

function changeAppState(status: AppStateStatus) {
  act(() => addAppStateListener.mock.calls.forEach(([, listener]) => listener(status)));
}

/** Shows a calendar with one appointment, and returns the app's open socket. */
async function openCalendar() {
  const fixture = await createCalendarFixture(server);
  await fixture.bookAppointment('12:00');
  const createSocket = jest.fn((url: string) => new NodeWebSocket(url));
  const device = { ...createFakeDevice(), WebSocket: createSocket as unknown as typeof WebSocket };
  await renderApp({ server, user: fixture.owner, device });
  await findBlock('Noa Cohen', '12:00–13:00');
  const getSocket = (): NodeWebSocket => createSocket.mock.results.at(-1)!.value;
  await waitFor(() => expect(getSocket().readyState).toBe(NodeWebSocket.OPEN));
  return { ...fixture, socket: getSocket() };
}

test('shows an appointment that was booked while the app was in the background', async () => {
  const { bookAppointment } = await openCalendar();
  changeAppState('background');
  await bookAppointment('16:00');

  changeAppState('active');

  expect(await findBlock('Noa Cohen', '16:00–17:00')).toBeOnTheScreen();
});

test('closes the socket in the background', async () => {
  const { socket } = await openCalendar();

  changeAppState('background');

  await waitFor(() => expect(socket.readyState).toBe(NodeWebSocket.CLOSED));
});

test('keeps the socket open under a system overlay such as Control Center', async () => {
  const { socket } = await openCalendar();

  changeAppState('inactive');

  expect(socket.readyState).toBe(NodeWebSocket.OPEN);
});
