import type { DeviceServices } from '@/services/device/device-services';
import { createStore, type PersistedStore } from '@/store/create-store';

export type StoreDevice = Pick<DeviceServices, 'secureStorage' | 'cacheStorage' | 'clock'>;

/** Creates the app's store without a UI, and resolves once it has read the device's storage. */
export function startStore(device: StoreDevice): Promise<PersistedStore> {
  const persistedStore = createStore({ device: device as DeviceServices, serverUrl: '' });
  const { persistor } = persistedStore;
  return new Promise((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve(persistedStore));
  });
}
