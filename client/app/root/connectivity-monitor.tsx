import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useDevice, useIsOffline } from '@/hooks';
import { baseApi } from '@/services/api/base-api';
import { setConnected } from '@/store/connectivity-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const healthCheckIntervalMs = 5000;

const { onFocus, onFocusLost, onOffline, onOnline } = baseApi.internalActions;

/** Tracks the network and the server, and refetches queries on reconnect and on app resume. */
export function ConnectivityMonitor(): ReactNode {
  const dispatch = useAppDispatch();
  const { connectivity } = useDevice();
  const isConnected = useAppSelector((state) => state.connectivity.isConnected);
  const isOffline = useIsOffline();

  baseApi.useCheckHealthQuery(undefined, {
    skip: !isOffline || !isConnected,
    pollingInterval: healthCheckIntervalMs,
  });

  useEffect(
    () => connectivity.subscribe((hasNetwork) => dispatch(setConnected(hasNetwork))),
    [connectivity, dispatch],
  );

  useEffect(() => {
    dispatch(isOffline ? onOffline() : onOnline());
  }, [dispatch, isOffline]);

  useEffect(() => {
    let isInBackground = false;
    // iOS is `inactive` under Control Center or a system prompt, and keeps its connections there.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== (isInBackground ? 'active' : 'background')) return;
      isInBackground = !isInBackground;
      dispatch(isInBackground ? onFocusLost() : onFocus());
    });
    return () => subscription.remove();
  }, [dispatch]);

  return null;
}
