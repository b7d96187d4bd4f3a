import { languages } from '@kavua/common/language';
import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';

const maxTabCount = 20;

/** Presses Tab until `target` has the focus, and then `key`. */
async function activateWithKeyboard(
  target: Locator,
  key: 'Space' | 'Enter' | 'End' | 'ArrowDown',
): Promise<void> {
  const { keyboard } = target.page();
  await expect(target).toBeEnabled();
  for (let tabCount = 0; tabCount < maxTabCount; tabCount++) {
    if (await target.evaluate((element) => element === document.activeElement))
      return keyboard.press(key);
    await keyboard.press('Tab');
  }
  throw new Error(`${target} has no focus after ${maxTabCount} presses of Tab`);
}

async function typeWithKeyboard(field: Locator, text: string): Promise<void> {
  await activateWithKeyboard(field, 'End');
  await field.page().keyboard.type(text);
}

for (const language of languages) {
  test.describe(language, () => {
    test.use({ language });

    test('books and signs with the keyboard alone', async ({ page, bookingPage, business }) => {
      const { texts, names } = bookingPage;
      await bookingPage.openServices();
      await activateWithKeyboard(page.getByRole('checkbox', { name: names.rootColor }), 'Space');
      await activateWithKeyboard(bookingPage.getButton(texts.services.chooseTime), 'Enter');

      await activateWithKeyboard(bookingPage.getRadio(texts.time.anyone), 'ArrowDown');
      await expect(bookingPage.getRadio(/ 12\b/)).toBeChecked();
      await activateWithKeyboard(bookingPage.getRadio(/ 12\b/), 'ArrowDown');
      await activateWithKeyboard(bookingPage.getRadio(/ 13\b/), 'ArrowDown');
      await activateWithKeyboard(bookingPage.getRadio(/^\d\d:\d\d$/).first(), 'Space');
      await activateWithKeyboard(bookingPage.getButton(texts.common.continue), 'Enter');

      await typeWithKeyboard(page.getByLabel(texts.details.name), names.client);
      await typeWithKeyboard(page.getByLabel(texts.details.phone), `${business.clientPhone}\n`);
      await typeWithKeyboard(page.getByLabel(texts.code.label), await bookingPage.waitForCode());
      await expect(page.getByRole('heading', { name: texts.review.booking.title })).toBeFocused();
      await activateWithKeyboard(bookingPage.getButton(texts.common.continue), 'Enter');

      await expect(page.getByRole('heading', { name: texts.form.title })).toBeFocused();
      for (const radio of await bookingPage.getRadio(texts.form.yes).all())
        await activateWithKeyboard(radio, 'Space');
      await activateWithKeyboard(bookingPage.getButton(texts.form.typeInstead), 'Enter');
      await typeWithKeyboard(page.getByLabel(texts.form.typedName), `${names.client}\n`);

      await expect(
        page.getByRole('heading', { name: texts.appointment.booked.title }),
      ).toBeFocused();
      expect(await business.listAppointments()).toMatchObject([
        { clientName: names.client, isFormMissing: false },
      ]);
    });
  });
}
