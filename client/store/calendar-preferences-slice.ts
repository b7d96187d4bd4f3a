import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { baseApi } from '@/services/api/base-api';

export const calendarViews = ['day', 'week', 'list'] as const;

export type CalendarView = (typeof calendarViews)[number];

export interface CalendarPreferencesState {
  /** Null is the device's default: the week on a tablet and the day on a phone. */
  view: CalendarView | null;
  /** Empty shows all staff. */
  staffFilter: string[];
}

const initialState: CalendarPreferencesState = { view: null, staffFilter: [] };

export const calendarPreferencesSlice = createSlice({
  name: 'calendarPreferences',
  initialState,
  reducers: {
    setCalendarView: (state, action: PayloadAction<CalendarView>) => {
      state.view = action.payload;
    },
    setStaffFilter: (state, action: PayloadAction<string[]>) => {
      state.staffFilter = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(baseApi.util.resetApiState, () => initialState),
});

export const { setCalendarView, setStaffFilter } = calendarPreferencesSlice.actions;
