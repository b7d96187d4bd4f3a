import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

test.beforeEach(async ({ bookingPage, business }) => {
  await business.createAppointment();
  await bookingPage.openLink('confirmation');
});

test('confirms arrival', async ({ bookingPage, business }) => {
  await bookingPage.clickButton('I’ll be there');

  await expect(bookingPage.getHeading()).toHaveText('Thanks for confirming');
  expect(await business.listAppointments()).toMatchObject([{ status: 'confirmed' }]);
});

test('reschedules to a time that overlaps the current one', async ({ bookingPage, business }) => {
  await bookingPage.clickButton('Reschedule');
  await bookingPage.chooseSlot('10:15');

  await bookingPage.clickButton('Move to Thu, Jan 14 at 10:15');

  await expect(bookingPage.getHeading()).toHaveText('Your appointment is moved');
  expect(await business.listAppointments()).toMatchObject([{ items: [{ startMinute: 615 }] }]);
});

test('removes a new time that was taken meanwhile', async ({ page, bookingPage, business }) => {
  await bookingPage.clickButton('Reschedule');
  await bookingPage.chooseSlot('15:00');
  await business.bookOtherClient({ startsAt: '2027-01-14T15:00:00+02:00' });

  await bookingPage.clickButton('Move to Thu, Jan 14 at 15:00');

  await expect(page.getByRole('alert')).toHaveText('Slot just taken');
  await expect(bookingPage.getRadio('15:00')).toBeHidden();
});

test('cancels after a confirmation', async ({ bookingPage, business }) => {
  await bookingPage.clickButton('Cancel');

  await bookingPage.clickButton('Cancel appointment');

  await expect(bookingPage.getHeading()).toHaveText('Your appointment is cancelled');
  expect(await business.listAppointments()).toEqual([]);
});

test('returns the focus to Cancel when Escape closes the dialog', async ({ page, bookingPage }) => {
  await bookingPage.getButton('Cancel').press('Enter');
  await page.getByRole('dialog').waitFor();

  await page.keyboard.press('Escape');

  await expect(bookingPage.getButton('Cancel')).toBeFocused();
});

test('downloads a calendar file', async ({ page, bookingPage }) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    bookingPage.clickButton('Add to calendar'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20270114T080000Z');
});

test('asks to call the business once the cancellation window starts', async ({
  page,
  bookingPage,
  server,
}) => {
  await bookingPage.clickButton('Cancel');
  await server.setClock('2027-01-13T10:01:00+02:00');

  await bookingPage.clickButton('Cancel appointment');

  await expect(page.getByRole('status')).toContainText('too close to the appointment');
  await expect(bookingPage.getButton('Call')).toBeVisible();
  await expect(bookingPage.getButton('Reschedule')).toBeHidden();
});

test('navigates from a past appointment to a new booking', async ({
  page,
  bookingPage,
  server,
}) => {
  await server.setClock('2027-01-14T11:00:00+02:00');
  await page.reload();
  await expect(bookingPage.getHeading()).toHaveText('This appointment has passed');

  await bookingPage.clickButton('Book a new appointment');

  await expect(page.getByRole('checkbox', { name: 'Cut & style' })).toBeVisible();
});

test('explains an expired link', async ({ page, bookingPage, server }) => {
  await server.setClock('2027-03-01T10:00:00+02:00');

  await page.reload();

  await expect(bookingPage.getHeading()).toHaveText('This link has expired');
});
