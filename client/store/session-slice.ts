import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  token: string | null;
}

const initialState: SessionState = { token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, action: PayloadAction<string>) => ({ token: action.payload }),
    endSession: () => initialState,
  },
  selectors: { selectToken: (state) => state.token },
});

export const { startSession, endSession } = sessionSlice.actions;
export const { selectToken } = sessionSlice.selectors;

/** Carries the token that the server rejected, which can be that of an earlier session. */
export const reportRejectedToken = createAction<string>('session/reportRejectedToken');
