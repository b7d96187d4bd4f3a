import type { FlowRoutes } from '@/navigation/flow-routes';

export type WaitlistParamList = {
  Waitlist: undefined;
};

export const waitlistRoutes: FlowRoutes = {
  screens: [],
};
