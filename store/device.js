import { createSlice, isFulfilled } from '@reduxjs/toolkit';

const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
  },
  // The system can report no connection while requests get through, as behind some VPNs.
  extraReducers: (builder) =>
    builder.addMatcher(
      (action) => isFulfilled(action) && Boolean(action.meta.baseQueryMeta?.response),
      (state) => {
        state.isOnline = true;
      },
    ),
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const deviceReducer = deviceSlice.reducer;
export const { connectivityChanged, foregroundChanged } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground } = deviceSlice.selectors;
