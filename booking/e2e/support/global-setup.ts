import { join } from 'node:path';

import { buildDevServer } from '../../../dev/test-server';

export default async function buildServer(): Promise<void> {
  process.env.KAVUA_DEV_BINARY = await buildDevServer(join(__dirname, '../../..'));
}
