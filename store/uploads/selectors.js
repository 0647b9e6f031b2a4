import { createSelector } from '@reduxjs/toolkit';
import { selectOwnerKey } from '../account';

const NO_ITEMS = [];

export function selectOwnedData(state, ownerKey = selectOwnerKey(state)) {
  return state.uploads.dataByOwner[ownerKey];
}

/** Every unposted item of the signed-in user in their current couple, drafts included. */
export function selectItems(state) {
  return selectOwnedData(state)?.items ?? NO_ITEMS;
}

export function selectItem(state, id) {
  return selectItems(state).find((item) => item.id === id);
}

export function selectPendingPostCount(state) {
  return selectItems(state).length;
}

function createItemsSelector(statuses) {
  return createSelector([selectItems, (_state, iso2) => iso2], (items, iso2) =>
    items.filter((item) => statuses.includes(item.status) && (!iso2 || item.iso2 === iso2)),
  );
}

/** Both take an optional `iso2`. */
export const selectDraftItems = createItemsSelector(['draft']);
export const selectSubmittedItems = createItemsSelector(['queued', 'failed']);

export function selectDraftFields(state, iso2) {
  return selectOwnedData(state)?.fieldsByIso2[iso2];
}
