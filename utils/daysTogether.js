import { toCalendarDate } from './dates';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/**
 * The days from one calendar date to another, counting both. The result is at least 1, because a
 * partner in a time zone further east can set a date that is still tomorrow on this phone.
 */
export function countDaysInclusive(startDate, endDate) {
  // `Date.parse` reads a calendar date as midnight UTC, where every day has 24 hours.
  return Math.max(1, (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY + 1);
}

/**
 * The day count at the instant `now` and the label that follows it. Without an anniversary the
 * count starts at pairing, or at the first sign-in of an unpaired user.
 */
export function getDaysTogether({ user, couple, now }) {
  const { createdAt } = couple?.status === 'active' ? couple : user;
  const startDate = couple?.anniversary ?? toCalendarDate(createdAt);
  const dayCount = countDaysInclusive(startDate, toCalendarDate(now));
  const unit = dayCount === 1 ? 'day' : 'days';
  return { dayCount, label: `${unit} ${couple?.anniversary ? 'together' : 'on the map'}` };
}
