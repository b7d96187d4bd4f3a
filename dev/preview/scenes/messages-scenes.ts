import type { Scene, SceneContext } from '../screenshots/scene';

const route = { name: 'Messages' } as const;
const failedRoute = { name: 'Messages', params: { status: 'failed' } } as const;
const templatesRoute = { name: 'MessageTemplates' } as const;

function openReminderTemplate({ tap, t }: SceneContext): Promise<void> {
  return tap(t('messages.types.reminder'));
}

export const messagesScenes: Scene[] = [
  { name: 'history', route },
  { name: 'delivered', route, steps: ({ tap }) => tap(/Gili Shani|גילי שני/) },
  { name: 'failed', route: failedRoute, steps: ({ tap, t }) => tap(t('messages.statuses.failed')) },
  { name: 'empty', route, login: 'emptyBusiness' },
  { name: 'no-failures', route: failedRoute, login: 'emptyBusiness' },
  { name: 'loading', route, prepare: ({ hangRequests }) => hangRequests('/messages') },
  { name: 'error', route, prepare: ({ failRequests }) => failRequests('/messages') },
  { name: 'offline', route, steps: ({ goOffline }) => goOffline() },
  {
    name: 'settings',
    route: { name: 'MessageSettings' },
    steps: ({ tap, t }) => tap(t('messages.settings.quietHours')),
  },
  {
    name: 'settings-loading',
    route: { name: 'MessageSettings' },
    prepare: ({ hangRequests }) => hangRequests('/message-settings'),
  },
  { name: 'templates', route: templatesRoute },
  { name: 'template-editor', route: templatesRoute, steps: openReminderTemplate },
  {
    name: 'template-marketing',
    route: templatesRoute,
    steps: async ({ tap, t }) => {
      await tap(t('common.languages.he'));
      await tap(t('messages.types.birthday'));
    },
  },
  {
    name: 'template-invalid',
    route: templatesRoute,
    steps: async (context) => {
      const { fill, page, t, language } = context;
      await openReminderTemplate(context);
      await fill(t('messages.templates.text'), language === 'he' ? 'היי {כינוי}' : 'Hi {nickname}');
      await page.getByText(t('messages.templates.previewUnavailable')).waitFor();
    },
  },
];
