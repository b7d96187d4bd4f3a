import type { FlowRoutes } from '@/navigation/flow-routes';

import { NewDateHoursScreen } from './new-date-hours-screen';
import { NewTimeOffScreen } from './new-time-off-screen';
import { TimeOffScreen } from './time-off-screen';

export type TimeOffParamList = {
  TimeOff: undefined;
  NewTimeOff: { date?: string; staffId?: string } | undefined;
  NewDateHours: undefined;
};

export const timeOffRoutes: FlowRoutes = {
  screens: [
    { name: 'TimeOff', component: TimeOffScreen },
    { name: 'NewTimeOff', component: NewTimeOffScreen, presentation: 'modal' },
    {
      name: 'NewDateHours',
      component: NewDateHoursScreen,
      presentation: 'modal',
      permission: 'settings',
    },
  ],
};
