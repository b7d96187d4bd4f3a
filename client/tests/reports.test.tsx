import { screen, waitFor } from '@testing-library/react-native';

import {
  createTestBusiness,
  createTestService,
  pickDate,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
  type FakeDevice,
} from '@/tests/support';

const server = setUpTestServer();

/** Opens Reports after one sale today: a ₪200 Haircut by Dana, paid by Bit. */
async function openReportsWithSale(): Promise<FakeDevice> {
  const owner = await createTestBusiness(server);
  const service = await createTestService(owner);
  await owner.post('/sales', {
    draft: {
      lines: [{ kind: 'service', itemId: service.id, quantity: 1, unitPriceAgorot: 20_000 }],
    },
    tenders: [{ method: 'bit', amountAgorot: 20_000 }],
    sendReceipt: false,
  });
  const { device } = await renderApp({ server, user: owner, route: { name: 'Reports' } });
  await screen.findByText('Revenue · January');
  return device;
}

test.each([
  ['Method', 'Bit, ₪200'],
  ['Staff', 'Dana, ₪200'],
  ['Service', 'Haircut, ₪200'],
])('shows revenue by %s', async (dimension, expectedLabel) => {
  await openReportsWithSale();

  await selectTab(dimension);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('shows the date and amount of the tapped bar', async () => {
  await openReportsWithSale();
  expect(screen.getByText('Tue, Jan 12 · ₪200')).toBeOnTheScreen();

  await pressButton('Mon, Jan 11 · ₪0');

  expect(screen.getByText('Mon, Jan 11 · ₪0')).toBeOnTheScreen();
});

test('lists the bars of a year by month', async () => {
  await openReportsWithSale();

  await selectTab('Year');
  await screen.findByText('Revenue · 2027');
  await pressButton('Show the chart as a list');

  expect(await screen.findByText('February')).toBeOnTheScreen();
});

test('steps back to a month without activity', async () => {
  await openReportsWithSale();

  await pressButton('Previous period');

  expect(await screen.findByText('Nothing to report for this period')).toBeOnTheScreen();
  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

test('reports on a custom range', async () => {
  await openReportsWithSale();

  await selectTab('Custom');
  await pickDate('From', '2027-01-10');
  await pickDate('To', '2027-01-12');

  expect(await screen.findByText('Revenue · Jan 10 – Jan 12')).toBeOnTheScreen();
});

test("shares the period's payments spreadsheet", async () => {
  const { files } = await openReportsWithSale();

  await pressButton('Export payments for the accountant');

  const expectedFile = expect.objectContaining({ name: 'payments_2027-01-01_2027-01-31.xlsx' });
  await waitFor(() => expect(files.shareFile).toHaveBeenCalledWith(expectedFile));
});
