import { MAX_SCALE, clampTransform, getContainedSize, getSwipeStep, zoomAround } from './zoom';

const VIEWPORT = { width: 400, height: 800 };
const IDENTITY = { scale: 1, x: 0, y: 0 };

test('fits a tall picture to the height of the viewport', () => {
  expect(getContainedSize(0.25, VIEWPORT)).toEqual({ width: 200, height: 800 });
});

test('keeps the point under the fingers still while zooming', () => {
  const expected = { scale: 2, x: -100, y: 0 };
  expect(zoomAround(IDENTITY, 2, { x: 300, y: 400 }, VIEWPORT)).toEqual(expected);
});

test.each([
  [0.2, 1],
  [99, MAX_SCALE],
])('limits a scale of %s to %s', (targetScale, expected) => {
  expect(zoomAround(IDENTITY, targetScale, { x: 0, y: 0 }, VIEWPORT).scale).toBe(expected);
});

test('pans only along an axis that overflows, and only to its edge', () => {
  const transform = { scale: 2, x: 999, y: 999 };
  const expected = { scale: 2, x: 200, y: 0 };
  expect(clampTransform(transform, { width: 400, height: 300 }, VIEWPORT)).toEqual(expected);
});

test.each([
  ['a long drag to the left', -200, 0, 1],
  ['a short, fast drag to the right', 30, 900, -1],
  ['a short, slow drag', -40, -50, 0],
])('turns %s into its step', (_name, translation, velocity, expected) => {
  expect(getSwipeStep(translation, velocity, VIEWPORT.width)).toBe(expected);
});
