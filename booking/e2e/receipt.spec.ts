import { expect, test } from './support/fixtures';

test('shows a sale’s lines, discount and payment', async ({ page, bookingPage, business }) => {
  await business.createSale();

  await bookingPage.openLink('receipt');

  await expect(bookingPage.getHeading()).toHaveText('Receipt 1');
  await expect(page.getByRole('main')).toContainText(
    /Cut & style₪200Discount.−₪20.Total₪180Bit₪180/,
  );
});

test('links to the receipt’s PDF', async ({ request, bookingPage, business }) => {
  await business.createSale();
  await bookingPage.openLink('receipt');

  const response = await request.get(
    (await bookingPage.getButton('Download PDF').getAttribute('href'))!,
  );

  expect(response.headers()['content-type']).toBe('application/pdf');
});

test('marks a voided receipt', async ({ page, business }) => {
  const sale = await business.createSale();
  const linkPath = await business.waitForLink('receipt');
  await business.owner.post(`/payments/${sale.id}/void`);

  await page.goto(linkPath);

  await expect(page.getByText('This document was voided.')).toBeVisible();
});
