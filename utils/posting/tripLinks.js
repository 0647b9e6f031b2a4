// A trip choice is a trip's id or one of these.
export const NO_TRIP = 'none';
export const TRIP_BY_DATE = 'byDate';

// `trips` is sorted by latest start, so a short trip inside a longer one is found first.
function findTripIdByDate(trips, date) {
  const containsDate = ({ startDate, endDate }) =>
    startDate <= date && date <= (endDate ?? startDate);
  return (date && trips.find(containsDate)?.id) ?? null;
}

/** The trip that the items' dates fall in, TRIP_BY_DATE if there are several, or NO_TRIP. */
export function suggestTripChoice(trips, items) {
  const tripIds = new Set(items.map(({ takenAt }) => findTripIdByDate(trips, takenAt)));
  tripIds.delete(null);
  return tripIds.size > 1 ? TRIP_BY_DATE : ([...tripIds][0] ?? NO_TRIP);
}

/** The user's `choice` for as long as it is on offer, and otherwise the suggestion. */
export function resolveTripChoice(choice, trips, items) {
  const isOnOffer = choice === NO_TRIP || trips.some(({ id }) => id === choice);
  return isOnOffer ? choice : suggestTripChoice(trips, items);
}

export function getLinkedTripId(choice, trips, item) {
  if (choice === TRIP_BY_DATE) return findTripIdByDate(trips, item.takenAt);
  return choice === NO_TRIP ? null : choice;
}
