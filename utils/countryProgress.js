export const FINISH_THRESHOLD = 0.7;

const UNTOUCHED_STATE = {
  openedAt: null,
  revision: 0,
  myProgress: 0,
  myFinishedAt: null,
  partnerProgress: 0,
  partnerFinishedAt: null,
  nextAskAt: null,
  isCelebrated: false,
};

function getStatus({ openedAt, isMineFinished, isPartnerFinished }) {
  if (openedAt) return 'open';
  if (isMineFinished && isPartnerFinished) return 'syncing';
  if (isMineFinished) return 'partnerTurn';
  return isPartnerFinished ? 'myTurn' : 'locked';
}

/**
 * Combines the server's state of a country with this phone's unsynced scratch.
 * `status` is 'locked', 'myTurn', 'partnerTurn', 'open', or 'syncing' when the country opens as
 * soon as the pending scratch reaches the server.
 *
 * @param {import('./api/generated/types').components['schemas']['CountryState']} [serverState]
 * @param {{progress: number, revision: number}} [pendingScratch]
 */
export function getCountryProgress(serverState = UNTOUCHED_STATE, pendingScratch) {
  const isPendingCurrent = pendingScratch?.revision >= serverState.revision;
  const myProgress = Math.max(
    serverState.myProgress,
    isPendingCurrent ? pendingScratch.progress : 0,
  );
  const isMineFinished = myProgress >= FINISH_THRESHOLD;
  const isPartnerFinished = serverState.partnerFinishedAt !== null;

  return {
    ...serverState,
    status: getStatus({ openedAt: serverState.openedAt, isMineFinished, isPartnerFinished }),
    myProgress,
    isMineFinished,
    isPartnerFinished,
    isFinishPending: isMineFinished && serverState.myFinishedAt === null,
  };
}
