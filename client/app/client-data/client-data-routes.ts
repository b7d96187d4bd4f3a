import type { FlowRoutes } from '@/navigation/flow-routes';
import type { LocalFile } from '@/services/device/files';

import { ExportDataScreen } from './export-data-screen';
import { ImportClientsScreen } from './import-clients-screen';
import { ImportContactsScreen } from './import-contacts-screen';
import { ImportFileScreen } from './import-file-screen';
import { MergeClientScreen } from './merge-client-screen';

export type ClientDataParamList = {
  ImportClients: undefined;
  ImportContacts: undefined;
  ImportFile: { file: LocalFile };
  ExportData: undefined;
  MergeClient: { clientId: string };
};

export const clientDataRoutes: FlowRoutes = {
  screens: [
    { name: 'ImportClients', component: ImportClientsScreen, permission: 'settings' },
    { name: 'ImportContacts', component: ImportContactsScreen, permission: 'settings' },
    { name: 'ImportFile', component: ImportFileScreen, permission: 'settings' },
    { name: 'ExportData', component: ExportDataScreen, permission: 'reports' },
    {
      name: 'MergeClient',
      component: MergeClientScreen,
      permission: 'clients.delete',
      presentation: 'modal',
    },
  ],
};
