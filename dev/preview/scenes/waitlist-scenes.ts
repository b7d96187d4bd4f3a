import type { Scene, SceneContext } from '../screenshots/scene';

const route = { name: 'Waitlist' } as const;

function openOfferedEntry({ tap }: SceneContext): Promise<void> {
  return tap(/Gili Shani|גילי שני/);
}

export const waitlistScenes: Scene[] = [
  { name: 'list', route },
  { name: 'offered-entry', route, steps: openOfferedEntry },
  { name: 'expired-offer', route, steps: ({ tap }) => tap(/Tom Harel|תום הראל/) },
  {
    name: 'remove',
    route,
    steps: async (context) => {
      await openOfferedEntry(context);
      await context.tap(context.t('waitlist.remove'));
    },
  },
  { name: 'new', route: { name: 'NewWaitlistEntry' } },
  {
    name: 'service-picker',
    route: { name: 'NewWaitlistEntry' },
    steps: ({ tap, t }) => tap(new RegExp(`^${t('waitlist.form.service')}$`)),
  },
  {
    name: 'new-invalid',
    route: { name: 'NewWaitlistEntry' },
    steps: ({ tap, t }) => tap(t('waitlist.add')),
  },
  { name: 'loading', route, prepare: ({ hangRequests }) => hangRequests('/waitlist') },
  { name: 'empty', route, login: 'emptyBusiness' },
  { name: 'error', route, prepare: ({ failRequests }) => failRequests('/waitlist') },
  { name: 'offline', route, steps: ({ goOffline }) => goOffline() },
];
