import type { FlowRoutes } from '@/navigation/flow-routes';

export type AssistantParamList = {
  Assistant: undefined;
};

export const assistantRoutes: FlowRoutes = {
  screens: [],
};
