import type { Appointment, Calendar, Session } from '@/services/api/generated/api';

import type { StartRoute } from '../../app-launch';
import { createTestAppointment, createTestClient, createTestService } from '../../test-api';
import type { Scene, SceneContext } from '../screenshots/scene';
import { fillCalendar } from './calendar-scene-data';

type Predicate = (appointment: Appointment) => boolean;
type RouteFactory = (context: SceneContext) => Promise<StartRoute>;

const isRecurring: Predicate = ({ seriesId }) => seriesId !== undefined;
const hasSeveralItems: Predicate = ({ items }) => items.length > 1;
const hasHealthAlert: Predicate = (appointment) => appointment.hasHealthAlert;
const anyTime = /^\d\d:\d\d/;

async function findTodayAppointment(
  { api }: SceneContext,
  predicate: Predicate,
): Promise<Appointment> {
  const { appointments } = await api.get<Calendar>('/calendar?from=2027-01-12&to=2027-01-12');
  const appointment = appointments.find(predicate);
  if (!appointment) throw new Error(`no appointment of today matches ${String(predicate)}`);
  return appointment;
}

function routeToAppointment(
  name: 'AppointmentSheet' | 'EditAppointment',
  predicate: Predicate,
): RouteFactory {
  return async (context) => ({
    name,
    params: { appointmentId: (await findTodayAppointment(context, predicate)).id },
  });
}

const routeToFilledForm: RouteFactory = async (context) => {
  const { clientId } = await findTodayAppointment(context, isRecurring);
  return { name: 'NewAppointment', params: { clientId, date: '2027-01-20', startMinute: 720 } };
};

/** Books today at 10:30 in the scene's own business. */
async function createAppointment({ api, language }: SceneContext): Promise<Appointment> {
  const isHebrew = language === 'he';
  const { membership } = await api.get<Required<Session>>('/session');
  const service = await createTestService(api, {
    name: isHebrew ? 'תספורת' : 'Haircut',
    depositAgorot: 5000,
  });
  const client = await createTestClient(api, { name: isHebrew ? 'נועה כהן' : 'Noa Cohen' });
  return createTestAppointment(
    { ...api, email: '', staffId: membership.staffId },
    { clientId: client.id, serviceId: service.id, startsAt: '2027-01-12T10:30:00+02:00' },
  );
}

function routeToOwnForm(startMinute: number): RouteFactory {
  return async (context) => ({
    name: 'NewAppointment',
    params: { clientId: (await createAppointment(context)).clientId, startMinute },
  });
}

function routeToChangedSheet(
  change: (context: SceneContext, path: string) => Promise<unknown>,
): RouteFactory {
  return async (context) => {
    const { id } = await createAppointment(context);
    await context.api.post(`/appointments/${id}/deposit`, {
      method: 'bit',
      amountAgorot: 5000,
      reference: '48213',
    });
    await change(context, `/appointments/${id}`);
    return { name: 'AppointmentSheet', params: { appointmentId: id } };
  };
}

const submitForm: Scene['steps'] = ({ tap, t }) =>
  tap(new RegExp(`^${t('appointment.form.book')}$`));

