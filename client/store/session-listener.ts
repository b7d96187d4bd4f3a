import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import { api } from '@/services/api/generated/api';

import type { AppDispatch, RootState } from './create-store';
import { endSession, reportRejectedToken, selectToken } from './session-slice';

/** Ends the session whose token the server has rejected. */
export function createSessionListener(): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();

  listener.startListening({
    actionCreator: reportRejectedToken,
    effect: async ({ payload: rejectedToken }, { dispatch, getState }) => {
      // Ending the session aborts its writes, and one of them, such as an account deletion, can be
      // the cause of the rejection.
      await Promise.all(dispatch(api.util.getRunningMutationsThunk()));
      if (selectToken(getState()) === rejectedToken) dispatch(endSession());
    },
  });

  return listener.middleware;
}
