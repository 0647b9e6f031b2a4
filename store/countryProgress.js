import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getCountryProgress } from '../utils/countryProgress';
import { selectCelebratedIso2s, selectServerStates } from './countryStates';
import { selectPendingScratches } from './syncQueue';

const UNTOUCHED_PROGRESS = getCountryProgress();

// Keeps the previous result while its entries are equal, so that a refetch redraws nothing.
const STABLE_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

const selectProgressByIso2 = createSelector(
  [selectServerStates, selectPendingScratches],
  (serverStates, pendingScratches) =>
    Object.fromEntries(
      Object.keys({ ...serverStates, ...pendingScratches }).map((iso2) => [
        iso2,
        getCountryProgress(serverStates[iso2], pendingScratches[iso2]),
      ]),
    ),
);

export function selectCountryProgress(state, iso2) {
  return selectProgressByIso2(state)[iso2] ?? UNTOUCHED_PROGRESS;
}

/** The status of each country that is not locked. */
export const selectStatusByIso2 = createSelector(
  [selectProgressByIso2],
  (progressByIso2) =>
    Object.fromEntries(
      Object.entries(progressByIso2)
        .filter(([, { status }]) => status !== 'locked')
        .map(([iso2, { status }]) => [iso2, status]),
    ),
  STABLE_RESULT,
);

function createIso2ListSelector(status, timestampField) {
  const getTime = ([, progress]) => Date.parse(progress[timestampField]);
  return createSelector(
    [selectProgressByIso2],
    (progressByIso2) =>
      Object.entries(progressByIso2)
        .filter(([, progress]) => progress.status === status)
        .sort((first, second) => getTime(first) - getTime(second))
        .map(([iso2]) => iso2),
    STABLE_RESULT,
  );
}

/** In the order in which they opened. */
export const selectOpenIso2s = createIso2ListSelector('open', 'openedAt');

/** In the order in which the partner finished them. */
export const selectMyTurnIso2s = createIso2ListSelector('myTurn', 'partnerFinishedAt');

export const selectUncelebratedIso2s = createSelector(
  [selectOpenIso2s, selectServerStates, selectCelebratedIso2s],
  (openIso2s, serverStates, celebratedIso2s) =>
    openIso2s.filter((iso2) => !serverStates[iso2].isCelebrated && !celebratedIso2s.includes(iso2)),
  STABLE_RESULT,
);

export function selectPendingFinishCount(state) {
  return Object.values(selectProgressByIso2(state)).filter((entry) => entry.isFinishPending).length;
}
