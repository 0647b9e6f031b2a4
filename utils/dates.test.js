import {
  formatDate,
  formatDuration,
  formatTimeAgo,
  formatTimeLeft,
  parseCalendarDate,
  toCalendarDate,
} from './dates';

const NOW = Date.parse('2026-09-14T12:00:00Z');

test.each([
  ['just after midnight', new Date(2026, 8, 14, 0, 15)],
  ['just before midnight', new Date(2026, 8, 14, 23, 45)],
])('takes the local calendar date %s', (_description, instant) => {
  expect(toCalendarDate(instant)).toBe('2026-09-14');
});

test('parses a calendar date as local midnight', () => {
  expect(parseCalendarDate('2026-09-14')).toEqual(new Date(2026, 8, 14));
});

test('formats a calendar date without shifting it', () => {
  expect(formatDate('2024-02-29')).toBe('29 Feb 2024');
});

test("reads a timestamp ahead of the phone's clock as just now", () => {
  expect(formatTimeAgo('2026-09-14T12:03:00Z', NOW)).toBe('just now');
});

test.each([
  ['2026-09-16T11:58:00Z', '47 h 58 min'],
  ['2026-09-16T12:00:10Z', '48 h 0 min'],
  ['2026-09-14T12:00:05Z', '1 min'],
])('formats the time left until %s as %s', (timestamp, expected) => {
  expect(formatTimeLeft(timestamp, NOW)).toBe(expected);
});

test('pads the seconds of a duration', () => {
  expect(formatDuration(65.9)).toBe('1:05');
});
