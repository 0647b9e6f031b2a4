import dayjs from 'dayjs';
import { formatDate } from '../../utils/dates';

/** How long the server keeps the data of a dissolved couple. */
export const RETENTION_DAYS = 30;

/** When the server purges a couple that is dissolved at `now`. */
export function getPurgeDate(now) {
  return formatDate(dayjs(now).add(RETENTION_DAYS * 24, 'hour'));
}

/** Until when pairing again restores `dissolvedCouple`, or null if it no longer can. */
export function getRestoreDate(dissolvedCouple, now) {
  const restorableUntil = dissolvedCouple?.restorableUntil;
  return restorableUntil && dayjs(restorableUntil).isAfter(now)
    ? formatDate(restorableUntil)
    : null;
}
