import { expect, test } from './support/fixtures';

test('names the business and its phone in the privacy statement', async ({ page, bookingPage }) => {
  await bookingPage.openServices();

  await bookingPage.clickButton('Privacy');

  await expect(page.getByRole('dialog')).toContainText(/Call Studio Dana on 050\D+234\D+5678/);
});

test('opens a statement on a page that has no business', async ({ page, bookingPage }) => {
  await page.goto('/book/no-such-business');

  await bookingPage.clickButton('Accessibility');

  await expect(page.getByRole('dialog')).toContainText('call the business.');
});

test('opens a long statement at its title, with Close in view', async ({ page, bookingPage }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await bookingPage.openServices();

  await bookingPage.clickButton('Privacy');

  await expect(page.getByRole('heading', { name: 'Privacy statement' })).toBeInViewport();
  await expect(bookingPage.getButton('Close')).toBeInViewport();
});

test('closes a statement on a tap outside it', async ({ page, bookingPage }) => {
  await bookingPage.openServices();
  await bookingPage.clickButton('Privacy');
  await page.getByRole('dialog').waitFor();

  await page.mouse.click(10, 10);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('keeps the page when a statement fails to download', async ({ page, bookingPage }) => {
  await page.route('**/statement-dialog-*.js', (route) => route.abort());
  await bookingPage.openServices();

  await bookingPage.clickButton('Privacy');

  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await expect(bookingPage.getHeading()).toHaveText('Studio Dana');
});
