import type { FlowRoutes } from '@/navigation/flow-routes';

export type AccountParamList = {
  Account: undefined;
};

export const accountRoutes: FlowRoutes = {
  screens: [],
};
