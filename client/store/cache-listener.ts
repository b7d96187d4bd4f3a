import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { api } from '@/services/api/generated/api';
import type { DeviceServices } from '@/services/device/device-services';

import type { RootState } from './create-store';
import { endSession, startSession } from './session-slice';
import { setLastUpdatedAt } from './sync-slice';

const isSessionChange = isAnyOf(startSession, endSession);
const selectSession = api.endpoints.getSession.select();

function selectBusinessId(state: RootState): string | undefined {
  return selectSession(state).data?.membership?.businessId;
}

/** Clears all cached data when the user or the business changes, and records calendar fetches. */
export function createCacheListener({ clock, files }: DeviceServices): Middleware {
  const listener = createListenerMiddleware<RootState>();

  listener.startListening({
    predicate: (action, state, previousState) => {
      if (!api.endpoints.getSession.matchFulfilled(action)) return isSessionChange(action);
      const previousId = selectBusinessId(previousState);
      return previousId !== undefined && previousId !== selectBusinessId(state);
    },
    effect: (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
    },
  });

  listener.startListening({ actionCreator: endSession, effect: () => files.deleteDownloads() });

  listener.startListening({
    matcher: api.endpoints.getCalendar.matchFulfilled,
    effect: (_action, { dispatch }) => {
      dispatch(setLastUpdatedAt(clock.getTime()));
    },
  });

  return listener.middleware;
}
