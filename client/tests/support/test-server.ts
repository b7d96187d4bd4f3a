import { startDevServer, type DevServer } from '../../../dev/test-server';

/** The time on the server's and the device's clock: Tuesday, 10:55 in Asia/Jerusalem. */
export const testNow = '2027-01-12T10:55:00+02:00';

/** Runs a server with an empty database during the file's tests. Read the result inside a test. */
export function setUpTestServer(): DevServer {
  const server = {} as DevServer;

  beforeAll(async () => {
    const binaryPath = process.env.KAVUA_DEV_SERVER_BINARY!;
    Object.assign(server, await startDevServer({ binaryPath, now: testNow, seed: false }));
  });
  afterAll(() => server.stop());

  return server;
}
