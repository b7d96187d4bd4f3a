import type { FlowRoutes } from '@/navigation/flow-routes';

export type ClientDataParamList = {
  ImportClients: undefined;
  ExportData: undefined;
  MergeClient: { clientId: string };
};

export const clientDataRoutes: FlowRoutes = {
  screens: [],
};
