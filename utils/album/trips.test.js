import { countTripDays, formatTripDates, getTripLabel } from './trips';

test.each([
  ['2026-09-12', null, '12 Sep 2026'],
  ['2026-09-12', '2026-09-12', '12 Sep 2026'],
  ['2026-09-12', '2026-09-19', '12 – 19 Sep 2026'],
  ['2026-09-28', '2026-10-02', '28 Sep – 2 Oct 2026'],
  ['2025-09-12', '2026-09-19', '12 Sep 2025 – 19 Sep 2026'],
])('formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatTripDates({ startDate, endDate })).toBe(expected);
});

test('labels a trip without a title by its dates', () => {
  expect(getTripLabel({ title: null, startDate: '2026-09-12', endDate: null })).toBe('12 Sep 2026');
});

test('counts both the first and the last day', () => {
  expect(countTripDays({ startDate: '2026-03-28', endDate: '2026-03-30' })).toBe(3);
});
