import { convertDecibelsToLevel, createWaveform } from './levels';

test.each([
  [undefined, 0],
  [-Infinity, 0],
  [-160, 0],
  [-25, 50],
  [3, 100],
])('converts %p dBFS to level %p', (decibels, expectedLevel) => {
  expect(convertDecibelsToLevel(decibels)).toBe(expectedLevel);
});

test("reduces a five-minute recording to the server's 64 samples", () => {
  expect(createWaveform(Array(3000).fill(40))).toEqual(Array(64).fill(40));
});

test('keeps every level of a short recording', () => {
  expect(createWaveform([10, 80, 30])).toEqual([10, 80, 30]);
});
