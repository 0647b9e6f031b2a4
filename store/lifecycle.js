import { createAction } from '@reduxjs/toolkit';

// Data on the phone is of two kinds. Cached data is a copy of the server's and belongs to whoever
// is signed in. Owned data (queued scratches, cleared areas, unposted media) exists only here and
// is stored under an owner key, so it outlasts a 401 and never reaches another user or couple.

/** The user signed out, was deleted, or got a 401. */
export const sessionEnded = createAction('lifecycle/sessionEnded');

/** The session ended or the couple changed: everything cached about a couple must go. */
export const cacheCleared = createAction('lifecycle/cacheCleared');

/** The payload is an owner key whose couple has ended or whose user has signed out. */
export const ownedDataDiscarded = createAction('lifecycle/ownedDataDiscarded');

/** The result is safe to use as a storage key and as a directory name. */
export function getOwnerKey(userId, coupleId) {
  return `${userId}_${coupleId}`;
}
