import { COUNTRIES } from '.';
import { getOutline, GRID_SIZE } from './outlines';

const findCodes = (isMatch) =>
  COUNTRIES.map(({ iso2 }) => iso2).filter((iso2) => isMatch(getOutline(iso2)));

function parseRings(path) {
  return path.match(/[^Z]+/g).map((ringPath) => {
    const values = ringPath.match(/[\d.]+/g).map(Number);
    return values.flatMap((x, index) => (index % 2 === 0 ? [[x, values[index + 1]]] : []));
  });
}

// The shoelace formula. Holes wind the other way and so count negative.
function getPathArea(path) {
  const terms = parseRings(path).flatMap((ring) =>
    ring.map(([x, y], index) => ring.at(index - 1)[0] * y - x * ring.at(index - 1)[1]),
  );
  return Math.abs(terms.reduce((sum, term) => sum + term)) / 2;
}

test('every mask has at least 500 cells', () => {
  expect(findCodes(({ cellCount }) => cellCount < 500)).toEqual([]);
});

test('every mask has the area of its path within 5%', () => {
  const isMismatch = ({ path, cellCount }) => Math.abs(getPathArea(path) / cellCount - 1) > 0.05;
  expect(findCodes(isMismatch)).toEqual([]);
});

test('every path uses only M, L and Z with unsigned coordinates', () => {
  expect(findCodes(({ path }) => !/^(M[\d. ]+L[\d. ]+Z)+$/.test(path))).toEqual([]);
});

test('every path stays inside the grid', () => {
  expect(findCodes(({ path }) => Math.max(...parseRings(path).flat(2)) > GRID_SIZE)).toEqual([]);
});

test('every anchor is on a cell of the mask', () => {
  const isOffMask = ({ mask, anchor }) =>
    mask[Math.floor(anchor.y) * GRID_SIZE + Math.floor(anchor.x)] !== 1;
  expect(findCodes(isOffMask)).toEqual([]);
});

test.each(['FJ', 'RU', 'US'])('%s fills the grid although it crosses the antimeridian', (iso2) => {
  const { path, landPath, cellCount } = getOutline(iso2);
  expect(cellCount).toBeGreaterThan(650);
  expect(landPath).toBe(path);
});

test('Palestine has both Gaza and the West Bank', () => {
  expect(parseRings(getOutline('PS').path)).toHaveLength(2);
});

test('a narrow country has a foil margin around its land', () => {
  const { path, landPath } = getOutline('CL');
  expect(getPathArea(path)).toBeGreaterThan(1.5 * getPathArea(landPath));
});

test('a narrow country gets a smaller brush', () => {
  expect(getOutline('CL').brushRadius).toBeLessThan(getOutline('FR').brushRadius);
});

test('an unknown iso2 throws an error that names it', () => {
  expect(() => getOutline('ZZ')).toThrow('"ZZ"');
});
