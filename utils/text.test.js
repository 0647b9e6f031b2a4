import { formatCount, getInitial, toWholePercent } from './text';

test.each([
  [0.699, 69],
  [0.7, 70],
  [0.29, 29],
])('shows a share of %d as %d percent', (share, expected) => {
  expect(toWholePercent(share)).toBe(expected);
});

test.each([
  [1, '1 day'],
  [1204, '1,204 days'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'day', 'days')).toBe(expected);
});

test('keeps an emoji whole as an initial', () => {
  expect(getInitial('🦊 Sam')).toBe('🦊');
});
