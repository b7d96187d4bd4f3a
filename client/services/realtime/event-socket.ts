import type { RealtimeAuthentication, RealtimeEvent } from './event-types';

const unauthenticatedCloseCode = 4401;
const handshakeTimeoutMs = 10_000;
const minRetryDelayMs = 1000;
const maxRetryDelayMs = 30_000;

export interface EventSocketConfig {
  WebSocket: typeof WebSocket;
  serverUrl: string;
  token: string;
  /** Called instead of reconnecting when the server rejects `token`. */
  onUnauthenticated: () => void;
}

interface EventSocketHandlers {
  onEvent: (event: RealtimeEvent) => void;
  /** Called after each lost connection and each failed attempt. */
  onDisconnect: () => void;
}

/** Connects to `/events` and reconnects with backoff. Returns the function that closes it. */
export function openEventSocket(
  config: EventSocketConfig,
  { onEvent, onDisconnect }: EventSocketHandlers,
): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    const delayMs = Math.min(minRetryDelayMs * 2 ** failureCount, maxRetryDelayMs);
    failureCount += 1;
    // Jitter spreads the reconnects that follow a server restart.
    timer = setTimeout(connectSocket, delayMs * (0.5 + Math.random() / 2));
    onDisconnect();
  }

  function connectSocket(): void {
    const authentication: RealtimeAuthentication = { token: config.token };
    timer = setTimeout(scheduleReconnect, handshakeTimeoutMs);
    socket = new config.WebSocket(`${config.serverUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => {
      clearTimeout(timer);
      failureCount = 0;
      onEvent(JSON.parse(data));
    };
    // A close event follows every error.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      if (code !== unauthenticatedCloseCode) return scheduleReconnect();
      closeSocket();
      config.onUnauthenticated();
    };
  }

  connectSocket();
  return closeSocket;
}
