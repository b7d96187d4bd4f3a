import type { FlowRoutes } from '@/navigation/flow-routes';

export type BusinessParamList = {
  BookingLink: undefined;
  BusinessProfile: undefined;
  BusinessHours: undefined;
  BookingRules: undefined;
};

export const businessRoutes: FlowRoutes = {
  screens: [],
};
