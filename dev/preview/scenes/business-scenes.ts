import type { Scene } from '../screenshots/scene';

export const businessScenes: Scene[] = [
  { name: 'link', route: { name: 'BookingLink' } },
  { name: 'profile', route: { name: 'BusinessProfile' } },
  {
    name: 'profile-invalid',
    route: { name: 'BusinessProfile' },
    steps: async ({ fill, tap, t }) => {
      await fill(t('business.profile.name'), '');
      await fill(t('business.profile.slug'), 'my salon');
      await tap(t('common.save'));
    },
  },
  { name: 'hours', route: { name: 'BusinessHours' } },
  {
    name: 'hours-day',
    route: { name: 'BusinessHours' },
    steps: async ({ tap, t }) => {
      await tap(/^(Monday|יום שני).*\d/);
      await tap(t('business.hours.addBreak'));
    },
  },
  { name: 'rules', route: { name: 'BookingRules' } },
  {
    name: 'rules-options',
    route: { name: 'BookingRules' },
    steps: ({ tap, t }) => tap(t('business.rules.minLeadMinutes.title')),
  },
  {
    name: 'unsaved-changes',
    route: { name: 'BusinessProfile' },
    steps: async ({ fill, tap, t }) => {
      await fill(t('business.profile.slug'), 'new-link');
      await tap(t('common.back'));
    },
  },
];
