import { createTestBusiness, createTestService, createTestStaff } from '../../../dev/test-api';
import type { Scenes } from './scene';

export const bookingScenes: Scenes = {
  services: ({ bookingPage }) => bookingPage.openServices(),
  async 'services-selected'({ page, bookingPage }) {
    await bookingPage.openServices();
    await page.getByRole('checkbox', { name: bookingPage.names.highlights }).check();
    await page.getByRole('checkbox', { name: bookingPage.names.blowDry }).check();
    await page.getByText(bookingPage.texts.services.openingHours).click();
  },
  async 'services-long-names'({ page, bookingPage, business: { owner } }) {
    const { business, address, highlights, rootColor, haircut, hair } = bookingPage.names;
    const name = `${highlights}, ${rootColor}, ${haircut} (Olaplex No. 2)`;
    await owner.put('/business/profile', {
      ...owner.business.profile,
      name: `${business} Hair & Beauty, ${address}`,
    });
    await createTestService(owner, {
      name,
      category: hair,
      durationMinutes: 285,
      priceAgorot: 1_249_90,
      depositAgorot: 300_00,
    });
    for (const category of [highlights, rootColor, haircut])
      await createTestService(owner, { category });
    await bookingPage.openServices();
    await page.getByRole('checkbox', { name }).check();
  },
  async 'services-returning'({ page, bookingPage, business }) {
    await business.createAppointment();
    await bookingPage.verifyBeforeChoosing();
    await page.getByText(bookingPage.texts.services.rebooking.action).waitFor();
  },
  async 'services-empty'({ page, bookingPage: { names }, business: { server, language } }) {
    const owner = await createTestBusiness(server, {
      name: names.business,
      address: names.address,
      language,
    });
    await page.goto(`/book/${owner.business.profile.slug}`);
  },
  'unknown-slug': ({ page }) => page.goto('/book/no-such-business'),
  async time({ bookingPage }) {
    await bookingPage.goToTimes('highlights');
    await bookingPage.chooseSlot();
  },
  async 'time-month'({ bookingPage }) {
    await bookingPage.goToTimes('highlights');
    await bookingPage.clickButton(bookingPage.texts.time.month.show);
  },
  async 'time-several-services'({ bookingPage, business }) {
    for (const name of [bookingPage.names.client, bookingPage.names.relative])
      await createTestStaff(business.owner, { name });
    await bookingPage.goToTimes('highlights', 'haircut');
    await bookingPage.chooseSlot();
  },
  async 'time-no-slots'({ bookingPage }) {
    await bookingPage.goToTimes('haircut');
    await bookingPage.getRadio(/ 16\b/).check();
  },
  async 'time-loading'({ page, bookingPage }) {
    await page.route('**/available-dates', () => {});
    await bookingPage.goToTimes('haircut');
    await page.getByRole('heading', { name: bookingPage.texts.time.title }).waitFor();
  },
  async 'time-unreachable'({ page, bookingPage }) {
    await page.route('**/available-dates', (route) => route.abort());
    await bookingPage.goToTimes('haircut');
    await page.getByRole('alert').waitFor();
  },
  async 'time-slot-taken'({ page, bookingPage, business }) {
    await bookingPage.goToReview();
    await business.bookOtherClient();
    await bookingPage.clickButton(bookingPage.texts.review.booking.action);
    await page.waitForURL(/\/time$/);
  },
  details: ({ bookingPage }) => bookingPage.goToDetails(),
  async 'details-invalid'({ bookingPage }) {
    await bookingPage.goToDetails();
    await bookingPage.clickButton(bookingPage.texts.details.sendCode);
  },
  async 'details-offline'({ page, bookingPage }) {
    await bookingPage.goToDetails();
    await bookingPage.fillDetails();
    await page.context().setOffline(true);
    await page.getByRole('alert').waitFor();
  },
  async 'code-wrong'({ page, bookingPage }) {
    await bookingPage.goToDetails();
    await bookingPage.fillDetails();
    await bookingPage.fillWrongCode();
    await page.getByRole('alert').waitFor();
  },
  review: ({ bookingPage }) => bookingPage.goToReview('highlights'),
  async 'review-family'({ bookingPage, business }) {
    await business.createClient();
    await business.createClient({ name: bookingPage.names.relative });
    await bookingPage.goToReview();
  },
  async blocked({ page, bookingPage, business }) {
    await business.blockClient(await business.createClient());
    await bookingPage.goToReview();
    await bookingPage.clickButton(bookingPage.texts.review.booking.action);
    await page.waitForURL(/\/call-us$/);
  },
  async 'health-form'({ bookingPage }) {
    await bookingPage.goToHealthForm();
    await bookingPage.fillHealthForm();
  },
  booked: ({ bookingPage }) => bookingPage.bookService(),
  waitlist: ({ bookingPage }) => bookingPage.goToWaitlist(),
  async 'waitlist-joined'({ bookingPage }) {
    await bookingPage.goToWaitlist();
    await bookingPage.joinWaitlist();
  },
  async 'privacy-dialog'({ page, bookingPage }) {
    await bookingPage.openServices();
    await bookingPage.clickButton(bookingPage.texts.common.privacy);
    await page.getByRole('dialog').waitFor();
  },
  async 'accessibility-dialog'({ page, bookingPage }) {
    await bookingPage.openServices();
    await bookingPage.clickButton(bookingPage.texts.common.accessibility);
    await page.getByRole('dialog').waitFor();
  },
};
