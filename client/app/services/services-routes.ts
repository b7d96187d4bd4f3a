import type { FlowRoutes } from '@/navigation/flow-routes';
import type { Service } from '@/services/api/generated/api';

import { EditServiceScreen } from './edit-service-screen';
import { ServicesScreen } from './services-screen';

export type ServicesParamList = {
  Services: undefined;
  EditService: { service?: Service } | undefined;
};

export const servicesRoutes: FlowRoutes = {
  screens: [
    { name: 'Services', component: ServicesScreen, permission: 'settings' },
    {
      name: 'EditService',
      component: EditServiceScreen,
      presentation: 'modal',
      permission: 'settings',
    },
  ],
};
