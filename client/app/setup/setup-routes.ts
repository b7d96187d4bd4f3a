import type { FlowRoutes } from '@/navigation/flow-routes';

export type SetupParamList = {
  CreateBusiness: undefined;
  Setup: undefined;
};

export const setupRoutes: FlowRoutes = {
  screens: [],
};

export const newBusinessRoutes: FlowRoutes = { screens: [] };
