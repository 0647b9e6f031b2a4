import { parseArea, serializeArea } from '../../utils/scratch/areaFormat';
import { createLevels } from '../../utils/scratch/grid';
import { selectOwnerKey } from '../account';
import { toastShown } from '../ui';

const SAVE_FAILURE_MESSAGE = "Couldn't save your scratching on this phone";

export function getAreaKeyPrefix(ownerKey) {
  return `scratchArea:${ownerKey}:`;
}

export function getAreaKey({ ownerKey, iso2 }) {
  return getAreaKeyPrefix(ownerKey) + iso2;
}

/**
 * Resolves to the saved levels of `scratch`, which is `{ ownerKey, iso2, revision }`, or to whole
 * foil if there are none that can be read.
 */
export function loadScratchArea(scratch) {
  return async (_dispatch, _getState, { services: { storage } }) => {
    const key = getAreaKey(scratch);
    const area = parseArea(await storage.getItem(key).catch(() => null));
    if (area?.revision === scratch.revision) return area.levels;
    // A newer revision is kept: it means that the states have not loaded yet.
    if (area?.revision < scratch.revision) storage.removeItem(key);
    return createLevels();
  };
}

export function saveScratchArea(scratch, levels) {
  return async (dispatch, getState, { services: { storage } }) => {
    // A stroke can end after its owner's data was discarded.
    if (selectOwnerKey(getState()) !== scratch.ownerKey) return;
    try {
      await storage.setItem(getAreaKey(scratch), serializeArea({ ...scratch, levels }));
    } catch {
      dispatch(toastShown(SAVE_FAILURE_MESSAGE));
    }
  };
}
