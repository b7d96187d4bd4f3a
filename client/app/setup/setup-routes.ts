import type { FlowRoutes } from '@/navigation/flow-routes';

import { CreateBusinessScreen } from './create-business-screen';
import { SetupScreen } from './setup-screen';

export type SetupParamList = {
  CreateBusiness: undefined;
  Setup: undefined;
};

/** For a user who belongs to no business. */
export const newBusinessRoutes: FlowRoutes = {
  screens: [{ name: 'CreateBusiness', component: CreateBusinessScreen }],
};

/** For an owner whose business has not finished Setup. */
export const setupRoutes: FlowRoutes = { screens: [{ name: 'Setup', component: SetupScreen }] };
