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
  async 'services-limit'({ page, bookingPage, business: { owner } }) {
    const { hair, manicure, blowDry } = bookingPage.names;
    for (const name of [manicure, `${blowDry} XL`])
      await createTestService(owner, { name, category: hair });
    await bookingPage.openServices();
    for (let index = 0; index < 5; index++) await page.getByRole('checkbox').nth(index).check();
  },
  async 'services-removed'({ page, bookingPage, business }) {
    await bookingPage.goToTimes('haircut');
    await business.owner.delete(`/services/${business.serviceIds.haircut}`);
    await page.reload();
    await page.getByRole('alert').waitFor();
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
  async 'details-rebooking'({ bookingPage }) {
    await bookingPage.openServices();
    await bookingPage.clickButton(bookingPage.texts.services.rebooking.prompt);
  },
  async 'details-verification-expired'({ page, bookingPage, business }) {
    await bookingPage.goToReview();
    await business.server.setClock('2027-01-12T13:00:00+02:00');
    await bookingPage.clickButton(bookingPage.texts.review.booking.action);
    await page.waitForURL(/\/details$/);
  },
  async code({ page, bookingPage }) {
    await bookingPage.goToDetails();
    await bookingPage.fillDetails();
    await bookingPage.requestCode();
    await page.waitForURL(/\/code$/);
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
  async 'review-loading'({ page, bookingPage }) {
    await bookingPage.goToReview();
    await page.route('**/public/bookings', () => {});
    await bookingPage.clickButton(bookingPage.texts.review.booking.action);
  },
  async 'review-unreachable'({ page, bookingPage }) {
    await bookingPage.goToReview();
    await page.route('**/public/bookings', (route) => route.abort());
    await bookingPage.clickButton(bookingPage.texts.review.booking.action);
    await page.getByRole('alert').waitFor();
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
  async 'waitlist-review'({ bookingPage }) {
    await bookingPage.goToWaitlist();
    await bookingPage.goToWaitlistReview();
  },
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
