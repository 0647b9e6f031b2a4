import { toCalendarDate } from '../dates';

/**
 * The calendar date in an EXIF timestamp ("2026:09:14 18:30:00"), which is in the local time of
 * the place where the photo was taken. Null for a missing or impossible one, such as all zeros.
 */
export function parseExifDate(timestamp) {
  const calendarDate = String(timestamp).slice(0, 10).replaceAll(':', '-');
  return toCalendarDate(calendarDate) === calendarDate ? calendarDate : null;
}
