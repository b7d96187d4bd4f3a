import { fireEvent, screen } from '@testing-library/react-native';

import type { Service, StaffMember } from '@/services/api/generated/api';
import {
  confirmDialog,
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestService,
  createTestStaff,
  pressButton,
  renderApp,
  setUpTestServer,
  toggleSwitch,
  typeText,
  type TestOwner,
} from '@/tests/support';

const server = setUpTestServer();

async function renderHaircutEditor(): Promise<{
  owner: TestOwner;
  service: Service;
  colleague: StaffMember;
}> {
  const owner = await createTestBusiness(server);
  const service = await createTestService(owner);
  const colleague = await createTestStaff(owner);
  await renderApp({ server, user: owner, route: { name: 'Services' } });
  await pressButton(/Haircut/);
  return { owner, service, colleague };
}

async function saveService(owner: TestOwner): Promise<Service> {
  await pressButton('Save');
  await screen.findByText('Service saved');
  const [service] = await owner.get<Service[]>('/services');
  return service;
}

async function removeService(): Promise<void> {
  await pressButton('Remove service');
  await confirmDialog('Remove');
}

test('adds the first service', async () => {
  const owner = await createTestBusiness(server);
  await renderApp({ server, user: owner, route: { name: 'Services' } });
  await pressButton('Add a service');
  await typeText('Service name', 'Root color');
  await typeText('Price', '280');
  await pressButton('Duration');
  await pressButton('1 h 30 min');
  await toggleSwitch('Health declaration');
  await toggleSwitch('Processing time');

  const service = await saveService(owner);

  expect(service).toMatchObject({
    name: 'Root color',
    priceAgorot: 28_000,
    durationMinutes: 90,
    requiresHealthForm: true,
    processingTime: { offsetMinutes: 30, durationMinutes: 30 },
  });
  expect(await screen.findByRole('button', { name: /Root color/ })).toBeOnTheScreen();
});

test('requires a price', async () => {
  await renderHaircutEditor();
  await typeText('Price', '');

  await pressButton('Save');

  expect(await screen.findByHintText('Fill this in')).toHaveAccessibleName('Price');
});

test('rejects a deposit above the price', async () => {
  await renderHaircutEditor();
  await typeText('Deposit', '201');

  await pressButton('Save');

  expect(await screen.findByHintText("A deposit can't exceed the price")).toHaveAccessibleName(
    'Deposit',
  );
});

test('rejects processing time that outlasts the service', async () => {
  await renderHaircutEditor();
  await toggleSwitch('Processing time');
  await pressButton('Lasts');
  await pressButton('45 min');

  await pressButton('Save');

  expect(
    await screen.findByRole('alert', { name: 'Processing must end before the service does' }),
  ).toBeOnTheScreen();
});

test('requires a staff member for a service that not everyone performs', async () => {
  await renderHaircutEditor();
  await toggleSwitch('Everyone');

  await pressButton('Save');

  expect(await screen.findByText('Choose at least one staff member')).toBeOnTheScreen();
});

test('repeats an error that can be off screen as a toast', async () => {
  await renderHaircutEditor();
  await toggleSwitch('Everyone');

  await pressButton('Save');

  expect(await screen.findByText('Not saved. Choose at least one staff member')).toBeOnTheScreen();
});

test('limits a service to the chosen staff', async () => {
  const { owner, colleague } = await renderHaircutEditor();
  await toggleSwitch('Everyone');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Yossi' }));

  expect(await saveService(owner)).toMatchObject({
    isForAllStaff: false,
    staff: [{ staffId: colleague.id }],
  });
});

test('gives a staff member their own price', async () => {
  const { owner, colleague } = await renderHaircutEditor();
  await pressButton(/Yossi/);
  await typeText('Own price', '150');
  await pressButton('Done');

  expect(await saveService(owner)).toMatchObject({
    priceAgorot: 20_000,
    staff: [{ staffId: colleague.id, priceAgorot: 15_000 }],
  });
});

test('deletes a service that was never booked', async () => {
  await renderHaircutEditor();

  await removeService();

  expect(await screen.findByText('No services yet, add one.')).toBeOnTheScreen();
  expect(screen.queryByText('Archived')).toBeNull();
});

test('restores a booked service from the archive', async () => {
  const { owner, service } = await renderHaircutEditor();
  const client = await createTestClient(owner);
  await createTestAppointment(owner, {
    clientId: client.id,
    serviceId: service.id,
    startsAt: '2027-01-13T10:00:00+02:00',
  });
  await removeService();

  await pressButton('Restore Haircut');

  await screen.findByText('Service restored');
  expect(await owner.get('/services')).toEqual([service]);
});

test('links to the payment settings when a deposit has no payment details', async () => {
  const owner = await createTestBusiness(server);
  await createTestService(owner, { depositAgorot: 5000 });
  await renderApp({ server, user: owner, route: { name: 'Services' } });

  await pressButton('Add details');

  expect(await screen.findByLabelText('Bit phone')).toBeOnTheScreen();
});
