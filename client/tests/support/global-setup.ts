import { resolve } from 'node:path';

import { buildDevServer } from '../../../dev/test-server';

export default async function buildServerOnce(): Promise<void> {
  process.env.KAVUA_DEV_SERVER_BINARY = await buildDevServer(resolve(__dirname, '../../..'));
}
