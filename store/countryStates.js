import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { api } from './api';
import { cacheCleared } from './lifecycle';

const { listCountryStates, putScratch, deleteScratch, askPartner } = api.endpoints;

const isStateWritten = isAnyOf(
  putScratch.matchFulfilled,
  deleteScratch.matchFulfilled,
  askPartner.matchFulfilled,
);

const initialState = {
  byIso2: {},
  // Celebrations seen on this phone, which the server may not have heard of yet.
  celebratedIso2s: [],
  // A read that started before a write may hold older data than the write's response.
  validReadId: null,
};

const countryStatesSlice = createSlice({
  name: 'countryStates',
  initialState,
  reducers: {
    countriesCelebrated(state, { payload: iso2s }) {
      state.celebratedIso2s = [...new Set([...state.celebratedIso2s, ...iso2s])];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(cacheCleared, () => initialState)
      .addMatcher(listCountryStates.matchPending, (state, { meta }) => {
        state.validReadId = meta.requestId;
      })
      .addMatcher(listCountryStates.matchFulfilled, (state, { payload, meta }) => {
        if (meta.requestId !== state.validReadId) return;
        state.byIso2 = Object.fromEntries(payload.states.map((entry) => [entry.iso2, entry]));
      })
      .addMatcher(isStateWritten, (state, { payload }) => {
        state.validReadId = null;
        const isOlderThanOpening = state.byIso2[payload.iso2]?.openedAt && !payload.openedAt;
        if (!isOlderThanOpening) state.byIso2[payload.iso2] = payload;
      }),
  selectors: {
    selectServerStates: (state) => state.byIso2,
    selectCelebratedIso2s: (state) => state.celebratedIso2s,
  },
});

export const countryStatesReducer = countryStatesSlice.reducer;
export const { countriesCelebrated } = countryStatesSlice.actions;
export const { selectServerStates, selectCelebratedIso2s } = countryStatesSlice.selectors;
