import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './lifecycle';

const sessionSlice = createSlice({
  name: 'session',
  // `generation` changes with the session and stays when only the token is refreshed.
  initialState: { isRestored: false, token: null, generation: 0 },
  reducers: {
    sessionStarted: (state, { payload: token }) => ({
      isRestored: true,
      token,
      generation: state.generation + 1,
    }),
    tokenRefreshed(state, { payload: token }) {
      state.token = token;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state) => ({
      isRestored: true,
      token: null,
      generation: state.generation + 1,
    })),
  selectors: {
    selectIsSessionRestored: (state) => state.isRestored,
    selectIsSignedIn: (state) => state.token !== null,
    selectToken: (state) => state.token,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionStarted, tokenRefreshed } = sessionSlice.actions;
export const { selectIsSessionRestored, selectIsSignedIn, selectToken } = sessionSlice.selectors;
