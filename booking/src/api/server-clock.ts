let offsetMs = 0;

/** Stores the device clock's offset from `response.serverTime`, and returns `response`. */
export function syncServerClock<Response extends { serverTime: string }>(
  response: Response,
): Response {
  offsetMs = Date.parse(response.serverTime) - Date.now();
  return response;
}

/** Returns the server's current time in milliseconds since the epoch. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}
