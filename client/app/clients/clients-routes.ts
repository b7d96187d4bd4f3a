import type { FlowRoutes } from '@/navigation/flow-routes';

import { ClientFileScreen } from './client-file-screen';
import { ClientsScreen } from './clients-screen';
import { DeletedClientsScreen } from './deleted-clients-screen';
import { EditClientScreen } from './edit-client-screen';

export type ClientFileTab = 'history' | 'notes' | 'photos' | 'forms' | 'punchCards';

export type ClientsTabParamList = { Clients: undefined };

export type ClientsParamList = {
  ClientFile: { clientId: string; tab?: ClientFileTab };
  /** `searchText` becomes a new client's name or phone. */
  EditClient: { clientId?: string; searchText?: string } | undefined;
  DeletedClients: undefined;
};

export const clientsRoutes: FlowRoutes = {
  tabs: [{ name: 'Clients', component: ClientsScreen }],
  screens: [
    { name: 'ClientFile', component: ClientFileScreen },
    { name: 'EditClient', component: EditClientScreen, presentation: 'modal' },
    { name: 'DeletedClients', component: DeletedClientsScreen, permission: 'clients.delete' },
  ],
};
