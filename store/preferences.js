import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './lifecycle';
import { sessionStarted } from './session';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    hasSeenIntroduction: false,
    hasSeenNotificationPrompt: false,
    // The `dissolvedAt` of the last unpairing whose notice the user has closed.
    acknowledgedDissolvedAt: null,
    mapCamera: null,
  },
  reducers: {
    preferencesChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state) => {
        state.hasSeenIntroduction = true;
      })
      .addCase(sessionEnded, (state) => {
        state.mapCamera = null;
      }),
  selectors: {
    selectHasSeenIntroduction: (state) => state.hasSeenIntroduction,
    selectHasSeenNotificationPrompt: (state) => state.hasSeenNotificationPrompt,
    selectAcknowledgedDissolvedAt: (state) => state.acknowledgedDissolvedAt,
    selectMapCamera: (state) => state.mapCamera,
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { preferencesChanged } = preferencesSlice.actions;
export const {
  selectHasSeenIntroduction,
  selectHasSeenNotificationPrompt,
  selectAcknowledgedDissolvedAt,
  selectMapCamera,
} = preferencesSlice.selectors;
