import type { CalendarView } from '@/store/calendar-preferences-slice';

import type { Scene, SceneContext } from '../screenshots/scene';
import { fillCalendar } from './calendar-scene-data';

const devices: Scene['devices'] = ['phone', 'small', 'tablet', 'portraitTablet'];
const workdays = [0, 1, 2, 3, 4];

async function selectView({ page, tap, t }: SceneContext, view: CalendarView): Promise<void> {
  const menuName = t('calendar.currentView', { view: '' });
  if (await page.getByRole('button', { name: menuName }).isVisible()) await tap(menuName);
  await tap(new RegExp(`^${t(`calendar.views.${view}`)}(?! .׳)`));
}

/** Long-presses the 11:00 beard trim and drops it 45 minutes later. */
async function dragAppointment({ page }: SceneContext): Promise<void> {
  const block = page.getByRole('button', { name: /^(Avi Peretz|אבי פרץ).*11:00–.*12/ });
  const bounds = await block.boundingBox();
  if (!bounds) throw new Error('the block to drag is not visible');
  const x = bounds.x + bounds.width / 2;
  await page.mouse.move(x, bounds.y + 10);
  await page.mouse.down();
  await page.getByText('11:00–11:30').last().waitFor();
  await page.mouse.move(x, bounds.y + 70, { steps: 6 });
  await page.mouse.up();
}

export const calendarScenes: Scene[] = [
  { name: 'day', devices, steps: (context) => selectView(context, 'day') },
  { name: 'week', devices, steps: (context) => selectView(context, 'week') },
  { name: 'list', steps: (context) => selectView(context, 'list') },
  { name: 'move', steps: dragAppointment },
  { name: 'month', steps: ({ tap, t }) => tap(t('calendar.goToDate')) },
  { name: 'options', steps: ({ tap, t }) => tap(t('calendar.options')) },
  { name: 'closed', route: { name: 'Calendar', params: { date: '2027-01-23' } } },
  { name: 'offline', steps: ({ goOffline }) => goOffline() },
  { name: 'loading', prepare: ({ hangRequests }) => hangRequests('/calendar') },
  { name: 'error', prepare: ({ failRequests }) => failRequests('/calendar') },
  { name: 'empty', login: 'emptyBusiness' },
  { name: 'empty-list', login: 'emptyBusiness', steps: (context) => selectView(context, 'list') },
  {
    name: 'one-staff',
    devices,
    login: 'emptyBusiness',
    prepare: (context) => fillCalendar(context, 1, workdays),
  },
  {
    name: 'twelve-staff-day',
    devices,
    login: 'emptyBusiness',
    prepare: (context) => fillCalendar(context, 12, [2]),
    steps: (context) => selectView(context, 'day'),
  },
  {
    name: 'twelve-staff-week',
    devices,
    login: 'emptyBusiness',
    prepare: (context) => fillCalendar(context, 12, workdays),
    steps: (context) => selectView(context, 'week'),
  },
];
