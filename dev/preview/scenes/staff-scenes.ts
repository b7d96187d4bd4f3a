import type { Role, RoleKind, StaffMember } from '@/services/api/generated/api';

import type { StartRoute } from '../../app-launch';
import {
  createTestAppointment,
  createTestClient,
  createTestService,
  createTestStaff,
  createUniqueEmail,
  type TestMember,
} from '../../test-api';
import type { Scene, SceneContext } from '../screenshots/scene';

const sampleNames = {
  en: { member: 'Maya', client: 'Noa Cohen', service: 'Haircut' },
  he: { member: 'מאיה', client: 'נועה כהן', service: 'תספורת' },
};

const route: StartRoute = { name: 'Staff' };

function getMemberRoute(name: StartRoute['name'], memberIndex = 1): Scene['route'] {
  return async ({ api }) => {
    const members = await api.get<StaffMember[]>('/staff');
    return { name, params: { staffId: members[memberIndex].id } };
  };
}

function getRoleRoute(kind: RoleKind): Scene['route'] {
  return async ({ api }) => {
    const roles = await api.get<Role[]>('/roles');
    return { name: 'EditRole', params: { roleId: roles.find((role) => role.kind === kind)?.id } };
  };
}

async function createInvitedMember({ api, language }: SceneContext): Promise<StartRoute> {
  const { id } = await createTestStaff(api, {
    name: sampleNames[language].member,
    invitedAddress: createUniqueEmail(),
  });
  return { name: 'StaffMember', params: { staffId: id } };
}

/** Edits the response, because parallel scenes share the server's clock. */
async function createExpiredInvitation(context: SceneContext): Promise<StartRoute> {
  const memberRoute = await createInvitedMember(context);
  const members = await context.api.get<StaffMember[]>('/staff');
  const json = members.map((member) => ({
    ...member,
    isInvitationExpired: member.invitedAddress !== undefined,
  }));
  await context.page.route('**/staff', (request) => request.fulfill({ json }));
  return memberRoute;
}

async function createDeactivatedMember({ api, language }: SceneContext): Promise<StartRoute> {
  const names = sampleNames[language];
  const { id: staffId } = await createTestStaff(api, { name: names.member });
  const { id: serviceId } = await createTestService(api, { name: names.service });
  const { id: clientId } = await createTestClient(api, { name: names.client });
  for (const day of [13, 20, 27]) {
    const startsAt = `2027-01-${day}T10:00:00+02:00`;
    await createTestAppointment(api as TestMember, { staffId, serviceId, clientId, startsAt });
  }
  await api.put(`/staff/${staffId}/status`, { isActive: false });
  return { name: 'StaffMember', params: { staffId } };
}

export const staffScenes: Scene[] = [
  { name: 'team', route },
  { name: 'solo', login: 'emptyBusiness', route },
  { name: 'loading', route, prepare: ({ hangRequests }) => hangRequests('/staff') },
  { name: 'error', route, prepare: ({ failRequests }) => failRequests('/staff') },
  { name: 'offline', route: getMemberRoute('StaffMember'), steps: ({ goOffline }) => goOffline() },
  {
    name: 'team-invitation-expired',
    login: 'emptyBusiness',
    prepare: createExpiredInvitation,
    route,
  },
  { name: 'new-member', route: { name: 'EditStaffMember' } },
  {
    name: 'new-member-invalid',
    route: { name: 'EditStaffMember' },
    steps: ({ tap, t }) => tap(t('common.save')),
  },
  { name: 'edit-member', route: getMemberRoute('EditStaffMember') },
  { name: 'member', route: getMemberRoute('StaffMember') },
  { name: 'member-without-login', route: getMemberRoute('StaffMember', 2) },
  { name: 'member-invited', login: 'emptyBusiness', route: createInvitedMember },
  { name: 'member-invitation-expired', login: 'emptyBusiness', route: createExpiredInvitation },
  { name: 'member-deactivated', login: 'emptyBusiness', route: createDeactivatedMember },
  {
    name: 'deactivate',
    route: getMemberRoute('StaffMember'),
    steps: ({ tap, t }) => tap(t('staff.deactivation.action')),
  },
  { name: 'invite', route: getMemberRoute('InviteStaffMember', 2) },
  {
    name: 'hours',
    route: getMemberRoute('StaffHours'),
    steps: ({ tap, t }) => tap(t('staff.hours.own')),
  },
  { name: 'services', route: getMemberRoute('StaffServices') },
  { name: 'services-empty', login: 'emptyBusiness', route: getMemberRoute('StaffServices', 0) },
  { name: 'roles', route, steps: ({ tap, t }) => tap(t('staff.tabs.roles')) },
  { name: 'role', route: getRoleRoute('receptionist') },
  { name: 'new-role', route: { name: 'EditRole' } },
  { name: 'owner-role', route: getRoleRoute('owner') },
];
