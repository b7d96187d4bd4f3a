import type { Scene } from '../screenshots/scene';
import { fillCalendar } from './calendar-scene-data';

const route = { name: 'TimeOff' } as const;

export const timeOffScenes: Scene[] = [
  { name: 'list', route },
  { name: 'empty', route, login: 'emptyBusiness' },
  { name: 'loading', route, prepare: ({ hangRequests }) => hangRequests(/time-off|date-hours/) },
  { name: 'error', route, prepare: ({ failRequests }) => failRequests(/time-off|date-hours/) },
  { name: 'remove', route, steps: ({ tap, t }) => tap(t('common.remove')) },
  { name: 'new', route: { name: 'NewTimeOff' }, steps: ({ tap, t }) => tap(t('timeOff.allDay')) },
  {
    name: 'new-invalid',
    login: 'reception',
    route: { name: 'NewTimeOff' },
    steps: ({ tap, t }) => tap(t('common.save')),
  },
  {
    name: 'overlap',
    login: 'emptyBusiness',
    prepare: (context) => fillCalendar(context, 1, [3]),
    route: { name: 'NewTimeOff', params: { date: '2027-01-13' } },
    steps: ({ tap, t }) => tap(t('common.save')),
  },
  { name: 'date-hours', route: { name: 'NewDateHours' } },
];
