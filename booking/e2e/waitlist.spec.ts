import { expect, test } from './support/fixtures';
import { createPhone } from './support/test-business';

test('joins the waitlist for a range of dates', async ({ page, bookingPage, business }) => {
  await bookingPage.goToWaitlist();
  await page.getByLabel('Until').selectOption('Sun, Jan 17');

  await bookingPage.joinWaitlist();

  await expect(bookingPage.getHeading()).toHaveText('You’re on the waitlist');
  expect(await business.listWaitlistEntries()).toMatchObject([
    {
      clientName: 'Noa Cohen',
      serviceName: 'Cut & style',
      dateFrom: '2027-01-14',
      dateTo: '2027-01-17',
    },
  ]);
});

test('offers a freed slot to the first entry, and after 60 minutes to the second', async ({
  page,
  bookingPage,
  business,
  server,
}) => {
  const secondPhone = createPhone();
  const appointment = await business.bookOtherClient();
  await business.addToWaitlist(await business.createClient());
  await business.addToWaitlist(
    await business.createClient({ name: 'Shira Levi', phone: secondPhone }),
  );

  await business.cancelAppointment(appointment);
  await bookingPage.openLink('waitlist_offer');
  await expect(bookingPage.getHeading()).toHaveText('A time just opened up');
  expect(await business.listWaitlistEntries()).toMatchObject([
    { status: 'offered' },
    { offers: [] },
  ]);

  await server.setClock('2027-01-12T11:55:00+02:00');
  await page.reload();
  await expect(bookingPage.getHeading()).toHaveText('This offer has ended');
  await bookingPage.openLink('waitlist_offer', secondPhone);
  await expect(bookingPage.getHeading()).toHaveText('A time just opened up');
});

test.describe('with an offer', () => {
  test.beforeEach(async ({ page, bookingPage, business }) => {
    await page.clock.setFixedTime('2020-06-01T00:00:00Z');
    await business.sendOffer();
    await bookingPage.openLink('waitlist_offer');
    await bookingPage.waitUntilLoaded();
  });

  test('counts down from the server’s time', async ({ page }) => {
    await expect(page.getByRole('timer')).toHaveText('This offer ends in 60:00');
  });

  test('books the slot on acceptance', async ({ bookingPage, business }) => {
    await bookingPage.clickButton('Book this time');

    await expect(bookingPage.getHeading()).toHaveText('You’re booked');
    expect(await business.listAppointments()).toMatchObject([{ clientName: 'Noa Cohen' }]);
  });

  test('keeps the entry waiting after a decline', async ({ bookingPage, business }) => {
    await bookingPage.clickButton('No, thanks');

    await expect(bookingPage.getHeading()).toHaveText('Thanks for letting us know');
    expect(await business.listWaitlistEntries()).toMatchObject([{ status: 'waiting' }]);
  });

  test('reports that another client booked the slot', async ({ page, bookingPage, business }) => {
    // Books after the click, because a poll before it would remove the button.
    await page.route('**/acceptance', async (route) => {
      await business.bookOtherClient();
      await route.continue();
    });

    await bookingPage.clickButton('Book this time');

    await expect(bookingPage.getHeading()).toHaveText('This time is no longer free');
  });
});
