import { screen } from '@testing-library/react-native';

import {
  confirmDialog,
  createTestBusiness,
  createTestService,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
  typeText,
} from '@/tests/support';

const server = setUpTestServer();
const route = { name: 'Products' } as const;

async function openArganOil({ isTablet = false } = {}): Promise<void> {
  const owner = await createTestBusiness(server);
  await owner.post('/products', { name: 'Argan oil', priceAgorot: 7000 });
  await renderApp({ server, user: owner, isTablet, route });
  await pressButton(/Argan oil/);
}

test('lists a new product', async () => {
  await renderApp({ server, user: await createTestBusiness(server), route });

  await pressButton('Add a product');
  await typeText('Name', 'Argan oil');
  await typeText('Price', '69.90');
  await pressButton('Save');

  expect(await screen.findByText('₪69.90')).toBeOnTheScreen();
});

test('deletes a product after a confirmation', async () => {
  await openArganOil();

  await pressButton('Delete product');
  await confirmDialog('Delete');

  expect(await screen.findByText('No products yet, add one.')).toBeOnTheScreen();
});

test('lists a new punch-card package', async () => {
  const owner = await createTestBusiness(server);
  await createTestService(owner);
  await renderApp({ server, user: owner, route });
  await selectTab('Punch cards');

  await pressButton('Add a punch card');
  await typeText('Name', 'Six cuts');
  await pressButton(/^Service/);
  await pressButton('Haircut');
  await pressButton('Increase Visits');
  await typeText('Price', '1000');
  await pressButton('Save');

  expect(await screen.findByText('Haircut · 6 visits · 12 months')).toBeOnTheScreen();
});

test("shows a package's service after that service is archived", async () => {
  const owner = await createTestBusiness(server);
  const { id: serviceId } = await createTestService(owner);
  await owner.post('/punch-card-packages', {
    name: 'Six cuts',
    serviceId,
    visitCount: 6,
    priceAgorot: 100_000,
  });
  await owner.delete(`/services/${serviceId}`);
  await renderApp({ server, user: owner, route });
  await selectTab('Punch cards');

  await pressButton(/Six cuts/);

  expect(await screen.findByText('Haircut')).toBeOnTheScreen();
});

test('keeps a saved product open beside the list on a tablet', async () => {
  await openArganOil({ isTablet: true });

  await typeText('Price', '75');
  await pressButton('Save');

  expect(await screen.findByText('₪75')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('75');
});

test('asks before a change of tab discards a product on a tablet', async () => {
  await openArganOil({ isTablet: true });
  await typeText('Price', '75');

  await selectTab('Punch cards');
  await confirmDialog('Discard');

  expect(await screen.findByText('Punch cards open here')).toBeOnTheScreen();
});
