import { createRandomGenerator } from './random';

// Lengths are in points.
export const FOIL_PATTERN_SIZE = 64;
export const LAND_PATTERN_SIZE = 44;

const GRAIN_LINE_COUNT = 30;
const RING_RADIUS = 5;
const RING_SPACING = 6.5;
const RING_PAIR_CENTERS = [
  { x: 16, y: 16 },
  { x: 48, y: 48 },
];

// Parallel lines at irregular distances, like brushed metal. Each one continues in the next repeat.
function createGrainPath(seed) {
  const getRandom = createRandomGenerator(seed);
  return Array.from({ length: GRAIN_LINE_COUNT }, () => {
    const offset = Math.round(getRandom(0, FOIL_PATTERN_SIZE) * 10) / 10;
    return `M0 ${offset}L${offset} 0M${offset} ${FOIL_PATTERN_SIZE}L${FOIL_PATTERN_SIZE} ${offset}`;
  }).join('');
}

function createCirclePath(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

function createEmbossPath(offset) {
  return RING_PAIR_CENTERS.flatMap(({ x, y }) =>
    [-0.5, 0.5].map((side) =>
      createCirclePath(x + side * RING_SPACING + offset, y + offset, RING_RADIUS),
    ),
  ).join('');
}

/** Returns the path of a four-pointed star. */
export function createSparklePath(x, y, radius) {
  const tips = [`${x + radius} ${y}`, `${x} ${y + radius}`, `${x - radius} ${y}`];
  const top = `${x} ${y - radius}`;
  return `M${top}${[...tips, top].map((tip) => `Q${x} ${y} ${tip}`).join('')}Z`;
}

export const FOIL_PATHS = {
  grainHighlight: createGrainPath(1),
  grainShade: createGrainPath(2),
  embossHighlight: createEmbossPath(-0.5),
  embossShade: createEmbossPath(0.4),
};

export const LAND_PATTERN_PATH = [
  createSparklePath(11, 11, 5.5),
  createSparklePath(33, 33, 4),
  createCirclePath(33, 9, 1.2),
  createCirclePath(10, 34, 1.2),
].join('');
