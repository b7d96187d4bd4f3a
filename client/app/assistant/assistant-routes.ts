import type { FlowRoutes } from '@/navigation/flow-routes';

import { AssistantScreen } from './assistant-screen';

export type AssistantParamList = { Assistant: undefined };

export const assistantRoutes: FlowRoutes = {
  screens: [{ name: 'Assistant', component: AssistantScreen }],
};
