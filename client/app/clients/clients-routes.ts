import type { FlowRoutes } from '@/navigation/flow-routes';

export type ClientsTabParamList = { Clients: undefined };

export type ClientsParamList = {
  ClientFile: { clientId: string; tab?: 'history' | 'notes' | 'photos' | 'forms' | 'punchCards' };
  EditClient: { clientId?: string } | undefined;
};

export const clientsRoutes: FlowRoutes = {
  tabs: [],
  screens: [],
};
