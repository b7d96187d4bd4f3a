import type { FlowRoutes } from '@/navigation/flow-routes';

export type AuthParamList = {
  SignIn: undefined;
};

export const authRoutes: FlowRoutes = {
  screens: [],
};
