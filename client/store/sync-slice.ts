import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { baseApi } from '@/services/api/base-api';

export interface SyncState {
  /** When the calendar was last fetched, in epoch milliseconds. */
  lastUpdatedAt: number | null;
}

const initialState: SyncState = { lastUpdatedAt: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    setLastUpdatedAt: (_state, action: PayloadAction<number>) => ({
      lastUpdatedAt: action.payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(baseApi.util.resetApiState, () => initialState),
  selectors: { selectLastUpdatedAt: (state) => state.lastUpdatedAt },
});

export const { setLastUpdatedAt } = syncSlice.actions;
export const { selectLastUpdatedAt } = syncSlice.selectors;
