import { geoMiller } from 'd3-geo-projection';
import { feature } from 'topojson-client';
import { topology } from 'topojson-server';
import { presimplify, simplify } from 'topojson-simplify';
import { getWorldPolygons, NEUTRAL_LAND, toMultiPolygon } from './atlases.mjs';
import { encodeRings } from './encoding.mjs';
import {
  containsPoint,
  findInteriorPoint,
  getBounds,
  getCrossings,
  getExtent,
  getLargestRing,
  getRingArea,
  getVertexDistance,
  projectRings,
  roundTo,
} from './planar.mjs';

// Lengths and areas are in world units: points at scale 1.
const WIDTH = 869;
const HEIGHT = 520;
const CENTRAL_LONGITUDE = 11;
const NORTH_LATITUDE = 84;

const DETAIL_LEVELS = {
  low: { minTriangleArea: 0.6, minRingArea: 1.5, precision: 10 },
  medium: { minTriangleArea: 0.08, minRingArea: 0.25, precision: 20 },
  high: { minTriangleArea: 0.003, minRingArea: 0.003, precision: 100 },
};

// [longitude, latitude], where the largest polygon is not the best-known one, or where dots would
// coincide at every scale.
const ANCHOR_OVERRIDES = {
  BL: [-62.78, 17.88],
  KI: [173, 1.4],
  MF: [-63.18, 18.1],
  MV: [73.5, 4.2],
  MY: [102.1, 4.1],
  PN: [-130.1, -25.07],
  SX: [-63.04, 17.96],
};

// Focusing shows the rings that have at least this share of the anchor ring's area and lie within
// the given multiple of its extent.
const FOCUS_AREA_RATIO = 0.08;
const FOCUS_DISTANCE_RATIO = 0.5;

// A small country's markers stand beside it, by preference on the side with the most sea.
const SIDES = { above: [0, -1], below: [0, 1], right: [1, 0], left: [-1, 0] };
const SIDE_SAMPLE_DISTANCES = [2, 4, 6, 9];
const SMALL_COUNTRY_MAX_SIZE = 6;

const GRATICULE_STEP_DEGREES = 15;
const WAVE_SPACING = 26;
const WAVE_CLEARANCE = 7;

function createProjection() {
  const projection = geoMiller()
    .rotate([-CENTRAL_LONGITUDE, 0])
    .scale(WIDTH / (2 * Math.PI))
    .translate([0, 0])
    // Resampling would give the two sides of a border different vertices.
    .precision(0);
  const [, northY] = projection([0, NORTH_LATITUDE]);
  return projection.translate([WIDTH / 2, -northY]).clipExtent([
    [0, 0],
    [WIDTH, HEIGHT],
  ]);
}

// Simplifying shared arcs, not single rings, leaves no gaps between neighbours.
function buildGeometry(ringsByKey) {
  const objects = Object.entries(ringsByKey).map(([key, rings]) => [
    key,
    { type: 'Polygon', coordinates: rings.map((ring) => [...ring, ring[0]]) },
  ]);
  const weightedTopology = presimplify(topology(Object.fromEntries(objects)));

  const levels = Object.entries(DETAIL_LEVELS).map(([level, options]) => {
    const simplified = simplify(weightedTopology, options.minTriangleArea);
    const shapes = Object.entries(simplified.objects).map(([key, object]) => {
      const rings = feature(simplified, object)
        .geometry.coordinates.map((ring) => ring.slice(0, -1))
        .filter((ring) => getRingArea(ring) >= options.minRingArea);
      return [key, encodeRings(rings, options.precision)];
    });
    return [level, { precision: options.precision, shapes: Object.fromEntries(shapes) }];
  });
  return Object.fromEntries(levels);
}

const roundAll = (values) => values.map((value) => roundTo(value, 2));
const formatBounds = (rings) => roundAll(Object.values(getBounds(rings)));

function findNearestRing(rings, point) {
  const distances = rings.map((ring) => getVertexDistance([ring], [[point]]));
  return rings[distances.indexOf(Math.min(...distances))];
}

