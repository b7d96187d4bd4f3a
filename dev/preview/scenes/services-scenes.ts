import type { Service } from '@/services/api/generated/api';

import { createTestService } from '../../test-api';
import { defaultDevices } from '../screenshots/devices';
import type { Scene, SceneContext } from '../screenshots/scene';

const route = { name: 'Services' } as const;

/** Opens the demo service that has processing time. */
async function openService({ api, tap }: SceneContext): Promise<void> {
  const services = await api.get<Service[]>('/services');
  const [service] = services.filter(({ processingTime }) => processingTime);
  await tap(service.name);
}

async function fillNewService({ fill, tap, t }: SceneContext): Promise<void> {
  await tap(t('services.add'));
  await fill(t('services.form.name'), t('setup.serviceNames.blowDry'));
  await fill(t('services.form.price'), '89.9');
}

export const servicesScenes: Scene[] = [
  { name: 'list', route },
  { name: 'empty', route, login: 'emptyBusiness' },
  { name: 'loading', route, prepare: ({ hangRequests }) => hangRequests('/services') },
  { name: 'error', route, prepare: ({ failRequests }) => failRequests('/services') },
  { name: 'offline', route, steps: ({ goOffline }) => goOffline() },
  { name: 'edit', route, devices: [...defaultDevices, 'portraitTablet'], steps: openService },
  {
    name: 'edit-duration',
    route,
    steps: async (context) => {
      await openService(context);
      await context.tap(new RegExp(`^${context.t('services.form.duration')}$`));
    },
  },
  {
    name: 'edit-staff',
    route,
    steps: async (context) => {
      await openService(context);
      await context.page.getByLabel(context.t('services.remove')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'staff-terms',
    route,
    steps: async (context) => {
      await openService(context);
      await context.tap(/Dana|דנה/);
    },
  },
  {
    name: 'unsaved-changes',
    route,
    steps: async (context) => {
      await fillNewService(context);
      await context.tap(context.t('common.close'));
    },
  },
  {
    name: 'remove',
    route,
    steps: async (context) => {
      await openService(context);
      await context.tap(context.t('services.remove'));
    },
  },
  {
    name: 'new-invalid',
    route,
    steps: async ({ tap, t }) => {
      await tap(t('services.add'));
      await tap(t('common.save'));
    },
  },
  {
    name: 'saving',
    route,
    steps: async (context) => {
      await fillNewService(context);
      await context.hangRequests('/services');
      await context.tap(context.t('common.save'));
    },
  },
  {
    name: 'saved',
    route,
    login: 'emptyBusiness',
    steps: async (context) => {
      await fillNewService(context);
      await context.tap(context.t('common.save'));
    },
  },
  {
    name: 'archived',
    route,
    login: 'emptyBusiness',
    prepare: async ({ api, t }) => {
      const name = t('setup.serviceNames.blowDry');
      const { id } = await createTestService(api, { name });
      // A service that a package names is archived instead of deleted.
      await api.post('/punch-card-packages', {
        name,
        serviceId: id,
        visitCount: 5,
        priceAgorot: 0,
      });
      await api.delete(`/services/${id}`);
      await createTestService(api, { name, priceAgorot: 12_000, depositAgorot: 5000 });
    },
  },
];
