import { getErrorCode } from '../../utils/api/errors';
import { selectCoupleId, selectOwnerKey } from '../account';
import { sendMutation } from '../api';
import { uploadProgressed } from './activity';
import { selectItem } from './selectors';
import { itemUpdated } from './slice';
import { throwIfAborted, uploadFile } from './uploadFile';

// What to change in an item so that the server accepts it at the next attempt.
const REPAIRS_BY_ERROR_CODE = {
  upload_missing: { mediaKey: null, thumbnailKey: null },
  trip_missing: { tripId: null },
};

function createMemoryBody(item, coupleId) {
  const { id, iso2, kind, mediaKey, thumbnailKey, tripId, caption, takenAt, postedOn } = item;
  const { durationSec, width, height, waveform } = item;
  const details = { tripId, caption, takenAt, postedOn, durationSec, width, height, waveform };
  return { id, coupleId, iso2, kind, mediaKey, thumbnailKey, ...details };
}

/**
 * Uploads the files that the item `id` has no key for, and creates its memory. The item's id is
 * the memory's id, so repeating this after a lost response creates one memory.
 */
export function postItem(id, signal) {
  return async (dispatch, getState, { services: { pendingFiles } }) => {
    const ownerKey = selectOwnerKey(getState());
    const coupleId = selectCoupleId(getState());
    const updateItem = (changes) => dispatch(itemUpdated({ ownerKey, id, changes }));
    const reportProgress = (progress) => dispatch(uploadProgressed({ id, progress }));
    const repairedErrorCodes = new Set();

    async function uploadPath(path, options) {
      const uri = await pendingFiles.getFileUri(path);
      return dispatch(uploadFile({ uri, coupleId, signal, ...options }));
    }

    async function uploadMissingFiles(item) {
      const { kind, contentType, mediaPath, thumbnailPath } = item;
      reportProgress(0);
      if (!item.mediaKey) {
        const options = { kind, contentType, onProgress: reportProgress };
        updateItem({ mediaKey: await uploadPath(mediaPath, options) });
      }
      reportProgress(1);
      if (thumbnailPath && !item.thumbnailKey) {
        const options = { kind: 'thumbnail', contentType: 'image/jpeg' };
        updateItem({ thumbnailKey: await uploadPath(thumbnailPath, options) });
      }
    }

    async function attemptPost() {
      throwIfAborted(signal);
      await uploadMissingFiles(selectItem(getState(), id));
      throwIfAborted(signal);
      const body = createMemoryBody(selectItem(getState(), id), coupleId);
      try {
        await dispatch(sendMutation('createMemory', { body }));
      } catch (error) {
        const errorCode = getErrorCode(error);
        if (!REPAIRS_BY_ERROR_CODE[errorCode] || repairedErrorCodes.has(errorCode)) throw error;
        repairedErrorCodes.add(errorCode);
        updateItem(REPAIRS_BY_ERROR_CODE[errorCode]);
        await attemptPost();
      }
    }

    await attemptPost();
  };
}
