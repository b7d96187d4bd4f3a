import type { Slot } from '@/api/generated/schema';

import { createTestStaff } from '../../dev/test-api';
import { expect, test } from './support/fixtures';
import { thursday } from './support/test-business';

test('opens on the first day that has a slot', async ({ bookingPage, server }) => {
  await server.setClock('2027-01-15T15:00:00+02:00');

  await bookingPage.goToTimes('haircut');

  await expect(bookingPage.getRadio('Sun, Jan 17')).toBeChecked();
});

test('lists every slot once, with the recommended ones first', async ({
  page,
  bookingPage,
  business,
}) => {
  const slots = await business.owner.post<Slot[]>(
    `/public/businesses/${business.owner.business.profile.slug}/slots`,
    {
      date: thursday,
      items: [{ serviceId: business.serviceIds.haircut }],
    },
  );
  await bookingPage.goToTimes('haircut');

  await bookingPage.getRadio('Thu, Jan 14').check();

  await expect(bookingPage.getRadio(/^\d\d:\d\d$/)).toHaveCount(slots.length);
  await expect(page.getByRole('group').first()).toHaveText('Recommended09:0018:00');
});

test('reaches the last bookable date through the month view', async ({ bookingPage, business }) => {
  await business.owner.put('/business/booking-rules', {
    ...business.owner.business.bookingRules,
    maxAdvanceDays: 70,
  });
  await bookingPage.goToTimes('haircut');
  await bookingPage.clickButton('Month');
  await bookingPage.waitUntilLoaded();

  await bookingPage.clickButton('Next month');
  await bookingPage.clickButton('Next month');

  await expect(bookingPage.getRadio(/^Tue, Mar 23$/)).toBeEnabled();
  await expect(bookingPage.getRadio('Wed, Mar 24')).toBeDisabled();
  await expect(bookingPage.getButton('Next month')).toBeDisabled();
});

test('navigates from a day without slots to the next day with one', async ({ bookingPage }) => {
  await bookingPage.goToTimes('haircut');
  await bookingPage.getRadio('Sat, Jan 16, no free times').check();

  await bookingPage.clickButton('Go to Sun, Jan 17');

  await expect(bookingPage.getRadio('Sun, Jan 17')).toBeChecked();
});

test('names the free staff member and their price for "Anyone"', async ({
  page,
  bookingPage,
  business,
}) => {
  await business.bookOtherClient();
  await bookingPage.goToTimes('haircut');

  await bookingPage.chooseSlot();

  await expect(page.getByRole('status')).toContainText('₪190 · with Yossi');
});

test('scrolls the chosen staff member into view after a reload', async ({
  page,
  bookingPage,
  business,
}) => {
  for (const name of ['Shira Levi', 'Maya Katz']) await createTestStaff(business.owner, { name });
  await bookingPage.goToTimes('haircut');
  const lastRadio = page.getByRole('radiogroup', { name: 'Cut & style' }).getByRole('radio').last();
  await lastRadio.check();

  await page.reload();

  await expect(lastRadio).toBeInViewport();
});

test('retries after the server was unreachable', async ({ page, bookingPage }) => {
  await page.route('**/available-dates', (route) => route.abort(), { times: 1 });
  await bookingPage.goToTimes('haircut');
  await expect(page.getByRole('alert')).toContainText('You’re offline');

  await bookingPage.clickButton('Try again');

  await expect(bookingPage.getRadio('Tue, Jan 12')).toBeChecked();
});

test.describe('in Hebrew', () => {
  test.use({ language: 'he' });

  test('puts Sunday at the right of the week', async ({ bookingPage }) => {
    await bookingPage.goToTimes('haircut');

    const sunday = await bookingPage.getRadio(/ 10 /).boundingBox();
    const monday = await bookingPage.getRadio(/ 11 /).boundingBox();

    expect(sunday!.x).toBeGreaterThan(monday!.x);
  });
});
