import type { FlowRoutes } from '@/navigation/flow-routes';

export type MessagesParamList = {
  Messages: undefined;
  MessageSettings: undefined;
};

export const messagesRoutes: FlowRoutes = {
  screens: [],
};
