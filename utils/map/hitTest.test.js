import { MAX_SCALE } from './camera';
import { findCountryAt } from './hitTest';
import { layOutMap } from './layout';
import { getPlacement, PLACEMENTS } from './world';

function tapNearAnchor(iso2, { scale, offsetX = 0, offsetY = 0, statusByIso2 = {} }) {
  const [x, y] = getPlacement(iso2).anchor;
  const point = { x: x + offsetX / scale, y: y + offsetY / scale };
  return findCountryAt(point, layOutMap(statusByIso2, scale));
}

test.each([1, 3, 12])('a tap inside Lesotho selects Lesotho at scale %p', (scale) => {
  expect(tapNearAnchor('LS', { scale })).toBe('LS');
});

test('a tap beside Lesotho selects South Africa', () => {
  expect(tapNearAnchor('LS', { scale: 3, offsetX: -16 })).toBe('ZA');
});

test.each(['SG', 'MT', 'MV'])('a tap that misses the dot of %s by 6 points selects it', (iso2) => {
  expect(tapNearAnchor(iso2, { scale: 3, offsetY: -6 })).toBe(iso2);
});

test('a tap at sea selects a dot within 22 points', () => {
  expect(tapNearAnchor('MV', { scale: 3, offsetY: 21 })).toBe('MV');
});

test('a tap on the open sea selects nothing', () => {
  expect(tapNearAnchor('MV', { scale: 3, offsetY: 60 })).toBeNull();
});

test('a tap just off a coast selects that country', () => {
  expect(tapNearAnchor('IS', { scale: 3, offsetY: 28 })).toBe('IS');
});

test('a tap on Rome selects Italy until the Vatican has a dot', () => {
  expect(tapNearAnchor('VA', { scale: 3 })).toBe('IT');
  expect(tapNearAnchor('VA', { scale: 6 })).toBe('VA');
});

test("a tap on a badge selects the badge's country, not the land under it", () => {
  const statusByIso2 = { PT: 'myTurn' };
  expect(tapNearAnchor('PT', { scale: 3, offsetX: 30 })).toBe('ES');
  expect(tapNearAnchor('PT', { scale: 3, offsetX: 30, statusByIso2 })).toBe('PT');
});

test('every country can be tapped at MAX_SCALE', () => {
  const layout = layOutMap({}, MAX_SCALE);
  const missed = PLACEMENTS.filter(
    ({ iso2, anchor: [x, y] }) => findCountryAt({ x, y }, layout) !== iso2,
  );
  expect(missed.map(({ iso2 }) => iso2)).toEqual([]);
});
