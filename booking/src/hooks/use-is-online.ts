import { useSyncExternalStore } from 'react';

function subscribeToConnectivity(onChange: () => void): () => void {
  const controller = new AbortController();
  addEventListener('online', onChange, { signal: controller.signal });
  addEventListener('offline', onChange, { signal: controller.signal });
  return () => controller.abort();
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => navigator.onLine);
}
