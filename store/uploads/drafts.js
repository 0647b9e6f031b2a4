import { randomUUID } from 'expo-crypto';
import { toCalendarDate } from '../../utils/dates';
import { KIND_LABELS } from '../../utils/memoryKinds';
import { MAX_PICK_COUNT, getLimitViolation } from '../../utils/posting/limits';
import { getItemDirectory, getMediaPath, getThumbnailPath } from '../../utils/posting/paths';
import { toastShown } from '../ui';
import { importFinished, importsStarted } from './activity';
import { prepareFiles } from './prepareFiles';
import { selectOwnedData } from './selectors';
import { itemAdded, itemUpdated, pickerTargetChanged } from './slice';

// A `target` is the { ownerKey, iso2 } of a draft. A `source` is a temporary file:
// { kind, uri, fileName?, contentType?, durationSec?, waveform?, takenAt?, isCapture? }.

const UNREADABLE_REASON = "It couldn't be read, or your phone's storage is full.";

// A file that remains is in the cache directory, which the system clears.
function discardSource({ uri }, pendingFiles) {
  return pendingFiles.deleteTemporaryFile(uri).catch(() => {});
}

/** Resolves to the new draft item, or to null if its owner's data was discarded meanwhile. */
function storeSource({ ownerKey, iso2 }, source) {
  return async (dispatch, getState, { services }) => {
    const { pendingFiles } = services;
    const isDiscarded = () => !selectOwnedData(getState(), ownerKey);

    const id = randomUUID();
    const { uri, thumbnailUri, ...metadata } = await prepareFiles(source, services);
    // Storing moves a video, which `addCapture` could then no longer save to the library.
    if (isDiscarded()) return null;

    const mediaPath = getMediaPath(ownerKey, id, metadata.contentType);
    const thumbnailPath = thumbnailUri && getThumbnailPath(ownerKey, id);
    if (thumbnailPath) await pendingFiles.storeFile(thumbnailUri, thumbnailPath);
    await pendingFiles.storeFile(uri, mediaPath);

    if (isDiscarded()) {
      await pendingFiles.deleteDirectory(getItemDirectory(ownerKey, id));
      return null;
    }
    const { kind, takenAt, isCapture: isOnlyCopy } = source;
    const item = { id, iso2, kind, takenAt, isOnlyCopy, mediaPath, thumbnailPath, ...metadata };
    dispatch(itemAdded({ ownerKey, item }));
    return item;
  };
}

/** Resolves to the reason why `source` was refused, or to null once it is in the draft. */
function importPickedSource(target, source) {
  return async (dispatch, _getState, { services: { fileUploader, pendingFiles } }) => {
    try {
      const sizeBytes = await fileUploader.getFileSize(source.uri);
      const violation = getLimitViolation({ ...source, sizeBytes });
      if (!violation) await dispatch(storeSource(target, source));
      return violation;
    } catch {
      return UNREADABLE_REASON;
    } finally {
      dispatch(importFinished());
      await discardSource(source, pendingFiles);
    }
  };
}

// One at a time, because decoding several photos at once can exhaust a phone's memory.
function importPickedSources(target, sources) {
  return async (dispatch) => {
    dispatch(importsStarted(sources.length));
    const rejections = [];
    for (const source of sources) {
      const reason = await dispatch(importPickedSource(target, source));
      if (reason) rejections.push({ name: source.fileName ?? KIND_LABELS[source.kind], reason });
    }
    return rejections;
  };
}

/** Adds the user's picks to the draft. Resolves to a `{ name, reason }` for each refused file. */
export function pickFromLibrary(target) {
  return async (dispatch, _getState, { services: { mediaPicker } }) => {
    dispatch(pickerTargetChanged(target));
    const sources = await mediaPicker
      .pickMedia({ selectionLimit: MAX_PICK_COUNT })
      .finally(() => dispatch(pickerTargetChanged(null)));
    return dispatch(importPickedSources(target, sources));
  };
}

/** Completes a `pickFromLibrary` that Android interrupted by destroying the app's activity. */
export function resumeInterruptedPick() {
  return async (dispatch, getState, { services: { mediaPicker } }) => {
    const target = getState().uploads.pickerTarget;
    if (!target) return;
    dispatch(pickerTargetChanged(null));
    const sources = await mediaPicker.getInterruptedPick();
    const rejections = await dispatch(importPickedSources(target, sources));
    if (rejections.length < sources.length) dispatch(toastShown('Your draft is in the Album tab'));
  };
}

/** The item keeps `isOnlyCopy` until this succeeds. A refusal or failure never blocks the post. */
export function saveItemToLibrary(ownerKey, { id, mediaPath }) {
  return async (dispatch, _getState, { services: { mediaLibrary, pendingFiles } }) => {
    const updateItem = (changes) => dispatch(itemUpdated({ ownerKey, id, changes }));
    try {
      updateItem({ isLibrarySaveRefused: false });
      const isSaved = await mediaLibrary.saveToLibrary(await pendingFiles.getFileUri(mediaPath));
      updateItem(isSaved ? { isOnlyCopy: false } : { isLibrarySaveRefused: true });
    } catch {
      dispatch(toastShown("This couldn't be saved to your phone's photos"));
    }
  };
}

/** Adds a photo, video or voice note that was just recorded to the draft. */
export function addCapture(target, capture) {
  return async (dispatch, _getState, { services: { mediaLibrary, pendingFiles } }) => {
    const source = { ...capture, takenAt: toCalendarDate(), isCapture: true };
    const belongsInLibrary = source.kind !== 'voice';
    dispatch(importsStarted(1));
    const item = await dispatch(storeSource(target, source)).catch(() => {
      dispatch(toastShown("That couldn't be added. Your phone's storage may be full."));
      return null;
    });
    dispatch(importFinished());

    if (item && belongsInLibrary) await dispatch(saveItemToLibrary(target.ownerKey, item));
    // Without a draft item, the library is the only place left for the capture.
    if (!item && belongsInLibrary) await mediaLibrary.saveToLibrary(source.uri).catch(() => false);
    await discardSource(source, pendingFiles);
  };
}
