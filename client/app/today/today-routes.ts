import type { FlowRoutes } from '@/navigation/flow-routes';

import { TodayScreen } from './today-screen';

export type TodayTabParamList = { Today: undefined };

export type TodayParamList = Record<never, never>;

export const todayRoutes: FlowRoutes = {
  tabs: [{ name: 'Today', component: TodayScreen }],
  screens: [],
};
