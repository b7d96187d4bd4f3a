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

/** Long-presses today's 11:00 beard trim and returns the pointer's position. */
async function startDrag({ page }: SceneContext): Promise<{ x: number; y: number }> {
  const block = page.getByRole('button', { name: /^(Avi Peretz|אבי פרץ).*11:00–11:30.*12/ });
  const bounds = await block.boundingBox();
  if (!bounds) throw new Error('the block to drag is not visible');
  const pointer = { x: bounds.x + bounds.width / 2, y: bounds.y + 10 };
  await page.mouse.move(pointer.x, pointer.y);
  await page.mouse.down();
  await page.getByText('11:00–11:30').waitFor();
  return pointer;
}

async function dragToLaterTime(context: SceneContext): Promise<void> {
  const { x, y } = await startDrag(context);
  await context.page.mouse.move(x, y + 60, { steps: 6 });
  await context.page.mouse.up();
}

/** Rests on the bottom edge until the grid has scrolled, then on the end edge until the day changes. */
async function dragToNextDay(context: SceneContext): Promise<void> {
  const { page, language } = context;
  const { x, y } = await startDrag(context);
  await page.mouse.move(x, 735, { steps: 6 });
  await page.getByText(/(1[89]|2\d):\d\d–/).waitFor();
  await page.mouse.move(language === 'he' ? 2 : 388, y, { steps: 3 });
  await page
    .locator('[data-testid^="calendar-column/2027-01-12"]')
    .first()
    .waitFor({ state: 'detached' });
  await page.mouse.move(x, y);
  // The scroll offset varies between runs, so the free slot is located from the block above it.
  const previousBlock = page.getByRole('button', { name: /^(Ben Golan|בן גולן).*16:00–.*13/ });
  const bounds = await previousBlock.boundingBox();
  if (!bounds) throw new Error('the block above the free slot is not visible');
  await page.mouse.move(x, bounds.y + bounds.height + 12, { steps: 3 });
  await page.mouse.up();
}

export const calendarScenes: Scene[] = [
  { name: 'day', devices, steps: (context) => selectView(context, 'day') },
  { name: 'week', devices, steps: (context) => selectView(context, 'week') },
  { name: 'list', steps: (context) => selectView(context, 'list') },
  { name: 'move', steps: dragToLaterTime },
  { name: 'move-to-next-day', devices: ['phone'], steps: dragToNextDay },
  { name: 'month', steps: ({ tap, t }) => tap(t('calendar.goToDate')) },
  { name: 'options', steps: ({ tap, t }) => tap(t('calendar.options')) },
  {
    name: 'closed',
    route: { name: 'Calendar', params: { date: '2027-01-23' } },
    steps: (context) => selectView(context, 'day'),
  },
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
