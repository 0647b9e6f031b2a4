import {
  NO_TRIP,
  TRIP_BY_DATE,
  getLinkedTripId,
  resolveTripChoice,
  suggestTripChoice,
} from './tripLinks';

const TRIPS = [
  { id: 'day-trip', startDate: '2025-03-05', endDate: null },
  { id: 'spring', startDate: '2025-03-01', endDate: '2025-03-09' },
];
const createItems = (...dates) => dates.map((takenAt) => ({ takenAt }));

test.each([
  ['the trip that starts on the date', ['2025-03-01'], 'spring'],
  ['the trip that ends on the date', ['2025-03-09'], 'spring'],
  ['the shorter of two nested trips', ['2025-03-05'], 'day-trip'],
  ['no trip for a date after a trip without an end', ['2025-03-10'], NO_TRIP],
  ['no trip without a date', [null], NO_TRIP],
  ['the one trip that any of the dates falls in', [undefined, '2025-03-02'], 'spring'],
  ['matching by date for dates in several trips', ['2025-03-02', '2025-03-05'], TRIP_BY_DATE],
])('suggests %s', (_name, dates, expectedChoice) => {
  expect(suggestTripChoice(TRIPS, createItems(...dates))).toBe(expectedChoice);
});

test("prefers the user's choice to the suggestion", () => {
  expect(resolveTripChoice(NO_TRIP, TRIPS, createItems('2025-03-02'))).toBe(NO_TRIP);
});

test('falls back to the suggestion when the chosen trip has been deleted', () => {
  expect(resolveTripChoice('deleted', TRIPS, createItems('2025-03-02'))).toBe('spring');
});

test('links each item to its own trip when matching by date', () => {
  const items = createItems('2025-03-02', '2025-03-05', '2020-01-01');
  const tripIds = items.map((item) => getLinkedTripId(TRIP_BY_DATE, TRIPS, item));
  expect(tripIds).toEqual(['spring', 'day-trip', null]);
});