const formScenes: Scene[] = [
  { name: 'new-empty', route: { name: 'NewAppointment' } },
  { name: 'new-invalid', route: { name: 'NewAppointment' }, steps: submitForm },
  { name: 'new-filled', route: routeToFilledForm },
  {
    name: 'new-first-visit',
    login: 'emptyBusiness',
    prepare: (context) => fillCalendar(context, 1, []),
    route: { name: 'NewAppointment', params: { startMinute: 720 } },
    steps: async ({ tap, t, language }) => {
      await tap(t('appointment.form.chooseClient'));
      await tap(language === 'he' ? 'אבי פרץ' : 'Avi Peretz');
    },
  },
  {
    name: 'new-loading',
    route: routeToFilledForm,
    prepare: ({ hangRequests }) => hangRequests(/^\/clients\/./),
  },
  {
    name: 'new-error-times',
    route: routeToFilledForm,
    prepare: ({ failRequests }) => failRequests('/slots'),
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'new-no-times',
    route: routeToFilledForm,
    steps: ({ tap }) => tap(/, .*\b23\b/),
  },
  {
    name: 'new-discard',
    route: routeToFilledForm,
    steps: async ({ tap, t }) => {
      await tap(anyTime);
      await tap(t('common.close'));
    },
  },
  {
    name: 'new-loading-times',
    route: routeToFilledForm,
    prepare: ({ hangRequests }) => hangRequests('/slots'),
  },
  { name: 'new-offline', route: routeToFilledForm, steps: ({ goOffline }) => goOffline() },
  {
    name: 'new-service',
    route: routeToFilledForm,
    steps: ({ tap, t }) => tap(t('appointment.form.sameAsLastTime')),
  },
  {
    name: 'new-other-date',
    route: routeToFilledForm,
    steps: ({ tap, t }) => tap(t('appointment.time.other')),
  },
  {
    name: 'new-note',
    route: routeToFilledForm,
    steps: ({ tap, t }) => tap(t('appointment.note.hint')),
  },
  { name: 'new-conflict', login: 'emptyBusiness', route: routeToOwnForm(660), steps: submitForm },
  {
    name: 'new-outside-hours',
    login: 'emptyBusiness',
    route: routeToOwnForm(1230),
    steps: submitForm,
  },
  {
    name: 'new-deposit',
    login: 'emptyBusiness',
    route: routeToOwnForm(720),
    steps: ({ tap, t }) => tap(t('appointment.deposit.waive.label')),
  },
  {
    name: 'rebook',
    route: routeToAppointment('AppointmentSheet', hasSeveralItems),
    steps: async ({ tap, t }) => {
      await tap(t('appointment.sheet.rebook'));
      await tap(anyTime);
    },
  },
  {
    name: 'edit-recurrence',
    route: routeToAppointment('EditAppointment', hasSeveralItems),
    steps: ({ tap, t }) => tap(t('appointment.recurrence.none.hint')),
  },
  {
    name: 'edit-scope',
    route: routeToAppointment('EditAppointment', isRecurring),
    steps: ({ tap, t }) => tap(t('common.save')),
  },
  {
    name: 'edit-outdated',
    login: 'emptyBusiness',
    prepare: createAppointment,
    route: routeToAppointment('EditAppointment', Boolean),
    steps: async (context) => {
      const { id } = await findTodayAppointment(context, Boolean);
      await context.api.put(`/appointments/${id}/status`, { status: 'confirmed' });
      await context.tap(context.t('common.save'));
    },
  },
];

const sheetRoute = routeToAppointment('AppointmentSheet', hasHealthAlert);

// The sheet shows the calendar's copy of the appointment if there is one.
const sheetDataPaths = /^\/(appointments\/|calendar$)/;

const sheetScenes: Scene[] = [
  { name: 'sheet', route: sheetRoute },
  {
    name: 'sheet-loading',
    route: sheetRoute,
    prepare: ({ hangRequests }) => hangRequests(sheetDataPaths),
  },
  {
    name: 'sheet-error',
    route: sheetRoute,
    prepare: ({ failRequests }) => failRequests(sheetDataPaths),
  },
  { name: 'sheet-offline', route: sheetRoute, steps: ({ goOffline }) => goOffline() },
  {
    name: 'sheet-several-services',
    route: routeToAppointment('AppointmentSheet', hasSeveralItems),
  },
  {
    name: 'sheet-requested',
    route: routeToAppointment('AppointmentSheet', ({ status }) => status === 'requested'),
  },
  {
    name: 'sheet-completed',
    route: routeToAppointment('AppointmentSheet', ({ status }) => status === 'completed'),
  },
  {
    name: 'sheet-staff-role',
    login: 'staff',
    route: routeToAppointment('AppointmentSheet', ({ isEditable }) => isEditable),
  },
  {
    name: 'sheet-cancelled',
    login: 'emptyBusiness',
    route: routeToChangedSheet(({ api }, path) =>
      api.post(`${path}/cancellation`, { reason: 'business', scope: 'single' }),
    ),
  },
  {
    name: 'sheet-no-show',
    login: 'emptyBusiness',
    route: routeToChangedSheet(({ api }, path) => api.put(`${path}/status`, { status: 'no_show' })),
  },
  {
    name: 'confirm-no-show',
    route: sheetRoute,
    steps: ({ tap, t }) => tap(t('appointment.statuses.no_show')),
  },
  {
    name: 'confirm-cancellation',
    route: routeToAppointment('AppointmentSheet', isRecurring),
    steps: ({ tap, t }) => tap(t('appointment.cancel.action')),
  },
];

export const appointmentScenes: Scene[] = [...formScenes, ...sheetScenes];
