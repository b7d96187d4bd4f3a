import { screen, waitFor } from '@testing-library/react-native';

import type { Session } from '@/services/api/generated/api';
import {
  confirmDialog,
  createTestBusiness,
  createTestService,
  hangRequests,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
  typeText,
  type TestOwner,
} from '@/tests/support';

const server = setUpTestServer();

async function openAccount(): Promise<void> {
  await selectTab('More');
  await pressButton('Settings');
  await pressButton('Account');
}

async function openBusinessForm(owner: TestOwner): Promise<void> {
  await renderApp({ server, user: owner });
  await openAccount();
  await pressButton('Add a business');
}

async function continueTo(text: string): Promise<void> {
  await pressButton('Continue');
  await screen.findByText(text);
}

/** Submits the form for Dana Nails, and waits for the services step of its Setup. */
async function submitBusinessForm(): Promise<void> {
  await pressButton('Nails');
  await typeText('Business name', 'Dana Nails');
  await typeText('Business phone', '050-2345678');
  await screen.findByText(/Your link ends in/);
  await continueTo('Gel manicure');
}

/** Returns the owner of Studio Dana, which offers Keratin, with their session in Dana Nails. */
async function createOwnerOfTwoBusinesses(): Promise<TestOwner> {
  const owner = await createTestBusiness(server);
  await createTestService(owner, { name: 'Keratin' });
  const { profile } = owner.business;
  await owner.post('/businesses', {
    kind: 'nails',
    ownerName: 'Dana',
    profile: { ...profile, name: 'Dana Nails', slug: `${profile.slug}-nails` },
  });
  await owner.put('/business/setup-step', { setupStep: 'done' });
  await createTestService(owner, { name: 'Gel manicure' });
  return owner;
}

describe('adding a business', () => {
  test('opens the new business after Setup, and keeps the first', async () => {
    const owner = await createTestBusiness(server);
    await openBusinessForm(owner);

    await submitBusinessForm();
    await continueTo('When are you open?');
    await continueTo('Set your booking rules');
    await continueTo('Your page is live');
    await pressButton('Open my calendar');

    await selectTab('More');
    expect(await screen.findByText('Dana Nails')).toBeOnTheScreen();
    const { businesses } = await owner.get<Session>('/session');
    expect(businesses.map(({ name }) => name).sort()).toEqual(['Dana Nails', 'Studio Dana']);
  });

  test("fills in the owner's name", async () => {
    await openBusinessForm(await createTestBusiness(server));

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Dana');
  });

  test('starts Setup without the services of the first business', async () => {
    const owner = await createTestBusiness(server);
    await createTestService(owner, { name: 'Keratin' });
    await openBusinessForm(owner);

    await submitBusinessForm();

    expect(screen.queryByText('Keratin')).toBeNull();
  });

  test('asks before discarding the form', async () => {
    await openBusinessForm(await createTestBusiness(server));
    await typeText('Business name', 'Dana Nails');

    await pressButton('Back');
    await confirmDialog('Discard');

    expect(await screen.findByText('Your businesses')).toBeOnTheScreen();
  });

  test('allows a return to the first business from the middle of Setup', async () => {
    await openBusinessForm(await createTestBusiness(server));
    await submitBusinessForm();
    await continueTo('When are you open?');

    await pressButton('Account');
    await pressButton('Switch to Studio Dana');

    await selectTab('More');
    expect(await screen.findByText('Studio Dana')).toBeOnTheScreen();
  });
});

describe('switching business', () => {
  test('names the business that it opens', async () => {
    await renderApp({ server, user: await createOwnerOfTwoBusinesses() });
    await openAccount();

    await pressButton('Switch to Studio Dana');

    expect(await screen.findByText('Switched to Studio Dana')).toBeOnTheScreen();
  });

  test("shows none of the previous business's data", async () => {
    await renderApp({ server, user: await createOwnerOfTwoBusinesses() });
    await openAccount();

    await pressButton('Switch to Studio Dana');

    await selectTab('More');
    await pressButton('Services');
    expect(await screen.findByText('Keratin')).toBeOnTheScreen();
    expect(screen.queryByText('Gel manicure')).toBeNull();
  });

  test("closes the previous business's screens before the session has reloaded", async () => {
    await renderApp({ server, user: await createOwnerOfTwoBusinesses() });
    await openAccount();
    void hangRequests('/session');

    await pressButton('Switch to Studio Dana');

    await waitFor(() => expect(screen.queryByText('Your businesses')).toBeNull());
  });
});
