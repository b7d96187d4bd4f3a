import { allTags } from './event-tags';
import { batchWindowMs, pollIntervalMs, watchChanges } from './watch-changes';

function startWatching() {
  const sockets: FakeSocket[] = [];

  class FakeSocket {
    onopen?: () => void;
    onmessage?: (event: { data: string }) => void;
    onclose?: (event: { code: number }) => void;
    send = jest.fn();
    close = jest.fn();

    constructor(public url: string) {
      sockets.push(this);
    }
  }

  const invalidateTags = jest.fn();
  const onUnauthenticated = jest.fn();
  const stopWatching = watchChanges(
    {
      WebSocket: FakeSocket as unknown as typeof WebSocket,
      serverUrl: 'https://kavua.test',
      token: 'session-token',
      onUnauthenticated,
    },
    invalidateTags,
  );

  return {
    sockets,
    invalidateTags,
    onUnauthenticated,
    stopWatching,
    receiveEvent: (type: string) => sockets.at(-1)?.onmessage?.({ data: JSON.stringify({ type }) }),
    closeSocket: (code = 1006) => sockets.at(-1)?.onclose?.({ code }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the token in the first message and not in the URL', () => {
  const [socket] = startWatching().sockets;

  socket.onopen?.();

  expect(socket.url).toBe('wss://kavua.test/events');
  expect(socket.send).toHaveBeenCalledWith('{"token":"session-token"}');
});

test('invalidates the tags of a burst of events once', () => {
  const { invalidateTags, receiveEvent } = startWatching();

  ['appointment.changed', 'appointment.changed', 'payment.changed'].forEach(receiveEvent);
  jest.advanceTimersByTime(batchWindowMs);

  expect(invalidateTags.mock.calls).toEqual([[['Appointments', 'Payments']]]);
});

test.each(['ready', 'access.changed', 'unknown.type'])('invalidates every tag on %s', (type) => {
  const { invalidateTags, receiveEvent } = startWatching();

  receiveEvent(type);
  jest.advanceTimersByTime(batchWindowMs);

  expect(invalidateTags).toHaveBeenCalledWith(allTags);
});

test('polls at once and then every 60 s while the socket is down', () => {
  const { invalidateTags, closeSocket } = startWatching();

  closeSocket();
  jest.advanceTimersByTime(120_000 + batchWindowMs);

  expect(invalidateTags).toHaveBeenCalledTimes(3);
});

test('reconnects and stops polling', () => {
  const { invalidateTags, closeSocket, receiveEvent } = startWatching();
  closeSocket();
  jest.advanceTimersByTime(1000);
  invalidateTags.mockClear();

  receiveEvent('ready');
  jest.advanceTimersByTime(3 * pollIntervalMs);

  expect(invalidateTags).toHaveBeenCalledTimes(1);
});

test('replaces a socket whose handshake times out', () => {
  const { sockets } = startWatching();

  jest.advanceTimersByTime(11_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('reports a rejected token and does not reconnect', () => {
  const { sockets, closeSocket, onUnauthenticated } = startWatching();

  closeSocket(4401);
  jest.advanceTimersByTime(pollIntervalMs);

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('leaves no timer running after it stops', () => {
  const { closeSocket, stopWatching } = startWatching();
  closeSocket();

  stopWatching();

  expect(jest.getTimerCount()).toBe(0);
});
