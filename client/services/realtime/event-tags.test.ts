import { clientDirectoryApi as api } from '@/app/clients/use-client-directory';
import { createFakeDevice } from '@/tests/support/fakes/fake-device';
import { startStore } from '@/tests/support/start-store';

import { tagsByEventType, type Tag } from './event-tags';

/** Returns which of the client directory and a calendar week `tags` invalidate. */
async function listInvalidatedEndpoints(tags: readonly Tag[]): Promise<string[]> {
  const { store } = await startStore(createFakeDevice());
  const week = { from: '2027-01-10', to: '2027-01-16' };
  await store.dispatch(api.util.upsertQueryData('listAllClients', undefined, []));
  await store.dispatch(
    api.util.upsertQueryData('getCalendar', week, { days: [], appointments: [] }),
  );
  return api.util.selectInvalidatedBy(store.getState(), tags).map((entry) => entry.endpointName);
}

test.each([
  ['client.changed', ['listAllClients']],
  ['appointment.changed', ['getCalendar']],
  ['payment.changed', []],
] as const)('%s refetches %j of the large queries', async (eventType, expectedEndpoints) => {
  expect(await listInvalidatedEndpoints(tagsByEventType[eventType])).toEqual(expectedEndpoints);
});

test("a write to a client's file does not refetch the directory", async () => {
  expect(await listInvalidatedEndpoints(['Clients'])).toEqual([]);
});
