import { COUNTRIES } from '../countries';
import { MAX_SCALE } from './camera';
import { layOutMap } from './layout';
import { BADGE_HEIGHT } from './markerCandidates';
import { getMarkerBounds } from './markers';
import { doBoundsIntersect } from './world';

const SCALES = [0.4, 1, 2.9, 6, 12, MAX_SCALE];
const CODES = COUNTRIES.map(({ iso2 }) => iso2);
const EUROPE_CODES = COUNTRIES.filter(({ continent }) => continent === 'Europe').map(
  ({ iso2 }) => iso2,
);

const createStatuses = (codes, ...statuses) =>
  Object.fromEntries(codes.map((iso2, index) => [iso2, statuses[index % statuses.length]]));

function findMarker(statusByIso2, scale, iso2, type) {
  const { markers } = layOutMap(statusByIso2, scale);
  return markers.find((marker) => marker.iso2 === iso2 && marker.type === type);
}

function findOverlaps({ markers, scale }) {
  const bounds = markers.map((marker) => getMarkerBounds(marker, scale));
  return markers.filter((_, index) =>
    bounds.slice(0, index).some((other) => doBoundsIntersect(bounds[index], other)),
  );
}

test.each([
  ['no country', {}],
  ['30 open countries', createStatuses(EUROPE_CODES.slice(0, 30), 'open')],
  ['245 open countries', createStatuses(CODES, 'open')],
  ['40 half-scratched', createStatuses(EUROPE_CODES.slice(0, 40), 'myTurn', 'partnerTurn')],
  ['every status', createStatuses(CODES, 'open', 'myTurn', 'partnerTurn', 'syncing', undefined)],
])('no markers overlap at any scale with %s', (_, statusByIso2) => {
  expect(SCALES.flatMap((scale) => findOverlaps(layOutMap(statusByIso2, scale)))).toEqual([]);
});

test('only open countries get a landmark', () => {
  const { markers } = layOutMap({ FR: 'open', ES: 'myTurn', PL: 'syncing' }, 3);
  const landmarks = markers.filter(({ type }) => type === 'landmark');
  expect(landmarks.map(({ iso2 }) => iso2)).toEqual(['FR']);
});

test('more landmarks appear as the scale grows', () => {
  const statusByIso2 = createStatuses(CODES, 'open');
  const counts = SCALES.map(
    (scale) =>
      layOutMap(statusByIso2, scale).markers.filter(({ type }) => type === 'landmark').length,
  );
  expect(counts).toEqual([...new Set(counts)].sort((first, second) => first - second));
  expect(counts.at(-1)).toBeGreaterThanOrEqual(240);
});

test('a badge shows its text when it has room', () => {
  expect(findMarker({ DE: 'myTurn' }, 3, 'DE', 'badge').width).toBeGreaterThan(BADGE_HEIGHT);
});

test('a badge shrinks to its icon among others', () => {
  const statusByIso2 = createStatuses(EUROPE_CODES, 'myTurn');
  expect(findMarker(statusByIso2, 3, 'DE', 'badge').width).toBe(BADGE_HEIGHT);
});

test("of two colliding badges, the one for the user's turn is shown", () => {
  const { markers } = layOutMap({ FR: 'partnerTurn', BE: 'myTurn' }, 1);
  expect(markers.filter(({ type }) => type === 'badge').map(({ iso2 }) => iso2)).toEqual(['BE']);
});

test('a label appears once it fits inside its country', () => {
  expect(findMarker({}, 1, 'PL', 'label')).toBeUndefined();
  expect(findMarker({}, 3, 'PL', 'label')).toMatchObject({ text: 'POLAND' });
});

test('a tiny country gets a tag beside its dot when zoomed in', () => {
  expect(findMarker({}, 10, 'MT', 'tag')).toMatchObject({ text: 'MALTA' });
});

test("a tiny country's landmark stands on the sea, not on a neighbour", () => {
  expect(findMarker({ MT: 'open' }, 3, 'MT', 'landmark').offsetY).toBeGreaterThan(0);
});

test('a dot gives way to the shape when the country is large enough', () => {
  const hasDot = (scale) => layOutMap({}, scale).dots.some(({ iso2 }) => iso2 === 'MU');
  expect([hasDot(3), hasDot(MAX_SCALE)]).toEqual([true, false]);
});

test('of two colliding dots, the scratched one is shown', () => {
  const codes = layOutMap({ SX: 'open' }, 3).dots.map(({ iso2 }) => iso2);
  expect(codes).toContain('SX');
  expect(codes).not.toContain('MF');
});
