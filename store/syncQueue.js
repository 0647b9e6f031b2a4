import { createSlice } from '@reduxjs/toolkit';
import { selectOwnerKey } from './account';
import { ownedDataDiscarded } from './lifecycle';

const NO_PENDING_SCRATCHES = {};

const syncQueueSlice = createSlice({
  name: 'syncQueue',
  // Owner key -> iso2 -> { progress, revision }.
  initialState: { pendingScratchesByOwner: {} },
  reducers: {
    scratchQueued(state, { payload: { ownerKey, iso2, progress, revision } }) {
      const pendingScratches = state.pendingScratchesByOwner[ownerKey] ?? {};
      const queued = pendingScratches[iso2];
      if (queued?.revision === revision && queued.progress >= progress) return;
      pendingScratches[iso2] = { progress, revision };
      state.pendingScratchesByOwner[ownerKey] = pendingScratches;
    },
    // Progress that was queued while the request was in flight stays in the queue.
    scratchDequeued(state, { payload: { ownerKey, iso2, progress, revision } }) {
      const queued = state.pendingScratchesByOwner[ownerKey]?.[iso2];
      if (queued?.progress === progress && queued.revision === revision) {
        delete state.pendingScratchesByOwner[ownerKey][iso2];
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(ownedDataDiscarded, (state, { payload: ownerKey }) => {
      delete state.pendingScratchesByOwner[ownerKey];
    }),
});

export const syncQueueReducer = syncQueueSlice.reducer;
export const { scratchQueued, scratchDequeued } = syncQueueSlice.actions;

export function selectPendingScratches(state) {
  return state.syncQueue.pendingScratchesByOwner[selectOwnerKey(state)] ?? NO_PENDING_SCRATCHES;
}
