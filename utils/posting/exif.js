import { MAX_CALENDAR_DATE, MIN_CALENDAR_DATE, toCalendarDate } from '../dates';

/**
 * The calendar date in an EXIF timestamp ("2026:09:14 18:30:00"), which is in the local time of
 * the place where the photo was taken. Null for a missing or impossible one, such as all zeros.
 */
export function parseExifDate(timestamp) {
  const calendarDate = String(timestamp).slice(0, 10).replaceAll(':', '-');
  const isInRange = calendarDate >= MIN_CALENDAR_DATE && calendarDate <= MAX_CALENDAR_DATE;
  return isInRange && toCalendarDate(calendarDate) === calendarDate ? calendarDate : null;
}
