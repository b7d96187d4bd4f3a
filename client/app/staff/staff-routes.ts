import type { FlowRoutes } from '@/navigation/flow-routes';

export type StaffParamList = {
  Staff: undefined;
};

export const staffRoutes: FlowRoutes = {
  screens: [],
};
