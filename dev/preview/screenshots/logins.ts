import type { Language } from '@kavua/common/language';
import type { SessionGrant } from '@/services/api/generated/api';

import {
  createApiClient,
  createTestBusiness,
  createTestUser,
  type ApiClient,
} from '../../test-api';
import type { DevServer } from '../../test-server';
import type { Login } from './scene';

const demoDomains = { en: 'demo.test', he: 'demo-he.test' };
const demoPassword = 'kavua-demo';

const profiles = {
  en: { language: 'en' },
  he: { language: 'he', name: 'סטודיו דנה', ownerName: 'דנה', address: 'הרצל 12, תל אביב' },
} as const;

// Password attempts are rate-limited, so each demo user signs in once per server.
const grantsByServer = new WeakMap<DevServer, Map<string, Promise<SessionGrant>>>();

async function signInToDemo(server: DevServer, email: string): Promise<ApiClient> {
  const grantsByEmail = grantsByServer.get(server) ?? new Map<string, Promise<SessionGrant>>();
  const grant =
    grantsByEmail.get(email) ??
    createApiClient(server).post<SessionGrant>('/auth/login', { email, password: demoPassword });
  grantsByServer.set(server, grantsByEmail.set(email, grant));
  return createApiClient(server, (await grant).token);
}

export async function createLoginClient(
  server: DevServer,
  login: Login,
  language: Language,
): Promise<ApiClient> {
  switch (login) {
    case 'signedOut':
      return createApiClient(server);
    case 'noBusiness':
      return createTestUser(server);
    case 'inSetup':
      return createTestBusiness(server, { ...profiles[language], setupStep: 'services' });
    case 'emptyBusiness':
      return createTestBusiness(server, profiles[language]);
    default:
      return signInToDemo(server, `${login}@${demoDomains[language]}`);
  }
}
