import type { FlowRoutes } from '@/navigation/flow-routes';

import { MoreScreen } from './more-screen';
import { SettingsScreen } from './settings-screen';

export type MoreTabParamList = { More: undefined };

export type MoreParamList = { Settings: undefined };

export const moreRoutes: FlowRoutes = {
  tabs: [{ name: 'More', component: MoreScreen }],
  screens: [{ name: 'Settings', component: SettingsScreen }],
};
