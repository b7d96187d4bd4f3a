import type { Connectivity } from '@/services/device/connectivity';

export function createFakeConnectivity(): Connectivity & {
  setConnected: (isConnected: boolean) => void;
} {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  return {
    subscribe: (listener) => {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected: (value) => {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
