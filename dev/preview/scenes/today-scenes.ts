import type { Scene } from '../screenshots/scene';

const route = { name: 'Today' } as const;

export const todayScenes: Scene[] = [
  { name: 'owner', route },
  {
    name: 'due-clients',
    route,
    steps: ({ page, t }) =>
      page
        .getByRole('heading', { name: t('today.due.title') })
        .evaluate((heading) => heading.scrollIntoView()),
  },
  { name: 'receptionist', login: 'reception', route },
  { name: 'staff-role', login: 'staff', route },
  { name: 'new-business', login: 'emptyBusiness', route },
  { name: 'loading', route, prepare: ({ hangRequests }) => hangRequests('/today') },
  { name: 'error', route, prepare: ({ failRequests }) => failRequests('/today') },
  { name: 'section-error', route, prepare: ({ failRequests }) => failRequests('/deposit-tasks') },
  { name: 'offline', route, steps: ({ goOffline }) => goOffline() },
];
