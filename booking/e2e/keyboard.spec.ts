import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';

const maxTabCount = 20;

/** Presses Tab until `target` has the focus, and then `key`. */
async function activateWithKeyboard(
  target: Locator,
  key: 'Space' | 'Enter' | 'End',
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

test('books and signs with the keyboard alone', async ({ page, bookingPage, business }) => {
  await bookingPage.openServices();
  await activateWithKeyboard(page.getByRole('checkbox', { name: 'Root color' }), 'Space');
  await activateWithKeyboard(bookingPage.getButton('Choose a time'), 'Enter');

  await activateWithKeyboard(bookingPage.getRadio(/^\d\d:\d\d$/).first(), 'Space');
  await activateWithKeyboard(bookingPage.getButton('Continue'), 'Enter');

  await typeWithKeyboard(page.getByLabel('Full name'), 'Noa Cohen');
  await typeWithKeyboard(page.getByLabel('Mobile number'), `${business.clientPhone}\n`);
  await typeWithKeyboard(page.getByLabel('6-digit code'), await bookingPage.waitForCode());
  await expect(page.getByRole('heading', { name: 'Check and book' })).toBeFocused();
  await activateWithKeyboard(bookingPage.getButton('Continue'), 'Enter');

  await expect(page.getByRole('heading', { name: 'Health declaration' })).toBeFocused();
  for (const radio of await bookingPage.getRadio('Yes').all())
    await activateWithKeyboard(radio, 'Space');
  await activateWithKeyboard(bookingPage.getButton('Type my name instead'), 'Enter');
  await typeWithKeyboard(page.getByLabel('Type your full name to sign'), 'Noa Cohen\n');

  await expect(page.getByRole('heading', { name: 'You’re booked' })).toBeFocused();
});
