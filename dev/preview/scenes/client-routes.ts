import type { ClientFileTab } from '@/app/clients/clients-routes';
import type { RouteName } from '@/navigation/param-lists';
import type { ClientPage } from '@/services/api/generated/api';

import { createTestClient } from '../../test-api';
import type { Scene, SceneContext } from '../screenshots/scene';

export const newClientNames = { en: 'Shira Levi', he: 'שירה לוי' };

/** Starts a scene on a screen about the demo salon's Noa Cohen. */
export function openDemoClient(name: RouteName, tab?: ClientFileTab): Pick<Scene, 'route'> {
  return {
    route: async ({ api }: SceneContext) => {
      const { clients } = await api.get<ClientPage>('/clients?search=0505550117');
      return { name, params: { clientId: clients[0].id, tab } };
    },
  };
}

/** Starts a scene on the file of a new business's only client. */
export function openNewClientFile(tab?: ClientFileTab): Pick<Scene, 'login' | 'route'> {
  return {
    login: 'emptyBusiness',
    route: async ({ api, language }: SceneContext) => {
      const { id } = await createTestClient(api, {
        name: newClientNames[language],
        phone: '0505550142',
        language,
      });
      return { name: 'ClientFile', params: { clientId: id, tab } };
    },
  };
}
