import type { FlowRoutes } from '@/navigation/flow-routes';

import { NewWaitlistEntryScreen } from './new-waitlist-entry-screen';
import { WaitlistScreen } from './waitlist-screen';

export type WaitlistParamList = {
  Waitlist: undefined;
  NewWaitlistEntry: undefined;
};

export const waitlistRoutes: FlowRoutes = {
  screens: [
    { name: 'Waitlist', component: WaitlistScreen, permission: 'calendar.all' },
    {
      name: 'NewWaitlistEntry',
      component: NewWaitlistEntryScreen,
      presentation: 'modal',
      permission: 'calendar.all',
    },
  ],
};
