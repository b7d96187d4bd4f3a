import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import type { Service } from '@/services/api/generated/api';
import {
  createApiClient,
  createTestBusiness,
  createTestUser,
  createUniqueEmail,
  failRequests,
  hangRequests,
  pressButton,
  renderApp,
  restoreRequests,
  setUpTestServer,
  testPassword,
  typeText,
} from '@/tests/support';

const server = setUpTestServer();

const suggestedNames = ["Women's cut", "Men's cut", 'Blow-dry', 'Root color', 'Highlights'];

async function continueTo(title: string): Promise<void> {
  await pressButton('Continue');
  await screen.findByText(title);
}

async function fillBusinessForm(name: string, phone: string): Promise<void> {
  await typeText('Business name', name);
  await typeText('Your name', 'Michal');
  await typeText('Business phone', phone);
  await screen.findByText(/Your link ends in/);
}

async function renderServicesStep() {
  const owner = await createTestBusiness(server, { setupStep: 'services' });
  const app = await renderApp({ server, user: owner });
  await screen.findByText('Highlights');
  return { owner, app };
}

test('a new owner gets a calendar and a booking page that lists the services', async () => {
  await renderApp({ server });
  await pressButton('Sign up');
  await typeText('Email', createUniqueEmail());
  await typeText('Password', testPassword);
  await pressButton('Create account');

  await fillBusinessForm('Michal Hair', '050-2345678');
  await continueTo('Highlights');
  await continueTo('When are you open?');
  await continueTo('Set your booking rules');
  await continueTo('Your page is live');
  await pressButton('Open my calendar');
  await pressButton('View: Day');
  await pressButton(/^List/);

  expect(await screen.findByText('No appointments on this day')).toBeOnTheScreen();
  const { services } = await createApiClient(server).get<{ services: Service[] }>(
    '/public/businesses/michal-hair',
  );
  expect(services.map((service) => service.name)).toEqual(suggestedNames);
});

test('shows an invalid business phone at its field and creates nothing', async () => {
  const user = await createTestUser(server);
  await renderApp({ server, user });
  await fillBusinessForm('Short Phone', '050-234567');

  await pressButton('Continue');

  expect(await screen.findByHintText(/phone number/)).toHaveAccessibleName('Business phone');
  expect(await user.get('/session')).toMatchObject({ businesses: [] });
});

test('resumes at the interrupted step', async () => {
  const { app } = await renderServicesStep();
  await continueTo('When are you open?');

  await app.restart();

  expect(await screen.findByText('When are you open?')).toBeOnTheScreen();
});

test("keeps the services' load error on screen during the retry", async () => {
  const owner = await createTestBusiness(server, { setupStep: 'services' });
  failRequests('/services', AxiosError.ETIMEDOUT);
  await renderApp({ server, user: owner });
  const retryButton = await screen.findByRole('button', { name: 'Retry', disabled: false });

  restoreRequests();
  hangRequests('/services');
  fireEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Retry', busy: true })).toBeOnTheScreen();
});

test('saves an edited suggestion', async () => {
  const { owner } = await renderServicesStep();
  await pressButton(/Root color/);
  await typeText('Price', '279.90');
  await typeText('Deposit', '50');
  await pressButton('Done');
  await screen.findByText('₪279.90');

  await continueTo('When are you open?');

  expect(await owner.get('/services')).toContainEqual(
    expect.objectContaining({ name: 'Root color', priceAgorot: 27_990, depositAgorot: 5000 }),
  );
});

test('going back to deselect a service removes it and duplicates no other', async () => {
  const { owner } = await renderServicesStep();
  await continueTo('When are you open?');
  await pressButton('Back');

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Highlights', checked: true }));
  await continueTo('When are you open?');

  const services = await owner.get<Service[]>('/services');
  expect(services.map((service) => service.name)).toEqual(suggestedNames.slice(0, -1));
});

test('disables Continue while no service is selected', async () => {
  await renderServicesStep();

  for (const name of suggestedNames) fireEvent.press(screen.getByRole('checkbox', { name }));

  expect(screen.getByText('Choose at least one service')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test("suggests services in the clients' language", async () => {
  const owner = await createTestBusiness(server, { setupStep: 'services', language: 'he' });

  await renderApp({ server, user: owner, language: 'en' });

  expect(await screen.findByText('צבע שורשים')).toBeOnTheScreen();
});

test('says where to add staff before the link is shared', async () => {
  await renderApp({ server, user: await createTestBusiness(server, { setupStep: 'rules' }) });

  await continueTo('Your page is live');

  expect(screen.getByText(/More, Staff and roles/)).toBeOnTheScreen();
});
