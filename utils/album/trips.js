import dayjs from 'dayjs';
import { formatDate } from '../dates';
import { countDaysInclusive } from '../daysTogether';

function getStartFormat(startDate, endDate) {
  const start = dayjs(startDate);
  if (start.isSame(endDate, 'month')) return 'D';
  return start.isSame(endDate, 'year') ? 'D MMM' : 'D MMM YYYY';
}

/** "12 – 19 Sep 2026". The start omits the month and year that it shares with the end. */
export function formatTripDates({ startDate, endDate }) {
  if (!endDate || endDate === startDate) return formatDate(startDate);
  return `${dayjs(startDate).format(getStartFormat(startDate, endDate))} – ${formatDate(endDate)}`;
}

/** The trip's title, or its dates when it has none. */
export function getTripLabel(trip) {
  return trip.title || formatTripDates(trip);
}

/** The number of calendar days of a trip with an `endDate`, counting both ends. */
export function countTripDays({ startDate, endDate }) {
  return countDaysInclusive(startDate, endDate);
}
