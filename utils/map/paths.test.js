import { getCountry } from '../countries';
import { getLandPaths } from './paths';
import { findShapes, getBoundsAround, getPlacement, WORLD_HEIGHT, WORLD_WIDTH } from './world';

const WORLD_BOUNDS = [0, 0, WORLD_WIDTH, WORLD_HEIGHT];

function getRingPaths(iso2) {
  const { rings } = findShapes(WORLD_BOUNDS, 'high').find((shape) => shape.iso2 === iso2);
  return rings.map(({ path }) => path);
}

function getOpenPath(iso2) {
  return getLandPaths({ [iso2]: 'open' }, WORLD_BOUNDS, 'high').openByColor[getCountry(iso2).color];
}

test.each(['NO', 'XK', 'GF'])('opening France leaves %s locked', (iso2) => {
  const { locked } = getLandPaths({ FR: 'open' }, WORLD_BOUNDS, 'high');
  expect(getRingPaths(iso2).every((path) => locked.includes(path))).toBe(true);
});

test('opening France colors nothing in South America', () => {
  const bounds = getBoundsAround(...getPlacement('GF').anchor, 40);
  expect(getLandPaths({ FR: 'open' }, bounds, 'high').openByColor).toEqual({});
});

test('opening Palestine colors both Gaza and the West Bank', () => {
  expect(getOpenPath('PS').match(/M/g)).toHaveLength(2);
});

test('opening Kosovo colors its shape', () => {
  expect(getOpenPath('XK')).toBe(getRingPaths('XK').join(''));
});

test.each(['myTurn', 'partnerTurn', 'syncing'])('the status %p has the half look', (status) => {
  const { half } = getLandPaths({ CH: status }, WORLD_BOUNDS, 'high');
  expect(half).toBe(getRingPaths('CH').join(''));
});

test('land outside the bounds is left out', () => {
  const bounds = getBoundsAround(...getPlacement('IS').anchor, 2);
  expect(getLandPaths({}, bounds, 'high').all).not.toContain(getRingPaths('CH')[0]);
});

test('countries that share a border have different colors', () => {
  const iso2ByVertex = new Map();
  const clashes = new Set();
  for (const { iso2, rings } of findShapes(WORLD_BOUNDS, 'high').filter((shape) => shape.iso2)) {
    for (const vertex of rings.flatMap(({ path }) => path.match(/[\d.]+ [\d.]+/g))) {
      const other = iso2ByVertex.get(vertex) ?? iso2;
      if (other !== iso2 && getCountry(other).color === getCountry(iso2).color) {
        clashes.add(`${iso2}-${other}`);
      }
      iso2ByVertex.set(vertex, iso2);
    }
  }
  expect([...clashes]).toEqual([]);
});
