import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { createHmac } from 'node:crypto';

import type { MessageChannel, MessagePage, MessageStatus } from '@/services/api/generated/api';
import {
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestService,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
  testNow,
  type TestOwner,
} from '@/tests/support';

const server = setUpTestServer();
const route = { name: 'Messages' } as const;

/** Books an appointment whose confirmation goes out by SMS. */
async function sendConfirmation(): Promise<TestOwner> {
  await server.setDeliveryMode('whatsapp', 'fail');
  const owner = await createTestBusiness(server);
  const [service, client] = await Promise.all([createTestService(owner), createTestClient(owner)]);
  await createTestAppointment(owner, {
    clientId: client.id,
    serviceId: service.id,
    startsAt: '2027-01-14T15:00:00+02:00',
  });
  await server.waitForMessage((message) => message.to === client.phone);
  return owner;
}

/** Reports on the owner's latest message as a gateway does. */
async function reportStatus(
  owner: TestOwner,
  channel: MessageChannel,
  status: MessageStatus,
): Promise<void> {
  const { messages } = await owner.get<MessagePage>('/messages');
  const body = JSON.stringify({ messageId: messages[0].id, channel, status });
  const timestamp = Date.parse(testNow) / 1000;
  const signature = createHmac('sha256', 'dev-gateway-secret')
    .update(`${timestamp}.${body}`)
    .digest('hex');
  const headers = {
    'Content-Type': 'application/json',
    'Kavua-Timestamp': timestamp,
    'Kavua-Signature': signature,
  };
  await axios.post(`${server.url}/gateway/statuses`, body, { headers, proxy: false });
}

async function renderFailedMessage(): ReturnType<typeof renderApp> {
  const owner = await sendConfirmation();
  await reportStatus(owner, 'sms', 'failed');
  return renderApp({ server, user: owner, route });
}

test('shows a delivery report without a refresh', async () => {
  const owner = await sendConfirmation();
  await renderApp({ server, user: owner, route });
  await screen.findByText('Sent');

  await reportStatus(owner, 'sms', 'delivered');

  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
});

test('retries a failed message', async () => {
  await renderFailedMessage();

  await pressButton(/Failed/);
  await pressButton('Retry');

  expect(await screen.findByText('Retried')).toBeOnTheScreen();
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('opens a failed message in WhatsApp with its link', async () => {
  const { device } = await renderFailedMessage();

  await pressButton(/Failed/);
  await pressButton('Send from my WhatsApp');

  const expectedUrl = /^https:\/\/wa\.me\/972\d+\?text=Hi%20Noa.*%2Fm%2F\w{26}$/;
  await waitFor(() =>
    expect(device.system.openUrl).toHaveBeenCalledWith(expect.stringMatching(expectedUrl)),
  );
});

test('removes a dismissed message from the failures', async () => {
  await renderFailedMessage();
  await selectTab('Needs you');

  await pressButton(/Failed/);
  await pressButton('Dismiss');

  expect(await screen.findByText('Nothing needs you')).toBeOnTheScreen();
});
