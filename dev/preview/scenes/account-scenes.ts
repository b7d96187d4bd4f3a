import type { Business } from '@/services/api/generated/api';

import type { Scene, SceneContext } from '../screenshots/scene';

const route = { name: 'Account' } as const;

async function createSecondBusiness({ api, language }: SceneContext): Promise<void> {
  const { profile } = await api.get<Business>('/business');
  const [name, ownerName] =
    language === 'he'
      ? ['סטודיו דנה ציפורניים וגבות רמת השרון', 'דנה']
      : ['Studio Dana Nails and Brows Ramat HaSharon', 'Dana'];
  await api.post('/businesses', {
    kind: 'nails',
    ownerName,
    profile: { ...profile, name, slug: `${profile.slug}-2` },
  });
  await api.put('/business/setup-step', { setupStep: 'done' });
}

export const accountScenes: Scene[] = [
  { name: 'overview', route },
  {
    name: 'two-businesses',
    login: 'emptyBusiness',
    prepare: createSecondBusiness,
    route,
    steps: ({ page, t }) =>
      page.getByText(t('account.businesses.current'), { exact: true }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'without-business',
    login: 'noBusiness',
    steps: ({ tap, t }) => tap(t('more.items.Account.title')),
  },
  { name: 'language', route, steps: ({ tap, t }) => tap(t('account.language')) },
  { name: 'sign-out', route, steps: ({ tap, t }) => tap(t('common.signOut')) },
  {
    name: 'verify-email',
    login: 'emptyBusiness',
    route,
    steps: ({ tap, t }) => tap(t('account.verification.action')),
  },
  { name: 'password', route: { name: 'ChangePassword' } },
  { name: 'join-business', route: { name: 'JoinBusiness' } },
  { name: 'delete-as-owner', route: { name: 'DeleteAccount' } },
  { name: 'delete-as-staff', login: 'staff', route: { name: 'DeleteAccount' } },
];
