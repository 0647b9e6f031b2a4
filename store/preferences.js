import { createSlice } from '@reduxjs/toolkit';
import { selectDissolvedCouple } from './account';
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
    selectMapCamera: (state) => state.mapCamera,
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { preferencesChanged } = preferencesSlice.actions;
export const { selectHasSeenIntroduction, selectHasSeenNotificationPrompt, selectMapCamera } =
  preferencesSlice.selectors;

/** The couple that the partner dissolved, until the user has closed its notice. Otherwise null. */
export function selectUnacknowledgedDissolvedCouple(state) {
  const couple = selectDissolvedCouple(state);
  if (!couple || couple.isDissolvedByMe) return null;
  return couple.dissolvedAt === state.preferences.acknowledgedDissolvedAt ? null : couple;
}
