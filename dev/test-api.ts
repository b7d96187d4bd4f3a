import axios, { type AxiosError } from 'axios';
import { randomInt, randomUUID } from 'node:crypto';

import type {
  Appointment,
  BookingResult,
  Business,
  BusinessProfile,
  Client,
  ClientInput,
  NewAppointmentInput,
  Role,
  RoleKind,
  Service,
  ServiceInput,
  Session,
  SessionGrant,
  SetupStep,
  StaffMember,
  StaffMemberInput,
} from '../client/services/api/generated/api';
import type { DevServer } from './test-server';

export const testPassword = 'test-password';

/** Calls the API as one user. A request that fails rejects with the server's error body. */
export interface ApiClient {
  token?: string;
  get: <Data>(path: string) => Promise<Data>;
  post: <Data>(path: string, body?: unknown) => Promise<Data>;
  put: <Data>(path: string, body?: unknown) => Promise<Data>;
  delete: <Data>(path: string) => Promise<Data>;
}

export interface TestUser extends ApiClient {
  email: string;
}

export interface TestMember extends TestUser {
  staffId: string;
}

export interface TestOwner extends TestMember {
  business: Business;
}

export function createApiClient(server: DevServer, token?: string): ApiClient {
  async function sendRequest<Data>(method: string, path: string, data?: unknown): Promise<Data> {
    const headers = { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': randomUUID() };
    const response = await axios
      .request<Data>({ method, url: server.url + path, data, headers, proxy: false })
      .catch((error: AxiosError) => {
        throw new Error(
          `${method} ${path}: ${error.message} ${JSON.stringify(error.response?.data)}`,
        );
      });
    return response.data;
  }

  return {
    token,
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.test`;
}

/** Signs up a user who has no business yet. The password is `testPassword`. */
export async function createTestUser(server: DevServer): Promise<TestUser> {
  const email = createUniqueEmail();
  const { token } = await createApiClient(server).post<SessionGrant>('/auth/signup', {
    email,
    password: testPassword,
  });
  return { ...createApiClient(server, token), email };
}

/** Creates a business with the default hours and no services, and returns its owner, Dana. */
export async function createTestBusiness(
  server: DevServer,
  {
    setupStep = 'done',
    ownerName = 'Dana',
    ...profile
  }: Partial<BusinessProfile & { setupStep: SetupStep; ownerName: string }> = {},
): Promise<TestOwner> {
  const user = await createTestUser(server);
  await user.post('/businesses', {
    kind: 'hair',
    ownerName,
    profile: {
      name: 'Studio Dana',
      slug: `studio-${randomUUID().slice(0, 8)}`,
      timeZone: 'Asia/Jerusalem',
      phone: '050-2345678',
      address: '12 Herzl St, Tel Aviv',
      language: 'en',
      ...profile,
    },
  });
  const business = await user.put<Business>('/business/setup-step', { setupStep });
  const { membership } = await user.get<Required<Session>>('/session');
  return { ...user, business, staffId: membership.staffId };
}

/** Creates a staff member without a login. */
export async function createTestStaff(
  owner: ApiClient,
  { roleKind = 'staff', ...input }: Partial<StaffMemberInput & { roleKind: RoleKind }> = {},
): Promise<StaffMember> {
  const roles = await owner.get<Role[]>('/roles');
  const roleId = roles.find((role) => role.kind === roleKind)?.id;
  return owner.post('/staff', { name: 'Yossi', color: 'blue', isBookable: true, roleId, ...input });
}

/** Invites a staff member with the role of `roleKind` and signs them in. */
export async function createTestMember(
  server: DevServer,
  owner: ApiClient,
  roleKind: RoleKind,
  input: Partial<StaffMemberInput> = {},
): Promise<TestMember> {
  const address = createUniqueEmail();
  const staffMember = await createTestStaff(owner, { roleKind, invitedAddress: address, ...input });
  const anonymousClient = createApiClient(server);
  await anonymousClient.post('/auth/code/request', { address, purpose: 'sign_in' });
  const code = await server.waitForCode(address);
  const { token } = await anonymousClient.post<SessionGrant>('/auth/code/verify', {
    address,
    code,
  });
  return { ...createApiClient(server, token), email: address, staffId: staffMember.id };
}

/** Creates a service, by default a 60-minute Haircut for ₪200. */
export function createTestService(
  owner: ApiClient,
  input: Partial<ServiceInput> = {},
): Promise<Service> {
  return owner.post('/services', {
    name: 'Haircut',
    category: 'Hair',
    durationMinutes: 60,
    bufferMinutes: 0,
    priceAgorot: 20_000,
    depositAgorot: 0,
    requiresHealthForm: false,
    isForAllStaff: true,
    staff: [],
    ...input,
  });
}

/** Creates a client, by default Noa Cohen with a random phone. */
export function createTestClient(
  member: ApiClient,
  input: Partial<ClientInput> = {},
): Promise<Client> {
  return member.post('/clients', {
    name: 'Noa Cohen',
    phone: `0523${randomInt(100_000, 1_000_000)}`,
    language: 'en',
    marketingOptIn: false,
    ...input,
  });
}

type TestAppointmentInput = Omit<NewAppointmentInput, 'items'> & {
  serviceId: string;
  staffId?: string;
};

/** Books one service, by default with `member` themselves. */
export async function createTestAppointment(
  member: TestMember,
  { serviceId, staffId = member.staffId, ...input }: TestAppointmentInput,
): Promise<Appointment> {
  const result = await member.post<BookingResult>('/appointments', {
    items: [{ serviceId, staffId }],
    ...input,
  });
  return result.appointment;
}
