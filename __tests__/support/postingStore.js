import { getOwnerKey } from '../../store/lifecycle';
import { pickFromLibrary } from '../../store/uploads/drafts';
import { selectItems } from '../../store/uploads/selectors';
import { draftOpened, draftPosted } from '../../store/uploads/slice';
import { ALEX, COUPLE } from './fixtures';
import { PHOTO_SOURCE, createPostingRoutes, createPostingServices } from './postingServices';
import { BACKOFF_DURATION_MS, advanceTime, startStore } from './startStore';

export const OWNER_KEY = getOwnerKey(ALEX.id, COUPLE.id);
export const TARGET = { ownerKey: OWNER_KEY, iso2: 'IT' };

/** A store in which Alex has opened the draft for Italy. */
export async function startPostingStore({ routes, services = createPostingServices() } = {}) {
  const phone = await startStore({ routes: createPostingRoutes(routes), services });
  phone.store.dispatch(draftOpened(TARGET));
  return phone;
}

/** Picks `sources` and posts them with `details`. Resolves to the id of the first item. */
export async function postSources({ store, services }, sources = [PHOTO_SOURCE], details = {}) {
  services.mediaPicker.pickMedia.mockResolvedValue(sources);
  await store.dispatch(pickFromLibrary(TARGET));
  const ids = selectItems(store.getState()).map(({ id }) => id);
  const detailsById = Object.fromEntries(ids.map((id) => [id, details]));
  store.dispatch(draftPosted({ ...TARGET, detailsById }));
  await advanceTime(5000);
  return ids[0];
}

export async function dispatchAndWait({ store }, action) {
  store.dispatch(action);
  await advanceTime(BACKOFF_DURATION_MS);
}

/** Keeps the next PUT in flight until its signal aborts it. */
export function holdNextPut({ services }) {
  services.fileUploader.putFile.mockImplementationOnce(
    ({ signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('aborted')));
      }),
  );
}

export function getPutOptions({ services }) {
  return services.fileUploader.putFile.mock.calls.map(([options]) => options);
}

export function getItems({ store }) {
  return selectItems(store.getState());
}
