import type { Service } from '@/services/api/generated/api';

import type { StartRoute } from '../../app-launch';
import type { Scene, SceneContext } from '../screenshots/scene';

const route = { name: 'Services' } as const;

async function findEditorRoute({ api }: SceneContext): Promise<StartRoute> {
  const services = await api.get<Service[]>('/services');
  return {
    name: 'EditService',
    params: { serviceId: services.find((service) => service.processingTime)?.id },
  };
}

export const servicesScenes: Scene[] = [
  { name: 'list', route },
  { name: 'empty', route, login: 'emptyBusiness' },
  { name: 'loading', route, prepare: ({ hangRequests }) => hangRequests('/services') },
  { name: 'error', route, prepare: ({ failRequests }) => failRequests('/services') },
  { name: 'offline', route, steps: ({ goOffline }) => goOffline() },
  { name: 'edit', route: findEditorRoute },
  {
    name: 'edit-duration',
    route: findEditorRoute,
    steps: ({ tap, t }) => tap(new RegExp(`^${t('services.form.duration')}$`)),
  },
  {
    name: 'edit-staff',
    route: findEditorRoute,
    steps: ({ page, t }) => page.getByLabel(t('services.remove')).scrollIntoViewIfNeeded(),
  },
  { name: 'remove', route: findEditorRoute, steps: ({ tap, t }) => tap(t('services.remove')) },
  {
    name: 'new-invalid',
    route: { name: 'EditService' },
    steps: ({ tap, t }) => tap(t('common.save')),
  },
  {
    name: 'saved',
    route,
    login: 'emptyBusiness',
    steps: async ({ fill, tap, t }) => {
      await tap(t('services.add'));
      await fill(t('services.form.name'), t('setup.serviceNames.blowDry'));
      await fill(t('services.form.price'), '89.9');
      await tap(t('common.save'));
    },
  },
];
