import { COUNTRIES } from '../countries';
import { getOutline } from '../countries/outlines';
import { getLandmarkFrames } from './landmarkFrames';

const CANVAS_SIZE = 320;
const getFrames = (iso2) => getLandmarkFrames(getOutline(iso2), CANVAS_SIZE);

test('keeps the landmark on the canvas in all 245 countries', () => {
  const frames = COUNTRIES.flatMap(({ iso2 }) => Object.values(getFrames(iso2)));
  const isOutside = ({ left, top, size }) =>
    Math.min(left, top) < 0 || Math.max(left, top) + size > CANVAS_SIZE;
  expect(frames.filter(isOutside)).toEqual([]);
});

test('hides a smaller landmark under a narrow country', () => {
  expect(getFrames('CL').covered.size).toBeLessThan(getFrames('FR').covered.size / 2);
});

test('reveals the landmark beside a narrow country', () => {
  const { covered, revealed } = getFrames('CL');
  const getCenterX = ({ left, size }) => left + size / 2;
  expect(Math.abs(getCenterX(revealed) - getCenterX(covered))).toBeGreaterThan(covered.size);
});
