import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './lifecycle';

const initialState = { toast: null, isPairingRequested: false, mapFocusIso2: null };

const uiSlice = createSlice({
  name: 'ui',
  initialState,
  reducers: {
    toastShown(state, { payload: message }) {
      state.toast = { message };
    },
    toastDismissed(state) {
      state.toast = null;
    },
    pairingRequested(state) {
      state.isPairingRequested = true;
    },
    pairingOpened(state) {
      state.isPairingRequested = false;
    },
    mapFocusChanged(state, { payload: iso2 }) {
      state.mapFocusIso2 = iso2;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectToast: (state) => state.toast,
    selectIsPairingRequested: (state) => state.isPairingRequested,
    selectMapFocusIso2: (state) => state.mapFocusIso2,
  },
});

export const uiReducer = uiSlice.reducer;
export const { toastShown, toastDismissed, pairingRequested, pairingOpened, mapFocusChanged } =
  uiSlice.actions;
export const { selectToast, selectIsPairingRequested, selectMapFocusIso2 } = uiSlice.selectors;
