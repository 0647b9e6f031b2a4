import { createDeferred } from '../../__tests__/support/createDeferred';
import { PHOTO_SOURCE, VIDEO_SOURCE } from '../../__tests__/support/postingServices';
import { OWNER_KEY, TARGET, startPostingStore } from '../../__tests__/support/postingStore';
import { advanceTime } from '../../__tests__/support/startStore';
import { ownedDataDiscarded } from '../lifecycle';
import { selectToast } from '../ui';
import { selectImportCount } from './activity';
import { addCapture, pickFromLibrary } from './drafts';
import { selectItems, selectPendingPostCount } from './selectors';

const VOICE_CAPTURE = {
  kind: 'voice',
  uri: 'file:///a.m4a',
  contentType: 'audio/mp4',
  durationSec: 4,
};

let store;
let services;
const getItems = () => selectItems(store.getState());

function pickSources(...sources) {
  services.mediaPicker.pickMedia.mockResolvedValue(sources);
  return store.dispatch(pickFromLibrary(TARGET));
}

beforeEach(async () => {
  ({ store, services } = await startPostingStore());
});

describe('picking from the library', () => {
  test('stores a JPEG and its thumbnail under the owner key, by relative path', async () => {
    await pickSources(PHOTO_SOURCE);
    const [{ id, contentType }] = getItems();
    expect(contentType).toBe('image/jpeg');
    expect([...services.pendingFiles.paths].sort()).toEqual(
      [`${OWNER_KEY}/${id}/${id}.jpg`, `${OWNER_KEY}/${id}/thumbnail.jpg`].sort(),
    );
    expect(JSON.stringify(store.getState().uploads)).not.toContain('file://');
  });

  test("deletes the picker's copy, which can hold GPS tags", async () => {
    await pickSources(PHOTO_SOURCE);
    expect(services.pendingFiles.deleteTemporaryFile).toHaveBeenCalledWith(PHOTO_SOURCE.uri);
  });

  test('counts drafts as pending posts', async () => {
    await pickSources(PHOTO_SOURCE, VIDEO_SOURCE);
    expect(selectPendingPostCount(store.getState())).toBe(2);
  });

  test('refuses an overlong video without decoding it', async () => {
    const rejections = await pickSources({ ...VIDEO_SOURCE, durationSec: 61 });
    expect(rejections).toEqual([{ name: 'VID_1.mp4', reason: expect.stringContaining('60 s') }]);
    expect(services.mediaEncoder.extractVideoFrame).not.toHaveBeenCalled();
  });

  test('keeps the other files when one cannot be decoded', async () => {
    services.mediaEncoder.extractVideoFrame.mockRejectedValue(new Error('corrupt'));
    expect(await pickSources(VIDEO_SOURCE, PHOTO_SOURCE)).toHaveLength(1);
    expect(getItems()).toMatchObject([{ kind: 'photo' }]);
    expect(selectImportCount(store.getState())).toBe(0);
  });

  test("imports every file when the picker's copies cannot be deleted", async () => {
    services.pendingFiles.deleteTemporaryFile.mockRejectedValue(new Error('read-only'));
    await pickSources(PHOTO_SOURCE, PHOTO_SOURCE);
    expect(getItems()).toHaveLength(2);
    expect(selectImportCount(store.getState())).toBe(0);
  });

  test('recovers a pick during which Android destroyed the activity', async () => {
    services.mediaPicker.pickMedia.mockReturnValue(createDeferred().promise);
    store.dispatch(pickFromLibrary(TARGET));
    await advanceTime();

    services.mediaPicker.getInterruptedPick.mockResolvedValue([PHOTO_SOURCE]);
    ({ store } = await startPostingStore({ services }));
    expect(getItems()).toMatchObject([{ kind: 'photo', iso2: 'IT', status: 'draft' }]);
  });

  test('keeps no file that finishes encoding after the couple has ended', async () => {
    const encoding = createDeferred();
    services.mediaEncoder.encodeJpeg.mockReturnValueOnce(encoding.promise);
    const pick = pickSources(PHOTO_SOURCE);
    await advanceTime();
    store.dispatch(ownedDataDiscarded(OWNER_KEY));
    encoding.resolve({ uri: 'file:///late.jpg', width: 1, height: 1 });
    await pick;

    expect(store.getState().uploads.dataByOwner).toEqual({});
    expect(services.pendingFiles.paths.size).toBe(0);
  });
});

describe('adding a capture', () => {
  test("saves a video to the phone's library from its stored file", async () => {
    await store.dispatch(addCapture(TARGET, VIDEO_SOURCE));
    const storedUri = `file:///documents/${getItems()[0].mediaPath}`;
    expect(services.mediaLibrary.saveToLibrary).toHaveBeenCalledWith(storedUri);
  });

  test('leaves a voice note out of the library', async () => {
    await store.dispatch(addCapture(TARGET, VOICE_CAPTURE));
    expect(getItems()).toHaveLength(1);
    expect(services.mediaLibrary.saveToLibrary).not.toHaveBeenCalled();
  });

  test('keeps a video whose thumbnail cannot be made', async () => {
    services.mediaEncoder.extractVideoFrame.mockRejectedValue(new Error('no frame'));
    await store.dispatch(addCapture(TARGET, VIDEO_SOURCE));
    expect(getItems()).toMatchObject([{ kind: 'video', thumbnailPath: undefined }]);
  });

  test('saves the original to the library when the draft cannot hold it', async () => {
    services.pendingFiles.storeFile.mockRejectedValue(new Error('disk full'));
    await store.dispatch(addCapture(TARGET, PHOTO_SOURCE));
    expect(services.mediaLibrary.saveToLibrary).toHaveBeenCalledWith(PHOTO_SOURCE.uri);
    expect(selectToast(store.getState()).message).toMatch(/couldn't be added/);
  });

  test('saves a video to the library when the couple ended while it was recorded', async () => {
    store.dispatch(ownedDataDiscarded(OWNER_KEY));
    await store.dispatch(addCapture(TARGET, VIDEO_SOURCE));
    expect(services.pendingFiles.storeFile).not.toHaveBeenCalled();
    expect(services.mediaLibrary.saveToLibrary).toHaveBeenCalledWith(VIDEO_SOURCE.uri);
  });

  test('saves a video to the library when the couple ends while it is prepared', async () => {
    const frame = createDeferred();
    services.mediaEncoder.extractVideoFrame.mockReturnValueOnce(frame.promise);
    const addition = store.dispatch(addCapture(TARGET, VIDEO_SOURCE));
    store.dispatch(ownedDataDiscarded(OWNER_KEY));
    frame.resolve({ uri: 'file:///frame.jpg', width: 1, height: 1 });
    await addition;

    expect(services.pendingFiles.storeFile).not.toHaveBeenCalled();
    expect(services.mediaLibrary.saveToLibrary).toHaveBeenCalledWith(VIDEO_SOURCE.uri);
  });

  test('keeps the draft across a restart', async () => {
    await store.dispatch(addCapture(TARGET, VOICE_CAPTURE));
    await advanceTime();
    ({ store } = await startPostingStore({ services }));
    expect(getItems()).toMatchObject([{ kind: 'voice', status: 'draft' }]);
  });
});
