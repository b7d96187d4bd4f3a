import { accountScreens } from '@/app/account/account-routes';
import type { FlowRoutes, ScreenEntry } from '@/navigation/flow-routes';

import { CreateBusinessScreen } from './create-business-screen';
import { SetupScreen } from './setup-screen';

export type SetupParamList = {
  CreateBusiness: undefined;
  Setup: undefined;
};

/** A signed-in user can add another business. */
export const setupRoutes: FlowRoutes = {
  screens: [{ name: 'CreateBusiness', component: CreateBusinessScreen }],
};

/** All that a user who belongs to no business can open. */
export const noBusinessScreens: ScreenEntry[] = [...setupRoutes.screens, ...accountScreens];

/** All that an owner can open until Setup is finished. */
export const unfinishedSetupScreens: ScreenEntry[] = [
  { name: 'Setup', component: SetupScreen },
  ...noBusinessScreens,
];
