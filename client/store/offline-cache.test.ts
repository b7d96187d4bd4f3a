import { shiftDate } from '@kavua/common/local-date';
import { api, type Session } from '@/services/api/generated/api';
import { createFakeDevice, type FakeDevice } from '@/tests/support/fakes/fake-device';
import { startStore } from '@/tests/support/start-store';

import { getWeekSlot, persistedWeekOffsets, persistQuery } from './offline-cache';
import { endSession, startSession } from './session-slice';

const staff = [{ name: 'Dana' }];
const selectStaff = api.endpoints.listStaff.select();

async function persistStaff(device: FakeDevice): Promise<void> {
  const { store, persistor } = await startStore(device);
  store.dispatch(startSession('token'));
  store.dispatch(
    persistQuery({ slot: 'staff', query: { endpointName: 'listStaff', value: staff } }),
  );
  await persistor.flush();
}

async function restoreStaff(device: FakeDevice): Promise<unknown> {
  return selectStaff((await startStore(device)).store.getState()).data;
}

test('restores a persisted query', async () => {
  const device = createFakeDevice();
  await persistStaff(device);

  expect(await restoreStaff(device)).toEqual(staff);
});

test('restores nothing without a session', async () => {
  const device = createFakeDevice();
  await persistStaff(device);

  device.secureStorage.values.clear();

  expect(await restoreStaff(device)).toBeUndefined();
});

test('discards a cache of another version', async () => {
  const device = createFakeDevice();
  await persistStaff(device);
  const { values } = device.cacheStorage;

  const storedSlot = JSON.parse(values.get('kavua.cache.staff.0')!);
  values.set('kavua.cache.staff.0', JSON.stringify({ ...storedSlot, _persist: '{"version":0}' }));

  expect(await restoreStaff(device)).toBeUndefined();
});

test("clears both caches when the session's business changes", async () => {
  const device = createFakeDevice();
  await persistStaff(device);
  const { store } = await startStore(device);

  for (const businessId of ['first', 'second']) {
    const session = { membership: { businessId } } as Session;
    await store.dispatch(api.util.upsertQueryData('getSession', undefined, session));
  }

  expect(selectStaff(store.getState()).data).toBeUndefined();
  expect(store.getState().offlineCache.staff.query).toBeNull();
});

test('deletes downloaded documents when the session ends', async () => {
  const device = createFakeDevice();
  const { store } = await startStore(device);

  store.dispatch(endSession());

  expect(device.files.deleteDownloads).toHaveBeenCalledTimes(1);
});

test('gives each persisted week a slot of its own', () => {
  const slots = persistedWeekOffsets.map((offset) =>
    getWeekSlot(shiftDate('2027-03-21', offset * 7)),
  );

  expect(slots.sort()).toEqual(['week0', 'week1', 'week2', 'week3', 'week4', 'week5']);
});
