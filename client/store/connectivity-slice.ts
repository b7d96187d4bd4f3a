import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectivityState {
  /** Whether the device has a network. */
  isConnected: boolean;
  /** False from a request that did not reach the server until one succeeds. */
  isServerReachable: boolean;
}

const initialState: ConnectivityState = { isConnected: true, isServerReachable: true };

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    setConnected: (state, action: PayloadAction<boolean>) => {
      state.isConnected = action.payload;
    },
    setServerReachable: (state, action: PayloadAction<boolean>) => {
      state.isServerReachable = action.payload;
    },
  },
  selectors: { selectIsOffline: (state) => !state.isConnected || !state.isServerReachable },
});

export const { setConnected, setServerReachable } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
