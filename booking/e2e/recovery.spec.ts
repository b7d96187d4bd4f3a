import { expect, test } from './support/fixtures';

test('rejects 10:30 once someone else has booked 10:00 to 11:00', async ({
  page,
  bookingPage,
  business,
}) => {
  await bookingPage.goToReview('haircut', { time: '10:30' });
  await business.bookOtherClient();

  await bookingPage.clickButton('Book appointment');

  await expect(bookingPage.getHeading()).toHaveText('When suits you?');
  await expect(page.getByRole('alert')).toContainText('Slot just taken');
  await expect(bookingPage.getRadio('10:30')).toBeHidden();
  expect(await business.listAppointments()).toMatchObject([{ clientName: 'Other Client' }]);
});

test('keeps the details and the health form when the slot is taken', async ({
  bookingPage,
  business,
}) => {
  await bookingPage.goToHealthForm();
  await bookingPage.fillHealthForm();
  await business.bookOtherClient();
  await bookingPage.clickButton('Sign and book');

  await bookingPage.chooseSlot('12:00');
  await bookingPage.clickButton('Continue');
  await bookingPage.clickButton('Continue');
  await bookingPage.clickButton('Sign and book');

  await expect(bookingPage.getHeading()).toHaveText('You’re booked');
});

test('keeps the details when the verification expires', async ({
  page,
  bookingPage,
  business,
  server,
}) => {
  await bookingPage.goToReview();
  await server.setClock('2027-01-12T13:00:00+02:00');
  await bookingPage.clickButton('Book appointment');
  await expect(page.getByRole('alert')).toContainText('verify your phone again');

  await bookingPage.verifyPhone();
  await bookingPage.confirmBooking();

  expect(await business.listAppointments()).toMatchObject([{ clientName: 'Noa Cohen' }]);
});

test('keeps the step and the typed details after a reload', async ({ page, bookingPage }) => {
  await bookingPage.goToDetails();
  await bookingPage.fillDetails();

  await page.reload();

  await expect(page.getByLabel('Full name')).toHaveValue('Noa Cohen');
});

test('keeps each choice after Back navigation', async ({ page, bookingPage }) => {
  await bookingPage.goToReview();

  await page.goBack();
  await expect(page.getByLabel('Full name')).toHaveValue('Noa Cohen');
  await page.goBack();
  await expect(bookingPage.getRadio('10:00')).toBeChecked();
  await page.goBack();
  await expect(page.getByRole('checkbox', { name: 'Cut & style' })).toBeChecked();
});

test('starts a new booking on Back from the confirmation', async ({ page, bookingPage }) => {
  await bookingPage.bookService();

  await page.goBack();

  await expect(bookingPage.getButton('Choose a time')).toBeDisabled();
});

test('books once when a request is repeated after its response was lost', async ({
  page,
  bookingPage,
  business,
}) => {
  await bookingPage.goToReview();
  await page.route('**/public/bookings', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await bookingPage.clickButton('Book appointment');
  await expect(page.getByRole('alert')).toContainText('You’re offline');

  await bookingPage.confirmBooking();

  expect(await business.listAppointments()).toHaveLength(1);
});

test('disables sending while offline', async ({ page, context, bookingPage }) => {
  await bookingPage.goToDetails();

  await context.setOffline(true);

  await expect(page.getByRole('alert')).toHaveText('You’re offline');
  await expect(bookingPage.getButton('Send code')).toBeDisabled();
});

test('stays usable when a prefetched chunk fails to download', async ({ page, bookingPage }) => {
  await page.route('**/link-flow-*.js', (route) => route.abort());

  await Promise.all([page.waitForEvent('requestfailed'), bookingPage.goToDetails()]);

  await expect(bookingPage.getHeading()).toHaveText('Your details');
});

test('returns to the services when the chosen one was archived', async ({
  page,
  bookingPage,
  business,
}) => {
  await bookingPage.goToReview();
  await business.owner.delete(`/services/${business.serviceIds.haircut}`);

  await bookingPage.clickButton('Book appointment');

  await expect(page.getByRole('alert')).toContainText('no longer available');
  await expect(page.getByRole('checkbox')).toHaveCount(3);
});
