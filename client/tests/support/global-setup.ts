import { resolve } from 'node:path';

import { buildDevServer } from '../../../dev/test-server';

export default async function setUpTestRun(): Promise<void> {
  // The device is in another zone than the business, so a use of the device's zone fails a test.
  process.env.TZ = 'America/Los_Angeles';
  process.env.KAVUA_DEV_SERVER_BINARY = await buildDevServer(resolve(__dirname, '../../..'));
}
