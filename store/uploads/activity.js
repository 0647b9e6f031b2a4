import { createSlice } from '@reduxjs/toolkit';

// What is running now. It is not persisted, because nothing is running after a restart.
const activitySlice = createSlice({
  name: 'uploadActivity',
  initialState: { activeUpload: null, importCount: 0 },
  reducers: {
    uploadProgressed(state, { payload: { id, progress } }) {
      state.activeUpload = { id, progress };
    },
    uploadStopped(state) {
      state.activeUpload = null;
    },
    importsStarted(state, { payload: sourceCount }) {
      state.importCount += sourceCount;
    },
    importFinished(state) {
      state.importCount -= 1;
    },
  },
  selectors: {
    /** 0 to 1, or null unless the item `id` is uploading. */
    selectUploadProgress: ({ activeUpload }, id) =>
      activeUpload?.id === id ? activeUpload.progress : null,
    selectImportCount: (state) => state.importCount,
  },
});

export const uploadActivityReducer = activitySlice.reducer;
export const { uploadProgressed, uploadStopped, importsStarted, importFinished } =
  activitySlice.actions;
export const { selectUploadProgress, selectImportCount } = activitySlice.selectors;
