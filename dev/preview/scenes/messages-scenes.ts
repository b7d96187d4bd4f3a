import type { StartRoute } from '../../app-launch';
import type { Scene, SceneContext } from '../screenshots/scene';

const route = { name: 'Messages' } as const;
const failedRoute = { name: 'Messages', params: { status: 'failed' } } as const;

async function getEditorRoute({ language }: SceneContext): Promise<StartRoute> {
  return { name: 'EditMessageTemplate', params: { type: 'reminder', language } };
}

export const messagesScenes: Scene[] = [
  { name: 'history', route },
  { name: 'delivered', route, steps: ({ tap }) => tap(/Gili Shani|גילי שני/) },
  { name: 'failed', route: failedRoute, steps: ({ tap, t }) => tap(t('messages.statuses.failed')) },
  { name: 'empty', route, login: 'emptyBusiness' },
  { name: 'no-failures', route: failedRoute, login: 'emptyBusiness' },
  { name: 'loading', route, prepare: ({ hangRequests }) => hangRequests('/messages') },
  { name: 'error', route, prepare: ({ failRequests }) => failRequests('/messages') },
  {
    name: 'settings',
    route: { name: 'MessageSettings' },
    steps: ({ tap, t }) => tap(t('messages.settings.quietHours')),
  },
  { name: 'templates', route: { name: 'MessageTemplates' } },
  { name: 'template-editor', route: getEditorRoute },
  {
    name: 'template-marketing',
    route: { name: 'EditMessageTemplate', params: { type: 'birthday', language: 'he' } },
  },
  {
    name: 'template-invalid',
    route: getEditorRoute,
    steps: async ({ fill, page, t, language }) => {
      await fill(t('messages.templates.text'), language === 'he' ? 'היי {כינוי}' : 'Hi {nickname}');
      await page.getByText(t('messages.templates.previewUnavailable')).waitFor();
    },
  },
];
