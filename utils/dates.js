import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

// A calendar date is a `YYYY-MM-DD` string with no time zone. Day.js reads and writes it in local
// time, where `new Date(text)` and `toISOString()` would shift it through UTC.

// The range that the API accepts.
export const MIN_CALENDAR_DATE = '1900-01-01';
export const MAX_CALENDAR_DATE = '2100-12-31';

/** The calendar date of an instant in the phone's time zone. Defaults to today. */
export function toCalendarDate(instant = new Date()) {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function parseCalendarDate(calendarDate) {
  return dayjs(calendarDate).toDate();
}

/** "14 Sep 2026", from a calendar date or a timestamp. */
export function formatDate(date) {
  return dayjs(date).format('D MMM YYYY');
}

/** "September 2026". */
export function formatMonth(date) {
  return dayjs(date).format('MMMM YYYY');
}

/** "2 hours ago". A timestamp ahead of the phone's clock counts as now. */
export function formatTimeAgo(timestamp, now = Date.now()) {
  return dayjs(now).diff(timestamp, 'minute') < 1 ? 'just now' : dayjs(timestamp).from(now);
}

/** "47 h 58 min", to the nearest minute and never "0 min". */
export function formatTimeLeft(timestamp, now) {
  const minuteCount = Math.max(1, Math.round(dayjs(timestamp).diff(now, 'minute', true)));
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount > 0 ? `${hourCount} h ${minuteCount % 60} min` : `${minuteCount} min`;
}

/** "0:42". */
export function formatDuration(durationSec) {
  const wholeSeconds = Math.floor(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
