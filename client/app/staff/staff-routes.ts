import type { FlowRoutes } from '@/navigation/flow-routes';

import { EditRoleScreen } from './edit-role-screen';
import { EditStaffMemberScreen } from './edit-staff-member-screen';
import { InviteStaffMemberScreen } from './invite-staff-member-screen';
import { StaffHoursScreen } from './staff-hours-screen';
import { StaffMemberScreen } from './staff-member-screen';
import { StaffScreen } from './staff-screen';
import { StaffServicesScreen } from './staff-services-screen';

export type StaffParamList = {
  Staff: undefined;
  StaffMember: { staffId: string };
  EditStaffMember: { staffId?: string } | undefined;
  InviteStaffMember: { staffId: string };
  StaffHours: { staffId: string };
  StaffServices: { staffId: string };
  EditRole: { roleId?: string } | undefined;
};

const permission = 'settings';

export const staffRoutes: FlowRoutes = {
  screens: [
    { name: 'Staff', component: StaffScreen, permission },
    { name: 'StaffMember', component: StaffMemberScreen, permission },
    { name: 'EditStaffMember', component: EditStaffMemberScreen, permission },
    { name: 'InviteStaffMember', component: InviteStaffMemberScreen, permission },
    { name: 'StaffHours', component: StaffHoursScreen, permission },
    { name: 'StaffServices', component: StaffServicesScreen, permission },
    { name: 'EditRole', component: EditRoleScreen, permission },
  ],
};
