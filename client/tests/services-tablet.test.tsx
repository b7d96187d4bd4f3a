import { screen, waitFor } from '@testing-library/react-native';

import type { Service } from '@/services/api/generated/api';
import {
  confirmDialog,
  createTestBusiness,
  createTestService,
  pressButton,
  renderApp,
  setUpTestServer,
  typeText,
  type TestOwner,
} from '@/tests/support';

const server = setUpTestServer();

/** Opens Haircut (₪200) in the pane, beside a list that also has Blow-dry (₪90). */
async function renderHaircutPane(): Promise<TestOwner> {
  const owner = await createTestBusiness(server);
  await createTestService(owner);
  await createTestService(owner, { name: 'Blow-dry', priceAgorot: 9000 });
  await renderApp({ server, user: owner, isTablet: true, route: { name: 'Services' } });
  await pressButton(/Haircut/);
  return owner;
}

async function expectPriceField(expectedText: string): Promise<void> {
  await waitFor(() => expect(screen.getByLabelText('Price')).toHaveDisplayValue(expectedText));
}

test('opens the selected service beside the list', async () => {
  await renderHaircutPane();

  await pressButton(/Blow-dry/);

  await expectPriceField('90');
  expect(screen.getByRole('button', { name: /Blow-dry/ })).toBeSelected();
});

test.each([
  ['another service', /Blow-dry/],
  ['a new service', 'Add a service'],
  ['Close', 'Close'],
  ['Back', 'Back'],
])('keeps unsaved changes when the discard dialog for %s is declined', async (_action, name) => {
  await renderHaircutPane();
  await typeText('Price', '250');

  await pressButton(name);
  await confirmDialog('Keep editing');

  await waitFor(() => expect(screen.queryByTestId('confirm-dialog')).toBeNull());
  await expectPriceField('250');
});

test('opens another service after unsaved changes are discarded', async () => {
  await renderHaircutPane();
  await typeText('Price', '250');

  await pressButton(/Blow-dry/);
  await confirmDialog('Discard');

  await expectPriceField('90');
});

test('keeps unsaved changes when the open service is selected again', async () => {
  await renderHaircutPane();
  await typeText('Price', '250');

  await pressButton(/Haircut/);

  expect(screen.queryByTestId('confirm-dialog')).toBeNull();
  await expectPriceField('250');
});

test('keeps unsaved changes when another device changes the list', async () => {
  const owner = await renderHaircutPane();
  await typeText('Price', '250');

  await createTestService(owner, { name: 'Root color' });
  await screen.findByText('Root color');

  await expectPriceField('250');
});

test('opens another service without a dialog after a save', async () => {
  await renderHaircutPane();
  await typeText('Price', '250');
  await pressButton('Save');
  await screen.findByText('Service saved');
  await screen.findByText('₪250');

  await pressButton(/Blow-dry/);

  await expectPriceField('90');
});

test('updates a new service when it is saved a second time', async () => {
  const owner = await renderHaircutPane();
  await pressButton('Add a service');
  await screen.findByText('New service');
  await typeText('Service name', 'Root color');
  await typeText('Price', '280');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Root color' });

  await typeText('Price', '300');
  await pressButton('Save');

  await screen.findByText('₪300');
  const services = await owner.get<Service[]>('/services');
  expect(services.map(({ name }) => name).sort()).toEqual(['Blow-dry', 'Haircut', 'Root color']);
});

test('closes the pane of a removed service', async () => {
  await renderHaircutPane();

  await pressButton('Remove service');
  await confirmDialog('Remove');

  expect(await screen.findByText('Services open here')).toBeOnTheScreen();
});
