import { screen } from '@testing-library/react-native';

import type { RouteName } from '@/navigation/param-lists';
import type { Business } from '@/services/api/generated/api';
import {
  confirmDialog,
  createTestBusiness,
  pickTime,
  pressButton,
  renderApp,
  setUpTestServer,
  toggleSwitch,
  typeText,
  type TestOwner,
} from '@/tests/support';

const server = setUpTestServer();

async function renderOwnerScreen(name: RouteName) {
  const owner = await createTestBusiness(server);
  const { device } = await renderApp({ server, user: owner, route: { name } });
  return { owner, device };
}

async function saveBusiness(owner: TestOwner): Promise<Business> {
  await pressButton('Save');
  await screen.findByRole('tab', { name: 'More' });
  return owner.get<Business>('/business');
}

describe('profile', () => {
  test('saves a new name', async () => {
    const { owner } = await renderOwnerScreen('BusinessProfile');
    await typeText('Business name', 'Dana Hair');

    const { profile } = await saveBusiness(owner);

    expect(profile).toEqual({ ...owner.business.profile, name: 'Dana Hair' });
  });

  test("shows another business's link name as an error at its field", async () => {
    await createTestBusiness(server, { slug: 'used-link' });
    await renderOwnerScreen('BusinessProfile');
    await typeText('Link name', 'used-link');

    await pressButton('Save');

    expect(await screen.findByHintText(/Another business uses this link/)).toHaveAccessibleName(
      'Link name',
    );
  });

  test('keeps typed text if the user declines to discard it', async () => {
    await renderOwnerScreen('BusinessProfile');
    await typeText('Business name', 'Dana Hair');
    await pressButton('Back');

    await confirmDialog('Keep editing');

    expect(await screen.findByLabelText('Business name')).toHaveDisplayValue('Dana Hair');
  });

  test('leaves after the user discards typed text', async () => {
    await renderOwnerScreen('BusinessProfile');
    await typeText('Business name', 'Dana Hair');
    await pressButton('Back');

    await confirmDialog('Discard');

    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  });

  test('uploads a logo', async () => {
    const { owner } = await renderOwnerScreen('BusinessProfile');

    await pressButton('Add logo');

    await screen.findByRole('button', { name: 'Remove logo' });
    expect(await owner.get('/business')).toHaveProperty('logoPath');
  });

  test('removes the logo after a confirmation', async () => {
    const { owner } = await renderOwnerScreen('BusinessProfile');
    await pressButton('Add logo');

    await pressButton('Remove logo');
    await confirmDialog('Remove');

    await screen.findByRole('button', { name: 'Add logo' });
    expect(await owner.get('/business')).not.toHaveProperty('logoPath');
  });
});

describe('hours', () => {
  test('applies one day to Sunday through Thursday', async () => {
    const { owner } = await renderOwnerScreen('BusinessHours');
    await pressButton(/Sunday/);
    await pickTime('From', '08:30');
    await toggleSwitch('Use for Sunday to Thursday');
    await pressButton('Done');

    const { weeklyHours } = await saveBusiness(owner);

    expect(weeklyHours.days.map((day) => day.startMinute)).toEqual([510, 510, 510, 510, 510, 540]);
  });

  test('stores a closing time of midnight as the end of the day', async () => {
    const { owner } = await renderOwnerScreen('BusinessHours');
    await pressButton(/Sunday/);
    await pickTime('Until', '00:00');
    await pressButton('Done');

    const { weeklyHours } = await saveBusiness(owner);

    expect(weeklyHours.days[0].endMinute).toBe(1440);
  });

  test('closes a day', async () => {
    const { owner } = await renderOwnerScreen('BusinessHours');
    await toggleSwitch('Monday');

    const { weeklyHours } = await saveBusiness(owner);

    expect(weeklyHours.days.map((day) => day.weekday)).toEqual([0, 2, 3, 4, 5]);
  });

  test("rejects a break outside the day's hours", async () => {
    await renderOwnerScreen('BusinessHours');
    await pressButton(/Friday/);
    await pressButton('Add a break');

    await pickTime('Break until', '15:00');

    expect(screen.getByRole('alert')).toHaveTextContent("A break must be within the day's hours");
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});

test('saves a booking rule', async () => {
  const { owner } = await renderOwnerScreen('BookingRules');
  await pressButton('Changes and cancellations');
  await pressButton('Until 2 days before');

  const { bookingRules } = await saveBusiness(owner);

  expect(bookingRules).toEqual({ ...owner.business.bookingRules, cancelWindowHours: 48 });
});

describe('booking link', () => {
  test('is copied', async () => {
    const { owner, device } = await renderOwnerScreen('BookingLink');

    await pressButton('Copy');

    await screen.findByText('Link copied');
    expect(device.system.copyText).toHaveBeenCalledWith(owner.business.bookingUrl);
  });

  test('is shared from More', async () => {
    const { owner, device } = await renderOwnerScreen('More');

    await pressButton('Share');

    expect(device.system.shareText).toHaveBeenCalledWith(
      `Book your next appointment at Studio Dana: ${owner.business.bookingUrl}`,
    );
  });
});
