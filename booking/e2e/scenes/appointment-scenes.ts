import type { SceneContext, Scenes } from './scene';

async function openAppointment(
  { bookingPage, business }: SceneContext,
  now?: string,
): Promise<void> {
  await business.recordDeposit(await business.createAppointment({ service: 'highlights' }));
  await business.waitForLink('confirmation');
  if (now) await business.server.setClock(now);
  await bookingPage.openLink('confirmation');
}

async function openReschedule(context: SceneContext): Promise<void> {
  await openAppointment(context);
  await context.bookingPage.clickButton(context.bookingPage.texts.appointment.reschedule);
  await context.bookingPage.chooseSlot('11:00');
}

async function openDeposit({ bookingPage, business }: SceneContext): Promise<void> {
  await business.addPaymentDetails();
  await business.createAppointment({ service: 'highlights', requestDeposit: true });
  await bookingPage.openLink('deposit_request');
}

export const appointmentScenes: Scenes = {
  appointment: (context) => openAppointment(context),
  async 'appointment-confirmed'(context) {
    await openAppointment(context);
    await context.bookingPage.clickButton(context.bookingPage.texts.appointment.confirmArrival);
  },
  'appointment-reschedule': openReschedule,
  async 'appointment-moved'(context) {
    await openReschedule(context);
    await context.page.getByRole('button', { name: '11:00' }).click();
    await context.page.waitForURL(/\/moved$/);
  },
  async 'appointment-cancel-dialog'(context) {
    await openAppointment(context);
    await context.bookingPage.clickButton(context.bookingPage.texts.appointment.cancel);
  },
  async 'appointment-cancelled'(context) {
    await openAppointment(context);
    await context.bookingPage.clickButton(context.bookingPage.texts.appointment.cancel);
    await context.bookingPage.clickButton(context.bookingPage.texts.cancellation.action);
  },
  async 'appointment-cancelled-by-business'({ page, business }) {
    const appointment = await business.createAppointment();
    const linkPath = await business.waitForLink('confirmation');
    await business.cancelAppointment(appointment, 'business');
    await page.goto(linkPath);
  },
  async 'appointment-no-show'({ page, business }) {
    const appointment = await business.createAppointment({ service: 'highlights' });
    await business.recordDeposit(appointment);
    const linkPath = await business.waitForLink('confirmation');
    await business.server.setClock('2027-01-14T10:30:00+02:00');
    await business.owner.put(`/appointments/${appointment.id}/status`, { status: 'no_show' });
    await page.goto(linkPath);
  },
  'appointment-inside-window': (context) => openAppointment(context, '2027-01-14T08:00:00+02:00'),
  'appointment-past': (context) => openAppointment(context, '2027-01-15T08:00:00+02:00'),
  async 'link-loading'(context) {
    await context.page.route('**/appointment', () => {});
    await openAppointment(context);
    await context.page.getByText(context.bookingPage.names.business).waitFor();
  },
  async 'link-unreachable'(context) {
    await context.page.route('**/appointment', (route) => route.abort());
    await openAppointment(context);
  },
  'link-expired': (context) => openAppointment(context, '2027-03-01T08:00:00+02:00'),
  deposit: openDeposit,
  async 'deposit-claimed'(context) {
    await openDeposit(context);
    await context.bookingPage.clickButton(context.bookingPage.texts.deposit.claim);
  },
  async 'deposit-hold-expired'(context) {
    await openDeposit(context);
    await context.business.server.setClock('2027-01-12T11:30:00+02:00');
    await context.page.reload();
  },
};
