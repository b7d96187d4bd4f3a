import type { FlowRoutes } from '@/navigation/flow-routes';

export type TimeOffParamList = {
  TimeOff: undefined;
};

export const timeOffRoutes: FlowRoutes = {
  screens: [],
};
