import { getLandmark } from '../artwork';
import { formatOrdinal } from './ordinal';

function getNotificationText({ partnerName, isFinishPending, isOnline }) {
  if (!isFinishPending) return `${partnerName} has been nudged.`;
  return isOnline
    ? `Nudging ${partnerName}…`
    : `${partnerName} will be nudged once you're back online.`;
}

/** Returns the `{ title, message }` for a finished scratch whose `status` is not yet 'open'. */
export function getEndingText({ country, status, ...syncState }) {
  if (status === 'partnerTurn') {
    return {
      title: 'Your layer is off!',
      message: `${getNotificationText(syncState)}\nOne more layer and ${country.name} turns to color.`,
    };
  }
  return {
    title: 'Both layers are off!',
    message: syncState.isOnline
      ? `Opening ${country.name}…`
      : `${country.name} will open once you're back online.`,
  };
}

/** Returns the `{ title, message }` for the couple's `openedCount`-th open country. */
export function getOpenedText(country, openedCount) {
  const landmarkName = getLandmark(country.iso2).name;
  return {
    title: `${country.name} is open!`,
    message: `${landmarkName} · your ${formatOrdinal(openedCount)} country together`,
  };
}
