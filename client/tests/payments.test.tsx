import { screen, waitFor } from '@testing-library/react-native';

import type { Appointment, PaymentSettings } from '@/services/api/generated/api';
import { confirmDialog, pressButton, selectTab, setUpTestServer, typeText } from '@/tests/support';
import { readFakeFile } from '@/tests/support/fakes/fake-files';
import { createRegisterFixture } from '@/tests/support/register';

const server = setUpTestServer();

describe('payment history', () => {
  test("shows the day's totals by method", async () => {
    const { sellService, openRoute } = await createRegisterFixture(server);
    await sellService();
    await sellService();

    await openRoute('Register');

    expect(await screen.findByText('Cash ₪400')).toBeOnTheScreen();
  });

  test('says when a search has no results', async () => {
    const { sellService, openRoute } = await createRegisterFixture(server);
    await sellService();
    await openRoute('Register');

    await typeText('Client, receipt or reference', 'Yael');

    expect(await screen.findByText('No payment matches that')).toBeOnTheScreen();
  });

  test('voids a sale after naming its refund', async () => {
    const { sellService, openRoute } = await createRegisterFixture(server);
    await sellService();
    await openRoute('Register');
    await pressButton(/Noa Cohen/);

    await pressButton('Void');
    await screen.findByText(/A refund of ₪200 is recorded/);
    await confirmDialog('Void');

    expect(await screen.findByText('Voided')).toBeOnTheScreen();
  });

  test('shares a receipt as a PDF', async () => {
    const { sellService, openRoute } = await createRegisterFixture(server);
    const { device } = await openRoute('Payment', { paymentId: (await sellService()).id });

    await pressButton('Share');

    await waitFor(() => expect(device.files.shareFile).toHaveBeenCalled());
    const [file] = device.files.shareFile.mock.calls[0];
    expect(file.name).toBe('receipt-1.pdf');
    expect(readFakeFile(file).toString('latin1')).toMatch(/^%PDF/);
  });
});

describe('deposits', () => {
  test("books a hold when staff confirm the client's claim", async () => {
    const { owner, client, bookVisit, openRoute } = await createRegisterFixture(server);
    const { id } = await bookVisit({ requestDeposit: true });
    const { body } = await server.waitForMessage(({ to }) => to === client.phone);
    await owner.post(`/public/links/${/\/m\/(\w+)/.exec(body)![1]}/deposit-claim`);
    await openRoute('Register');

    await pressButton('Review: Noa Cohen paid ₪50?');
    await pressButton('Bit');
    await pressButton('Mark paid');

    expect(await screen.findByText('Bit ₪50')).toBeOnTheScreen();
    expect((await owner.get<Appointment>(`/appointments/${id}`)).status).toBe('booked');
  });

  test('names the missing method beside its field and in a toast', async () => {
    const { bookVisit, openRoute } = await createRegisterFixture(server);
    const { id } = await bookVisit({ requestDeposit: true });
    await openRoute('AppointmentSheet', { appointmentId: id });
    await pressButton('Review the deposit');

    await pressButton('Mark paid');

    await waitFor(() => expect(screen.getAllByText('Choose a payment method')).toHaveLength(2));
  });

  test('records a refund that is due, by the method of its deposit', async () => {
    const { owner, bookVisit, openRoute } = await createRegisterFixture(server);
    const path = `/appointments/${(await bookVisit()).id}`;
    await owner.post(`${path}/deposit`, { method: 'paybox', amountAgorot: 5_000 });
    await owner.post(`${path}/cancellation`, { reason: 'client', scope: 'single' });
    await openRoute('Register');

    await pressButton(/Refund ₪50 to Noa Cohen/);
    await pressButton('Mark refunded');

    expect(await screen.findByText('PayBox ₪0')).toBeOnTheScreen();
  });
});

describe('payment settings', () => {
  test('saves a licensed dealer', async () => {
    const { owner, openRoute } = await createRegisterFixture(server);
    await openRoute('PaymentSettings');

    await selectTab('Licensed dealer');
    await typeText('Dealer number', '123456782');
    await typeText('VAT rate', '17.5');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(await owner.get<PaymentSettings>('/payment-settings')).toMatchObject({
      dealerType: 'licensed',
      taxId: '123456782',
      vatBasisPoints: 1750,
    });
  });

  test('rejects a mistyped dealer number', async () => {
    const { openRoute } = await createRegisterFixture(server);
    await openRoute('PaymentSettings');

    await typeText('Dealer number', '123456789');
    await pressButton('Save');

    expect(await screen.findByText('Enter a valid 9-digit dealer number.')).toBeOnTheScreen();
  });
});
