import { FINISH_THRESHOLD } from '../../utils/countryProgress';
import { selectOwnerKey } from '../account';
import { api } from '../api';
import { ownedDataDiscarded } from '../lifecycle';
import { scratchQueued } from '../syncQueue';
import { getAreaKey, getAreaKeyPrefix } from './areaStorage';

export { loadScratchArea, saveScratchArea } from './areaStorage';

/** Deletes a cleared area once it is finished, undone or without an owner. */
export function registerScratchListeners(startListening, { storage }) {
  startListening({
    predicate: (action) =>
      scratchQueued.match(action) && action.payload.progress >= FINISH_THRESHOLD,
    effect: ({ payload }) => storage.removeItem(getAreaKey(payload)),
  });

  startListening({
    matcher: api.endpoints.deleteScratch.matchFulfilled,
    effect: ({ payload: { iso2 } }, { getState }) =>
      storage.removeItem(getAreaKey({ ownerKey: selectOwnerKey(getState()), iso2 })),
  });

  startListening({
    actionCreator: ownedDataDiscarded,
    effect: async ({ payload: ownerKey }) => {
      const keys = await storage.getAllKeys();
      await storage.multiRemove(keys.filter((key) => key.startsWith(getAreaKeyPrefix(ownerKey))));
    },
  });
}