function getFocusRings(rings, mainRing) {
  const mainExtent = getExtent([mainRing]);
  return rings.filter(
    (ring) =>
      getRingArea(ring) >= getRingArea(mainRing) * FOCUS_AREA_RATIO &&
      getVertexDistance([ring], [mainRing]) <= mainExtent * FOCUS_DISTANCE_RATIO,
  );
}

/** Returns the keys of SIDES, starting with the side of `x`, `y` that has the least land. */
function rankSides(x, y, landRings) {
  const countLandSamples = ([dx, dy]) =>
    SIDE_SAMPLE_DISTANCES.filter((distance) =>
      containsPoint(landRings, [x + dx * distance, y + dy * distance]),
    ).length;
  return Object.entries(SIDES)
    .map(([side, direction]) => ({ side, landCount: countLandSamples(direction) }))
    .sort((first, second) => first.landCount - second.landCount)
    .map(({ side }) => side);
}

function buildPlacement(iso2, ringsByKey, projection) {
  const rings = ringsByKey[iso2];
  const interiorPoint = findInteriorPoint(rings);
  const override = ANCHOR_OVERRIDES[iso2];
  const [x, y] = override ? projection(override) : [interiorPoint.x, interiorPoint.y];
  const mainRing = override ? findNearestRing(rings, [x, y]) : getLargestRing(rings);
  const crossingDistances = getCrossings(rings, y).map((crossing) => Math.abs(crossing - x));
  const innerWidth = containsPoint(rings, [x, y]) ? 2 * Math.min(...crossingDistances) : 0;
  const size = Math.sqrt(getRingArea(mainRing));
  const landRings = Object.values(ringsByKey).flat();
  return {
    anchor: roundAll([x, y]),
    innerSize: roundAll([innerWidth, 2 * interiorPoint.distance]),
    size: roundTo(size, 2),
    sides: size < SMALL_COUNTRY_MAX_SIZE ? rankSides(x, y, landRings) : undefined,
    bounds: formatBounds(rings),
    focusBounds: formatBounds(getFocusRings(rings, mainRing)),
  };
}

function createRange(start, end, step) {
  return Array.from({ length: Math.floor((end - start) / step) + 1 }, (_, i) => start + i * step);
}

function buildGraticule(projection) {
  const longitudes = createRange(-180, 179, GRATICULE_STEP_DEGREES);
  const latitudes = createRange(-75, 75, GRATICULE_STEP_DEGREES);
  return {
    meridians: roundAll(longitudes.map((longitude) => projection([longitude, 0])[0])),
    parallels: roundAll(latitudes.map((latitude) => projection([0, latitude])[1])),
  };
}

// A lattice, displaced by a fixed pattern so that it does not read as a grid.
function findWavePoints(landRings) {
  return createRange(WAVE_SPACING, HEIGHT - WAVE_SPACING, WAVE_SPACING)
    .flatMap((y) =>
      createRange(WAVE_SPACING / 2, WIDTH, WAVE_SPACING).map((x) => [
        Math.round(x + (Math.sin(x * 3 + y * 7) * WAVE_SPACING) / 3),
        Math.round(y + (Math.sin(x * 5 + y * 11) * WAVE_SPACING) / 3),
      ]),
    )
    .filter((point) => !containsPoint(landRings, point))
    .filter((point) => getVertexDistance([[point]], landRings) > WAVE_CLEARANCE);
}

/** Returns the contents of worldLayout.json and worldGeometry.json, which utils/map/ reads. */
export function buildWorld(codes, atlases) {
  const projection = createProjection();
  const ringsByKey = Object.fromEntries(
    [...codes, NEUTRAL_LAND].map((key) => [
      key,
      projectRings(toMultiPolygon(getWorldPolygons(atlases, key)), projection),
    ]),
  );
  const placements = codes.map((iso2) => [iso2, buildPlacement(iso2, ringsByKey, projection)]);
  return {
    geometry: buildGeometry(ringsByKey),
    layout: {
      width: WIDTH,
      height: HEIGHT,
      graticule: buildGraticule(projection),
      waves: encodeRings([findWavePoints(Object.values(ringsByKey).flat())], 1),
      placements: Object.fromEntries(placements),
    },
  };
}
