import { screen } from '@testing-library/react-native';

import { confirmDialog, pressButton, selectTab, setUpTestServer, typeText } from '@/tests/support';
import { createRegisterFixture } from '@/tests/support/register';

const server = setUpTestServer();

test('lists a new product', async () => {
  const { openRoute } = await createRegisterFixture(server);
  await openRoute('Products');

  await pressButton('Add a product');
  await typeText('Name', 'Argan oil');
  await typeText('Price', '69.90');
  await pressButton('Save');

  expect(await screen.findByText('₪69.90')).toBeOnTheScreen();
});

test('deletes a product after a confirmation', async () => {
  const { owner, openRoute } = await createRegisterFixture(server);
  await owner.post('/products', { name: 'Argan oil', priceAgorot: 7_000 });
  await openRoute('Products');

  await pressButton(/Argan oil/);
  await pressButton('Delete');
  await confirmDialog('Delete');

  expect(await screen.findByText('No products yet, add one.')).toBeOnTheScreen();
});

test('lists a new punch-card package', async () => {
  const { openRoute } = await createRegisterFixture(server);
  await openRoute('Products');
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
