import { expect, test } from './support/fixtures';

test('frees the slot of a booking left unpaid for 30 minutes', async ({
  page,
  bookingPage,
  server,
}) => {
  await page.clock.install();
  await bookingPage.bookService('highlights');
  await expect(bookingPage.getHeading()).toHaveText('Pay the ₪50 deposit');

  await server.setClock('2027-01-12T11:26:00+02:00');

  await bookingPage.expectVisibleAfterPolling(
    page.getByRole('heading', { name: 'Your hold has ended' }),
  );
  await bookingPage.goToTimes('highlights');
  await bookingPage.getRadio('Dana').check();
  await bookingPage.getRadio('Thu, Jan 14').check();
  await expect(bookingPage.getRadio('10:00')).toBeVisible();
});

test('counts down on the server’s time when the device’s clock is wrong', async ({
  page,
  bookingPage,
  business,
  server,
}) => {
  await page.clock.setFixedTime('2020-06-01T00:00:00Z');
  await business.createAppointment({ service: 'highlights', requestDeposit: true });
  await server.setClock('2027-01-12T10:56:19+02:00');

  await bookingPage.openLink('deposit_request');

  await expect(page.getByRole('timer')).toHaveText('We’re holding your time for 28:41');
});

test('tells a client who cancels in time that the deposit is refunded', async ({
  page,
  bookingPage,
  business,
}) => {
  await business.recordDeposit(await business.createAppointment({ service: 'highlights' }));
  await bookingPage.openLink('confirmation');
  await bookingPage.clickButton('Cancel');
  await expect(page.getByRole('dialog')).toContainText('will refund your ₪50 deposit');

  await bookingPage.clickButton('Cancel appointment');

  await expect(page.getByText('The business will refund it')).toBeVisible();
});

test.describe('with a requested deposit', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test.beforeEach(async ({ page, bookingPage, business }) => {
    await page.clock.install();
    await business.addPaymentDetails();
    await business.createAppointment({ service: 'highlights', requestDeposit: true });
    await bookingPage.openLink('deposit_request');
    await bookingPage.waitUntilLoaded();
  });

  test('links to a payment app that has a link', async ({ bookingPage }) => {
    await expect(bookingPage.getButton('Open: Bit')).toHaveAttribute(
      'href',
      'https://bit.example.test/dana',
    );
  });

  test('copies the phone of a payment app that has no link', async ({ page, bookingPage }) => {
    await bookingPage.clickButton('Copy: PayBox');

    await expect(bookingPage.getButton('Copied: PayBox')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('050-234-5678');
  });

  test('selects the phone when the browser denies clipboard access', async ({
    page,
    bookingPage,
  }) => {
    await page.evaluate(() => {
      navigator.clipboard.writeText = () => Promise.reject(new DOMException('', 'NotAllowedError'));
    });

    await bookingPage.clickButton('Copy: PayBox');

    await expect.poll(() => page.evaluate(() => String(getSelection()))).toBe('050-234-5678');
  });

  test('holds the slot past 30 minutes after "I’ve paid"', async ({
    page,
    bookingPage,
    server,
  }) => {
    await bookingPage.clickButton('I’ve paid');
    await page.getByRole('heading', { name: 'We’re checking your payment' }).waitFor();

    await server.setClock('2027-01-12T11:26:00+02:00');
    await page.reload();

    await expect(bookingPage.getHeading()).toHaveText('We’re checking your payment');
  });

  test('shows the deposit as paid without a reload', async ({ page, bookingPage, business }) => {
    const [appointment] = await business.listAppointments();

    await business.recordDeposit(appointment!);

    await bookingPage.expectVisibleAfterPolling(page.getByText('Paid, and comes off the price'));
  });

  test('resumes polling after a failed request', async ({ page, bookingPage, business }) => {
    const [appointment] = await business.listAppointments();
    await page.route('**/appointment', (route) => route.abort(), { times: 1 });
    await Promise.all([page.waitForEvent('requestfailed'), page.clock.fastForward('00:10')]);

    await business.recordDeposit(appointment!);

    await bookingPage.expectVisibleAfterPolling(page.getByText('Paid, and comes off the price'));
  });
});

test('states when the deposit is forfeited before the client books', async ({
  page,
  bookingPage,
}) => {
  await bookingPage.goToReview('highlights');

  await expect(page.getByText(/close 24 hours before.*the deposit isn.t refunded/)).toBeVisible();
});
