import type { RouteName } from '@/navigation/param-lists';
import type { Appointment, Client, Payment, Service } from '@/services/api/generated/api';

import {
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestService,
  type TestOwner,
} from '../../../dev/test-api';
import type { DevServer } from '../../../dev/test-server';
import { renderApp } from './render-app';

interface RegisterFixture {
  owner: TestOwner;
  /** A ₪200 Haircut with a ₪50 deposit. */
  service: Service;
  /** Noa Cohen. */
  client: Client;
  /** Books `service` on Thursday, outside the cancellation window. */
  bookVisit: (options?: { time?: string; requestDeposit?: boolean }) => Promise<Appointment>;
  /** Sells `service` for cash. */
  sellService: () => Promise<Payment>;
  openRoute: (name: RouteName, params?: object) => ReturnType<typeof renderApp>;
}

export async function createRegisterFixture(server: DevServer): Promise<RegisterFixture> {
  const owner = await createTestBusiness(server);
  const service = await createTestService(owner, { depositAgorot: 5_000 });
  const client = await createTestClient(owner);
  const line = { kind: 'service', itemId: service.id, quantity: 1, unitPriceAgorot: 20_000 };

  return {
    owner,
    service,
    client,
    bookVisit: ({ time = '12:00', requestDeposit } = {}) =>
      createTestAppointment(owner, {
        serviceId: service.id,
        clientId: client.id,
        startsAt: `2027-01-14T${time}:00+02:00`,
        requestDeposit,
      }),
    sellService: () =>
      owner.post('/sales', {
        draft: { clientId: client.id, lines: [line] },
        tenders: [{ method: 'cash', amountAgorot: 20_000 }],
        sendReceipt: false,
      }),
    openRoute: (name, params) => renderApp({ server, user: owner, route: { name, params } }),
  };
}
