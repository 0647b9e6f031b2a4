import * as fc from 'fast-check';
import { countDaysInclusive, getDaysTogether } from './daysTogether';

const user = { createdAt: new Date(2026, 0, 1, 12).toISOString() };
const couple = {
  status: 'active',
  anniversary: null,
  createdAt: new Date(2026, 0, 10, 23, 59).toISOString(),
};
const now = new Date(2026, 0, 11, 0, 1);

test.each([
  ['the same day', '2026-05-01', '2026-05-01', 1],
  ['a leap day', '2024-02-28', '2024-03-01', 3],
  ['the end of February in a common year', '2025-02-28', '2025-03-01', 2],
  ['the start of daylight saving', '2026-03-07', '2026-03-30', 24],
  ['the end of daylight saving', '2026-10-24', '2026-11-02', 10],
])('counts both days of a range with %s', (_name, startDate, endDate, expectedCount) => {
  expect(countDaysInclusive(startDate, endDate)).toBe(expectedCount);
});

test('counts one more than the days added to any start date', () => {
  const getDate = (dayOffset) => new Date(Date.UTC(1960, 0, dayOffset)).toISOString().slice(0, 10);
  fc.assert(
    fc.property(fc.nat(30_000), fc.nat(30_000), (startOffset, addedDays) => {
      const endDate = getDate(startOffset + addedDays);
      expect(countDaysInclusive(getDate(startOffset), endDate)).toBe(addedDays + 1);
    }),
  );
});

test('counts 1 when the start date is still tomorrow on this phone', () => {
  expect(countDaysInclusive('2026-05-02', '2026-05-01')).toBe(1);
});

test('counts days together from the anniversary', () => {
  const days = getDaysTogether({ user, couple: { ...couple, anniversary: '2025-10-03' }, now });
  expect(days).toEqual({ dayCount: 101, label: 'days together' });
});

test('counts days on the map from the local date of pairing without an anniversary', () => {
  expect(getDaysTogether({ user, couple, now })).toEqual({ dayCount: 2, label: 'days on the map' });
});

test("counts an unpaired user's days from their first sign-in", () => {
  expect(getDaysTogether({ user, couple: null, now }).dayCount).toBe(11);
});

test('uses the singular on the first day', () => {
  expect(getDaysTogether({ user, couple, now: couple.createdAt }).label).toBe('day on the map');
});
