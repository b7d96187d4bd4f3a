import type { Client } from '@/api/generated/schema';

import { expect, test } from './support/fixtures';
import type { TestBusiness } from './support/test-business';

async function getBookedClient(business: TestBusiness): Promise<Client> {
  const [appointment] = await business.listAppointments();
  return business.getClient(appointment!.clientId);
}

test('puts an online booking on the calendar at the business’s time', async ({
  page,
  bookingPage,
  business,
}) => {
  await bookingPage.bookService();

  await expect(bookingPage.getHeading()).toHaveText('You’re booked');
  await expect(page.getByText(/Thu, Jan 14 · .10:00–11:00/)).toBeVisible();
  expect(await business.listAppointments()).toMatchObject([
    {
      clientName: 'Noa Cohen',
      clientPhone: business.clientPhone,
      source: 'online',
      items: [{ startMinute: 600 }],
    },
  ]);
});

test('books several services, each with its own staff member', async ({
  page,
  bookingPage,
  business,
}) => {
  await bookingPage.goToTimes('haircut', 'blowDry');
  await page.getByRole('radiogroup', { name: 'Cut & style' }).getByLabel('Yossi').check();
  await page.getByRole('radiogroup', { name: 'Blow-dry' }).getByLabel('Dana').check();
  await bookingPage.chooseSlot();
  await bookingPage.clickButton('Continue');
  await bookingPage.fillDetails();
  await bookingPage.verifyPhone();

  await bookingPage.confirmBooking();

  const [appointment] = await business.listAppointments();
  expect(appointment?.items).toMatchObject([
    { serviceName: 'Cut & style', startMinute: 600, priceAgorot: 190_00 },
    { serviceName: 'Blow-dry', startMinute: 660, staffId: business.owner.staffId },
  ]);
});

test('shows an invalid phone at its field', async ({ page, bookingPage }) => {
  await bookingPage.goToDetails();
  await bookingPage.fillDetails();
  await bookingPage.fillPhone('050-234567');

  await bookingPage.clickButton('Send code');

  await expect(page.getByLabel('Mobile number')).toHaveAccessibleDescription(/valid phone number/);
  await expect(page.getByLabel('Mobile number')).toBeFocused();
});

test('shows a wrong code at its field', async ({ page, bookingPage }) => {
  await bookingPage.goToDetails();
  await bookingPage.fillDetails();

  await bookingPage.fillWrongCode();

  await expect(page.getByLabel('6-digit code')).toHaveAccessibleDescription(/isn’t right/);
});

test('accepts a code that was sent again', async ({ page, bookingPage }) => {
  await page.clock.install();
  await bookingPage.goToDetails();
  await bookingPage.fillDetails();
  await bookingPage.requestCode();
  await expect(page.getByRole('button', { name: 'Send a new code in' })).toBeDisabled();
  await page.clock.fastForward('00:30');

  await bookingPage.clickButton('Send a new code');
  await page.getByText('A new code is on its way').waitFor();
  await bookingPage.fillCode(await bookingPage.waitForCode());

  await expect(bookingPage.getHeading()).toHaveText('Check and book');
});

test('leaves a client out of marketing by default', async ({ bookingPage, business }) => {
  await bookingPage.bookService();

  expect(await getBookedClient(business)).toMatchObject({ marketingOptIn: false });
});

test('opts a client in to marketing when they tick the box', async ({
  page,
  bookingPage,
  business,
}) => {
  await bookingPage.goToReview();

  await page.getByLabel('Send me offers').check();
  await bookingPage.confirmBooking();

  expect(await getBookedClient(business)).toMatchObject({ marketingOptIn: true });
});

test('books for the chosen client of a shared phone', async ({ bookingPage, business }) => {
  await business.createClient();
  const relative = await business.createClient({ name: 'Tamar Cohen' });
  await bookingPage.goToReview();

  await bookingPage.getRadio('Tamar Cohen').check();
  await bookingPage.confirmBooking();

  expect(await business.listAppointments()).toMatchObject([{ clientId: relative.id }]);
});

test('books for a new person on a known phone', async ({ bookingPage, business }) => {
  await business.createClient();
  await bookingPage.goToReview('haircut', { name: 'Tamar Cohen' });
  await expect(bookingPage.getRadio('Someone else')).toBeChecked();

  await bookingPage.confirmBooking();

  expect(await business.listAppointments()).toMatchObject([{ clientName: 'Tamar Cohen' }]);
});

test('asks a blocked client to call', async ({ bookingPage, business }) => {
  await business.blockClient(await business.createClient());
  await bookingPage.goToReview();

  await bookingPage.clickButton('Book appointment');

  await expect(bookingPage.getHeading()).toHaveText('Please call us to book');
  expect(await business.listAppointments()).toEqual([]);
});
