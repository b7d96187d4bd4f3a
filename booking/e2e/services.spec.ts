import { createTestBusiness, createTestService } from '../../dev/test-api';
import { expect, test } from './support/fixtures';

test('lists the service of a newly set up business', async ({ page, server }) => {
  const owner = await createTestBusiness(server);
  await createTestService(owner);

  await page.goto(`/book/${owner.business.profile.slug}`);

  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Haircut 1 h ₪200');
});

test('offers a phone call when the business has no services', async ({ page, server }) => {
  const owner = await createTestBusiness(server);

  await page.goto(`/book/${owner.business.profile.slug}`);

  await expect(page.getByRole('link', { name: 'Call 050-234-5678' })).toHaveAttribute(
    'href',
    'tel:+972502345678',
  );
});

test('explains an unknown slug', async ({ page, bookingPage }) => {
  const response = await page.goto('/book/no-such-business');

  expect(response?.status()).toBe(404);
  await expect(bookingPage.getHeading()).toHaveText('We can’t find this page');
});

test('keeps markup in a business name as text, in the page and its link preview', async ({
  page,
  server,
}) => {
  const name = 'Dana "D" </script><b>& Co';
  const owner = await createTestBusiness(server, { name });

  await page.goto(`/book/${owner.business.profile.slug}`);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', name);
});

test('shows the services without an API request', async ({ page, bookingPage }) => {
  await page.route('**/public/**', (route) => route.abort());

  await bookingPage.openServices();

  await expect(page.getByRole('checkbox')).toHaveCount(4);
});

test('receives its script precompressed with Brotli', async ({ page, bookingPage }) => {
  const [response] = await Promise.all([page.waitForResponse(/\.js$/), bookingPage.openServices()]);

  expect(response.headers()['content-encoding']).toBe('br');
});

test('totals services from different categories', async ({ page, bookingPage }) => {
  await bookingPage.openServices();

  await page.getByRole('checkbox', { name: 'Cut & style' }).check();
  await bookingPage.getRadio('Nails').check();
  await page.getByRole('checkbox', { name: 'Gel manicure' }).check();

  await expect(page.getByRole('status')).toHaveText(
    'from ₪3502 h 15 min · Cut & style + Gel manicure',
  );
});

test('marks the business’s current day in the opening hours', async ({ page, bookingPage }) => {
  await bookingPage.openServices();

  await page.getByText('Opening hours').click();

  await expect(page.locator('[aria-current=date]')).toHaveText(/^Tuesday.09:00–19:00/);
});

test('remembers a switch to Hebrew after a reload', async ({ page, bookingPage }) => {
  await bookingPage.openServices();

  await bookingPage.clickButton('עברית');
  await page.reload();

  await expect(bookingPage.getButton('בחירת מועד')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});

test('books the same again for a client who verifies first', async ({ bookingPage, business }) => {
  await business.createAppointment({ service: 'blowDry', startsAt: '2027-01-05T10:00:00+02:00' });
  await bookingPage.verifyBeforeChoosing();

  await bookingPage.clickButton('Book the same again');
  await bookingPage.chooseSlot();
  await bookingPage.clickButton('Continue');
  await bookingPage.confirmBooking();

  expect(await business.listAppointments()).toMatchObject([
    {
      clientName: 'Noa Cohen',
      items: [{ serviceName: 'Blow-dry', staffId: business.owner.staffId }],
    },
  ]);
});
