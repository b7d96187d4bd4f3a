import type { SceneContext, Scenes } from './scene';

async function openOffer({ bookingPage, business }: SceneContext): Promise<void> {
  await business.sendOffer('highlights');
  await bookingPage.openLink('waitlist_offer');
}

async function openForm({ bookingPage, business }: SceneContext): Promise<void> {
  await business.sendFormRequest();
  await bookingPage.openLink('form_request');
}

async function openOptOut({ bookingPage, business }: SceneContext): Promise<void> {
  await business.sendBirthdayGreeting();
  await bookingPage.openLink('birthday');
}

export const linkScenes: Scenes = {
  offer: openOffer,
  async 'offer-declined'(context) {
    await openOffer(context);
    await context.bookingPage.clickButton(context.bookingPage.texts.offer.decline);
  },
  async 'offer-expired'(context) {
    await openOffer(context);
    await context.business.server.setClock('2027-01-12T12:00:00+02:00');
    await context.page.reload();
  },
  async 'offer-accepted'(context) {
    await openOffer(context);
    await context.bookingPage.clickButton(context.bookingPage.texts.offer.accept);
    await context.page.waitForURL(/\/booked$/);
    await context.bookingPage.openLink('waitlist_offer');
  },
  async 'offer-withdrawn'(context) {
    await openOffer(context);
    await context.business.bookOtherClient();
    await context.page.reload();
  },
  async 'form-link-privacy-dialog'(context) {
    await openForm(context);
    await context.bookingPage.clickButton(context.bookingPage.texts.form.privacyAction);
  },
  async 'form-link-invalid'(context) {
    await openForm(context);
    await context.bookingPage.clickButton(context.bookingPage.texts.form.typeInstead);
    await context.bookingPage.clickButton(context.bookingPage.texts.form.signAndSend);
  },
  async 'form-link-signed'(context) {
    await openForm(context);
    await context.bookingPage.fillHealthForm();
    await context.bookingPage.clickButton(context.bookingPage.texts.form.signAndSend);
  },
  'opt-out': openOptOut,
  async 'opt-out-done'(context) {
    await openOptOut(context);
    await context.bookingPage.clickButton(context.bookingPage.texts.optOut.action);
  },
  async receipt({ bookingPage, business }) {
    await business.createSale();
    await bookingPage.openLink('receipt');
  },
  async 'receipt-voided'({ page, business }) {
    const sale = await business.createSale();
    const linkPath = await business.waitForLink('receipt');
    await business.owner.post(`/payments/${sale.id}/void`);
    await page.goto(linkPath);
  },
};
