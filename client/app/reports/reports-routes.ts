import type { FlowRoutes } from '@/navigation/flow-routes';

import { ReportsScreen } from './reports-screen';

export type ReportsParamList = {
  Reports: undefined;
};

export const reportsRoutes: FlowRoutes = {
  screens: [{ name: 'Reports', component: ReportsScreen, permission: 'reports' }],
};
