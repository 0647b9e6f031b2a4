import { getOwnerKey } from '../../store/lifecycle';
import { draftOpened } from '../../store/uploads/slice';
import { ALEX, COUPLE } from './fixtures';
import { createPostingRoutes, createPostingServices } from './postingServices';
import { startStore } from './startStore';

export const OWNER_KEY = getOwnerKey(ALEX.id, COUPLE.id);
export const TARGET = { ownerKey: OWNER_KEY, iso2: 'IT' };

/** A store in which Alex has opened the draft for Italy. */
export async function startPostingStore({ routes, services = createPostingServices() } = {}) {
  const phone = await startStore({ routes: createPostingRoutes(routes), services });
  phone.store.dispatch(draftOpened(TARGET));
  return phone;
}

/** A promise that the test settles, to hold a step of the code under test. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}
