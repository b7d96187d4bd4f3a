import type { SkippedOccurrence } from '@/services/api/generated/api';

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
  {
    name: 'skipped-occurrence',
    login: 'staff',
    route,
    // Only the nightly extension creates one, and scenes cannot advance the clock that they share.
    prepare: ({ page, language }) => {
      const occurrence: SkippedOccurrence = {
        id: crypto.randomUUID(),
        clientId: crypto.randomUUID(),
        clientName: { en: 'Shira Levi', he: 'שירה לוי' }[language],
        date: '2027-07-13',
        reason: 'conflict',
      };
      return page.route('**/skipped-occurrences', (route) => route.fulfill({ json: [occurrence] }));
    },
  },
  { name: 'receptionist', login: 'reception', route },
  { name: 'staff-role', login: 'staff', route },
  { name: 'new-business', login: 'emptyBusiness', route },
  { name: 'loading', route, prepare: ({ hangRequests }) => hangRequests('/today') },
  { name: 'error', route, prepare: ({ failRequests }) => failRequests('/today') },
  {
    name: 'section-error',
    route,
    prepare: ({ failRequests }) => failRequests('/deposit-tasks'),
    steps: ({ page, t }) =>
      page.getByText(t('common.retry'), { exact: true }).scrollIntoViewIfNeeded(),
  },
  { name: 'offline', route, steps: ({ goOffline }) => goOffline() },
];
