import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { connectivityChanged, foregroundChanged } from '../device';
import { ownedDataDiscarded } from '../lifecycle';
import { sessionStarted } from '../session';

// Work that finishes after its owner's data was discarded must not bring that data back.
function withOwnedData(reduce) {
  return (state, { payload }) => {
    const ownedData = state.dataByOwner[payload.ownerKey];
    if (ownedData) reduce(ownedData, payload);
  };
}

function withItem(reduce) {
  return withOwnedData(({ items }, payload) => {
    const item = items.find(({ id }) => id === payload.id);
    if (item) reduce(item, payload);
  });
}

function queueItem(item) {
  item.status = 'queued';
  item.failure = null;
}

const isConnectionLikelyBack = isAnyOf(
  sessionStarted,
  (action) => isAnyOf(connectivityChanged, foregroundChanged)(action) && action.payload,
);

const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {
    // Owner key -> { items, fieldsByIso2 }. An item's status is 'draft', 'queued' or 'failed'.
    dataByOwner: {},
    // The { ownerKey, iso2 } that the system picker is open for.
    pickerTarget: null,
  },
  reducers: {
    draftOpened(state, { payload: { ownerKey } }) {
      state.dataByOwner[ownerKey] ??= { items: [], fieldsByIso2: {} };
    },
    draftFieldsChanged: withOwnedData(({ fieldsByIso2 }, { iso2, fields }) => {
      fieldsByIso2[iso2] = fields;
    }),
    draftPosted: withOwnedData(({ items, fieldsByIso2 }, { iso2, detailsById }) => {
      items
        .filter(({ id }) => id in detailsById)
        .forEach((item) => queueItem(Object.assign(item, detailsById[item.id])));
      delete fieldsByIso2[iso2];
    }),
    pickerTargetChanged(state, { payload: target }) {
      state.pickerTarget = target;
    },
    itemAdded: withOwnedData(({ items }, { item }) => {
      items.push({ ...item, status: 'draft' });
    }),
    itemUpdated: withItem((item, { changes }) => Object.assign(item, changes)),
    itemFailed: withItem((item, { failure }) => Object.assign(item, { status: 'failed', failure })),
    itemRetried: withItem(queueItem),
    itemRemoved: withOwnedData((ownedData, { id }) => {
      ownedData.items = ownedData.items.filter((item) => item.id !== id);
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(ownedDataDiscarded, (state, { payload: ownerKey }) => {
        delete state.dataByOwner[ownerKey];
        if (state.pickerTarget?.ownerKey === ownerKey) state.pickerTarget = null;
      })
      .addMatcher(isConnectionLikelyBack, (state) => {
        Object.values(state.dataByOwner)
          .flatMap(({ items }) => items)
          .filter(({ failure }) => failure?.isTransient)
          .forEach(queueItem);
      }),
});

export const uploadsReducer = uploadsSlice.reducer;
export const {
  draftOpened,
  draftFieldsChanged,
  draftPosted,
  pickerTargetChanged,
  itemAdded,
  itemUpdated,
  itemFailed,
  itemRetried,
  itemRemoved,
} = uploadsSlice.actions;
