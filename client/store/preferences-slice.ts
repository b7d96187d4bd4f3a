import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@kavua/common/language';

export interface PreferencesState {
  /** Null follows the device's language. */
  language: Language | null;
}

const initialState: PreferencesState = { language: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setLanguage: (state, action: PayloadAction<Language>) => {
      state.language = action.payload;
    },
  },
});

export const { setLanguage } = preferencesSlice.actions;
