import { isTransientError } from '../../utils/api/baseApi';
import { getErrorMessage } from '../../utils/api/errors';
import { getItemDirectory } from '../../utils/posting/paths';
import { formatCount } from '../../utils/text';
import { selectOwnerKey } from '../account';
import { sendMutation } from '../api';
import { selectIsOnline } from '../device';
import { ownedDataDiscarded } from '../lifecycle';
import { selectIsSignedIn, sessionStarted } from '../session';
import { toastShown } from '../ui';
import { uploadStopped } from './activity';
import { resumeInterruptedPick } from './drafts';
import { postItem } from './postItem';
import { selectItem, selectItems, selectOwnedData } from './selectors';
import { itemFailed, itemRemoved } from './slice';

function selectNextItem(state) {
  const canUpload = selectIsSignedIn(state) && selectIsOnline(state);
  return canUpload ? selectItems(state).find(({ status }) => status === 'queued') : undefined;
}

function describeFailure(error) {
  const isTransient = isTransientError(error);
  return {
    isTransient,
    message: isTransient ? "The upload didn't finish" : getErrorMessage(error),
  };
}

/** Resolves to whether the item `id` became a memory. */
async function processItem(id, { dispatch, getState }, startListening) {
  const ownerKey = selectOwnerKey(getState());
  const controller = new AbortController();
  // The item leaves the selection when it is cancelled and when the user or couple changes.
  const stopListening = startListening({
    predicate: (_action, state) => !selectItem(state, id),
    effect: () => controller.abort(),
  });

  try {
    await dispatch(postItem(id, controller.signal));
    const wasCancelled = controller.signal.aborted && selectOwnerKey(getState()) === ownerKey;
    // The request that creates the memory cannot be recalled, so a late cancel undoes it.
    if (wasCancelled) await dispatch(sendMutation('deleteMemory', { id }));
    dispatch(itemRemoved({ ownerKey, id }));
    return !wasCancelled;
  } catch (error) {
    const failure = describeFailure(error);
    if (!controller.signal.aborted) dispatch(itemFailed({ ownerKey, id, failure }));
    return false;
  } finally {
    stopListening();
    dispatch(uploadStopped());
  }
}

async function drainQueue(listenerApi, startListening) {
  const { dispatch, getState } = listenerApi;
  let postedCount = 0;
  for (let item = selectNextItem(getState()); item; item = selectNextItem(getState())) {
    if (await processItem(item.id, listenerApi, startListening)) postedCount += 1;
  }
  if (postedCount > 0) {
    dispatch(toastShown(`${formatCount(postedCount, 'memory', 'memories')} posted`));
  }
}

export function registerUploadListeners(startListening, { pendingFiles }) {
  startListening({
    predicate: (_action, state) => selectNextItem(state) !== undefined,
    // Unsubscribing keeps one upload in flight, so memories are created in the order of the draft.
    effect: async (_action, listenerApi) => {
      listenerApi.unsubscribe();
      await drainQueue(listenerApi, startListening);
      listenerApi.subscribe();
    },
  });

  startListening({
    actionCreator: itemRemoved,
    effect: ({ payload: { ownerKey, id } }) =>
      pendingFiles.deleteDirectory(getItemDirectory(ownerKey, id)),
  });

  startListening({
    actionCreator: ownedDataDiscarded,
    effect: async ({ payload: ownerKey }, { getOriginalState }) => {
      if (selectOwnedData(getOriginalState(), ownerKey))
        await pendingFiles.deleteDirectory(ownerKey);
    },
  });

  startListening({
    actionCreator: sessionStarted,
    effect: (_action, { dispatch }) => dispatch(resumeInterruptedPick()),
  });
}
