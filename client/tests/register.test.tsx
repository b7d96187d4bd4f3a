import { act, screen } from '@testing-library/react-native';

import type { Appointment, Payment, PaymentPage } from '@/services/api/generated/api';
import {
  hangRequests,
  pressButton,
  selectTab,
  setUpTestServer,
  testNow,
  typeText,
  type ApiClient,
} from '@/tests/support';
import { createRegisterFixture } from '@/tests/support/register';

const server = setUpTestServer();

async function listPayments(member: ApiClient): Promise<Payment[]> {
  return (await member.get<PaymentPage>('/payments?from=2027-01-12&to=2027-01-12')).payments;
}

test('links to the tax details before the first receipt', async () => {
  const { openRoute } = await createRegisterFixture(server);
  await openRoute('Charge');

  await pressButton('Tax details');

  expect(await screen.findByLabelText('First receipt number')).toBeOnTheScreen();
});

describe('a sale', () => {
  test('of ₪200 with 10% off, paid by Bit, totals ₪180 and gets the next receipt', async () => {
    const { owner, sellService, openRoute } = await createRegisterFixture(server);
    await sellService();
    await openRoute('Charge');

    await pressButton(/Haircut/);
    await pressButton('10%');
    await pressButton('Bit');
    await pressButton('Record ₪180');

    expect(await screen.findByText('Receipt 2 is ready.')).toBeOnTheScreen();
    expect((await listPayments(owner))[0].tenders).toEqual([
      { method: 'bit', amountAgorot: 18_000 },
    ]);
  });

  test('takes three taps from the appointment sheet, and credits the deposit', async () => {
    const { owner, bookVisit, openRoute } = await createRegisterFixture(server);
    const { id } = await bookVisit();
    await owner.post(`/appointments/${id}/deposit`, { method: 'bit', amountAgorot: 5_000 });
    await openRoute('AppointmentSheet', { appointmentId: id });

    await pressButton('Charge ₪150');
    await pressButton('Cash');
    await pressButton('Record ₪150 and send receipt');

    expect(await screen.findByText('Receipt 2 is on its way to Noa Cohen.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Book the next visit' })).toBeEnabled();
    expect((await owner.get<Appointment>(`/appointments/${id}`)).status).toBe('completed');
  });

  test('splits a service and a product between two methods', async () => {
    const { owner, openRoute } = await createRegisterFixture(server);
    await owner.post('/products', { name: 'Argan oil', priceAgorot: 7_000 });
    await openRoute('Charge');
    await pressButton(/Haircut/);
    await pressButton('Service, product or punch card');
    await pressButton(/Argan oil/);

    await pressButton('Cash');
    await pressButton('Split');
    await typeText('Amount of part 1', '100');
    await pressButton('PayBox');
    await pressButton('Record ₪270');

    await screen.findByText('₪270 received');
    expect((await listPayments(owner))[0].tenders).toEqual([
      { method: 'cash', amountAgorot: 10_000 },
      { method: 'paybox', amountAgorot: 17_000 },
    ]);
  });

  test('needs a payment method', async () => {
    const { owner, openRoute } = await createRegisterFixture(server);
    await openRoute('Charge');
    await pressButton(/Haircut/);

    await pressButton('Record ₪200');

    expect(await screen.findAllByText('Choose a payment method')).not.toHaveLength(0);
    expect(await listPayments(owner)).toEqual([]);
  });

  test('rejects a percent above 100 at its field', async () => {
    const { openRoute } = await createRegisterFixture(server);
    await openRoute('Charge');
    await pressButton(/Haircut/);

    await pressButton('Other');
    await selectTab('Percent');
    await typeText('Discount percent', '101');

    expect(await screen.findByText('A discount can be at most 100%.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record payment' })).toBeDisabled();
  });

  test("keeps a field's error while another device's sale refetches the totals", async () => {
    const { sellService, openRoute } = await createRegisterFixture(server);
    await openRoute('Charge');
    await pressButton(/Haircut/);
    await pressButton('Other');
    await selectTab('Percent');
    await typeText('Discount percent', '101');
    await screen.findByText('A discount can be at most 100%.');

    const refetchStart = hangRequests('/sale-preview');
    await sellService();
    await act(() => refetchStart);

    expect(screen.getByText('A discount can be at most 100%.')).toBeOnTheScreen();
  });

  test('cannot be recorded offline', async () => {
    const { openRoute } = await createRegisterFixture(server);
    const { device } = await openRoute('Charge');
    await pressButton(/Haircut/);
    await screen.findByRole('button', { name: 'Record ₪200', disabled: false });

    act(() => device.connectivity.setConnected(false));

    expect(
      await screen.findByRole('button', { name: 'Record ₪200', disabled: true }),
    ).toBeOnTheScreen();
  });
});

test('a 5-visit card shows 5/5 and is closed after five matching appointments', async () => {
  const { owner, service, client, bookVisit, openRoute } = await createRegisterFixture(server);
  await owner.post('/punch-card-packages', {
    name: 'Five cuts',
    serviceId: service.id,
    visitCount: 5,
    priceAgorot: 80_000,
  });
  let app = await openRoute('Charge', { clientId: client.id, sellPunchCard: true });
  await pressButton(/Five cuts/);
  await pressButton('Cash');
  await pressButton('Record ₪800 and send receipt');
  await screen.findByText('₪800 received');

  for (const time of ['10:00', '11:00', '12:00', '13:00', '14:00']) {
    const { id } = await bookVisit({ time });
    app = await app.restart({ route: { name: 'Charge', params: { appointmentId: id } } });
    await pressButton('Complete, nothing to pay');
    await screen.findByText('All done');
  }

  await app.restart({
    route: { name: 'ClientFile', params: { clientId: client.id, tab: 'punchCards' } },
  });
  expect(await screen.findByText('5/5')).toBeOnTheScreen();
  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

describe('an unpaid deposit', () => {
  afterEach(() => server.setClock(testNow));

  test('releases its appointment after 30 minutes', async () => {
    const { bookVisit, openRoute } = await createRegisterFixture(server);
    const hold = await bookVisit({ requestDeposit: true });
    await openRoute('AppointmentSheet', { appointmentId: hold.id });
    await screen.findByText('Held until: Today · 11:25');

    await act(() => server.setClock('2027-01-12T11:26:00+02:00'));

    expect(await screen.findByText('Deposit not paid')).toBeOnTheScreen();
    expect((await act(() => bookVisit())).status).toBe('booked');
  });
});
