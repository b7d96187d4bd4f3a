import type { FlowRoutes } from '@/navigation/flow-routes';

import { BookingLinkScreen } from './booking-link-screen';
import { BookingRulesScreen } from './booking-rules-screen';
import { BusinessHoursScreen } from './business-hours-screen';
import { BusinessProfileScreen } from './business-profile-screen';

export type BusinessParamList = {
  BookingLink: undefined;
  BusinessProfile: undefined;
  BusinessHours: undefined;
  BookingRules: undefined;
};

export const businessRoutes: FlowRoutes = {
  screens: [
    { name: 'BookingLink', component: BookingLinkScreen },
    { name: 'BusinessProfile', component: BusinessProfileScreen, permission: 'settings' },
    { name: 'BusinessHours', component: BusinessHoursScreen, permission: 'settings' },
    { name: 'BookingRules', component: BookingRulesScreen, permission: 'settings' },
  ],
};
