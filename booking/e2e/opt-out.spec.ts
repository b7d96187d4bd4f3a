import { expect, test } from './support/fixtures';

test('opts out only when the client presses the button', async ({ bookingPage, business }) => {
  const { id } = await business.sendBirthdayGreeting();
  await bookingPage.openLink('birthday');
  await bookingPage.waitUntilLoaded();
  expect(await business.getClient(id)).toMatchObject({ marketingOptIn: true });

  await bookingPage.clickButton('Unsubscribe');

  await expect(bookingPage.getHeading()).toHaveText('You’re unsubscribed');
  expect(await business.getClient(id)).toMatchObject({ marketingOptIn: false });
});
