import type { FlowRoutes } from '@/navigation/flow-routes';

export type TodayTabParamList = { Today: undefined };

export type TodayParamList = Record<never, never>;

export const todayRoutes: FlowRoutes = {
  tabs: [],
  screens: [],
};
