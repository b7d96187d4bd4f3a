import { useEffect, type ReactNode } from 'react';

import { useIsOffline } from '@/hooks';
import { api } from '@/services/api/generated/api';
import { useEnvironment } from '@/services/environment';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { reportRejectedToken, selectToken } from '@/store/session-slice';

import { watchChanges } from './watch-changes';

/** Refetches what other devices change, while the app is online and in the foreground. */
export function RealtimeSync(): ReactNode {
  const dispatch = useAppDispatch();
  const { device, serverUrl } = useEnvironment();
  const token = useAppSelector(selectToken);
  const isInForeground = useAppSelector((state) => state.api.config.focused);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!token || isOffline || !isInForeground) return;
    const onUnauthenticated = (): void => void dispatch(reportRejectedToken(token));
    return watchChanges(
      { WebSocket: device.WebSocket, serverUrl, token, onUnauthenticated },
      (tags) => dispatch(api.util.invalidateTags(tags)),
    );
  }, [device, dispatch, isInForeground, isOffline, serverUrl, token]);

  return null;
}
