import type { FormTemplate } from '@/api/generated/schema';

import { expect, test } from './support/fixtures';

test('stores a signed PDF when a new client books a service that needs the form', async ({
  request,
  bookingPage,
  business,
}) => {
  await bookingPage.goToHealthForm();
  await bookingPage.fillHealthForm();

  await bookingPage.clickButton('Sign and book');

  await expect(bookingPage.getHeading()).toHaveText('You’re booked');
  const [appointment] = await business.listAppointments();
  const [form] = await business.listSignedForms(appointment!.clientId);
  expect(form?.answers[0]).toMatchObject({ isYes: true, details: 'PPD' });
  const headers = { Authorization: `Bearer ${business.owner.token}` };
  const response = await request.get(`/media/${form?.pdfKey}`, { headers });
  expect(await response.text()).toMatch(/^%PDF-/);
});

test('asks for the form before an offer is accepted', async ({ bookingPage, business }) => {
  await business.sendOffer('rootColor');
  await bookingPage.openLink('waitlist_offer');
  await bookingPage.clickButton('Book this time');
  await bookingPage.fillHealthForm();

  await bookingPage.clickButton('Sign and book');

  await expect(bookingPage.getHeading()).toHaveText('You’re booked');
  expect(await business.listAppointments()).toMatchObject([{ isFormMissing: false }]);
});

test('does not reuse one person’s answers for another', async ({ page, bookingPage }) => {
  await bookingPage.goToHealthForm();
  await bookingPage.getRadio('Yes').first().check();
  await bookingPage.clickButton('Back');

  await bookingPage.clickButton('Edit name');
  await page.getByLabel('Full name').fill('Tamar Cohen');
  await bookingPage.clickButton('Continue');

  await expect(bookingPage.getRadio('Yes').first()).not.toBeChecked();
});

test.describe('by link', () => {
  test.beforeEach(async ({ bookingPage, business }) => {
    await business.sendFormRequest();
    await bookingPage.openLink('form_request');
  });

  test('moves to the first unanswered question', async ({ bookingPage }) => {
    await bookingPage.getRadio('No').first().check();

    await bookingPage.clickButton('Sign and send');

    await expect(bookingPage.getRadio('Yes').nth(1)).toBeFocused();
  });

  test('requires a signature after it is cleared', async ({ page, bookingPage }) => {
    await bookingPage.fillHealthForm();
    await bookingPage.clickButton('Clear');

    await bookingPage.clickButton('Sign and send');

    await expect(page.getByRole('alert')).toHaveText('Add your signature.');
  });

  test('keeps the answers and the signature after a reload', async ({ page, bookingPage }) => {
    await bookingPage.fillHealthForm();

    await page.reload();
    await bookingPage.clickButton('Sign and send');

    await expect(bookingPage.getHeading()).toHaveText('Your declaration is signed');
  });

  test('keeps the questions on screen while another language loads', async ({
    page,
    bookingPage,
  }) => {
    await bookingPage.waitUntilLoaded();
    await page.route('**/form', () => {});

    await bookingPage.clickButton('עברית');

    await expect(bookingPage.getHeading()).toHaveText('הצהרת בריאות');
  });

  test('leaves no answer in the browser once it is sent', async ({ page, bookingPage }) => {
    await bookingPage.fillHealthForm();

    await bookingPage.clickButton('Sign and send');

    await expect
      .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
      .not.toContain('PPD');
  });

  test('shows the new questions when they changed meanwhile', async ({
    page,
    bookingPage,
    business,
  }) => {
    await bookingPage.fillHealthForm();
    const { questions } = await business.owner.get<FormTemplate>('/form-template');
    await business.owner.put('/form-template', { questions: questions.slice(0, 1) });

    await bookingPage.clickButton('Sign and send');

    await expect(page.getByRole('radiogroup')).toHaveCount(1);
  });

  test('skips the form in the client’s next booking', async ({ bookingPage }) => {
    await bookingPage.fillHealthForm();
    await bookingPage.clickButton('Sign and send');
    await bookingPage.waitUntilLoaded();

    await bookingPage.bookService('rootColor');

    await expect(bookingPage.getHeading()).toHaveText('You’re booked');
  });
});
