import type { FlowRoutes } from '@/navigation/flow-routes';

export type ServicesParamList = {
  Services: undefined;
};

export const servicesRoutes: FlowRoutes = {
  screens: [],
};
