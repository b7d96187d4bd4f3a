import type { Scene } from '../screenshots/scene';

const route = { name: 'Account' } as const;

export const accountScenes: Scene[] = [
  { name: 'overview', route },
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
