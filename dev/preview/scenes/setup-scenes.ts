import type { Session } from '@/services/api/generated/api';

import type { Scene, SceneContext } from '../screenshots/scene';

function resumeAt(setupStep: string): (context: SceneContext) => Promise<unknown> {
  return ({ api }) => api.put('/business/setup-step', { setupStep });
}

export const setupScenes: Scene[] = [
  {
    name: 'business',
    login: 'noBusiness',
    steps: async ({ fill, page, t, language }) => {
      await fill(t('business.profile.name'), language === 'he' ? 'המספרה של מיכל' : 'Michal Hair');
      await page.getByText('/book/').waitFor();
    },
  },
  {
    name: 'business-invalid',
    login: 'noBusiness',
    steps: ({ tap, t }) => tap(t('common.continue')),
  },
  {
    name: 'invitation-expired',
    login: 'noBusiness',
    // Edits the response, because parallel scenes share the server's clock.
    prepare: async ({ api, page, language }) => {
      const json: Session = {
        ...(await api.get<Session>('/session')),
        expiredInvitationBusinessName: language === 'he' ? 'סטודיו דנה' : 'Studio Dana',
      };
      await page.route('**/session', (route) => route.fulfill({ json }));
    },
  },
  { name: 'another-business', route: { name: 'CreateBusiness' } },
  { name: 'services', login: 'inSetup' },
  {
    name: 'services-error',
    login: 'inSetup',
    prepare: ({ failRequests }) => failRequests('/services'),
  },
  {
    name: 'services-edit',
    login: 'inSetup',
    steps: ({ tap, t }) => tap(t('setup.serviceNames.rootColor')),
  },
  { name: 'hours', login: 'inSetup', prepare: resumeAt('hours') },
  { name: 'rules', login: 'inSetup', prepare: resumeAt('rules') },
  {
    name: 'link',
    login: 'inSetup',
    prepare: resumeAt('rules'),
    steps: ({ tap, t }) => tap(t('common.continue')),
  },
];
