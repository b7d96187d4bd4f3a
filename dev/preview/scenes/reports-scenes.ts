import type { Scene } from '../screenshots/scene';

const scenes: Scene[] = [
  { name: 'month' },
  { name: 'previous-month', steps: ({ tap, t }) => tap(t('reports.previousPeriod')) },
  { name: 'week', steps: ({ tap, t }) => tap(t('reports.units.week')) },
  {
    name: 'previous-year',
    steps: async ({ tap, t }) => {
      await tap(t('reports.units.year'));
      await tap(t('reports.previousPeriod'));
      await tap(t('reports.dimensions.service'));
    },
  },
  { name: 'custom', steps: ({ tap, t }) => tap(t('reports.units.custom')) },
  { name: 'list', steps: ({ tap, t }) => tap(t('reports.showList')) },
  {
    name: 'appointments',
    steps: ({ page, t }) =>
      page
        .getByText(t('appointment.statuses.no_show'), { exact: true })
        .last()
        .scrollIntoViewIfNeeded(),
  },
  { name: 'offline', steps: ({ goOffline }) => goOffline() },
  { name: 'empty', login: 'emptyBusiness' },
  { name: 'loading', prepare: ({ hangRequests }) => hangRequests('/reports') },
  { name: 'error', prepare: ({ failRequests }) => failRequests('/reports') },
];

export const reportsScenes = scenes.map((scene): Scene => ({
  ...scene,
  route: { name: 'Reports' },
}));
