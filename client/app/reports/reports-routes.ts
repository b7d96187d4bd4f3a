import type { FlowRoutes } from '@/navigation/flow-routes';

export type ReportsParamList = {
  Reports: undefined;
};

export const reportsRoutes: FlowRoutes = {
  screens: [],
};
