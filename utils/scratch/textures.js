import { createRandomGenerator } from './random';

// Lengths are in points.
export const FOIL_PATTERN_SIZE = 64;
export const LAND_PATTERN_SIZE = 44;

const GRAIN_LINE_COUNT = 70;
const RING_RADIUS = 5;
const RING_SPACING = 6.5;
const RING_PAIR_CENTERS = [
  { x: 16, y: 16 },
  { x: 48, y: 48 },
];

// Short diagonal lines, like brushed metal. None crosses the pattern's edge.
function createGrainPath(seed) {
  const getRandom = createRandomGenerator(seed);
  return Array.from({ length: GRAIN_LINE_COUNT }, () => {
    const length = Math.round(getRandom(1, 7));
    const x = getRandom(0, FOIL_PATTERN_SIZE - length).toFixed(1);
    const y = getRandom(length, FOIL_PATTERN_SIZE).toFixed(1);
    return `M${x} ${y}l${length} ${-length}`;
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

export const FOIL_HIGHLIGHT_PATH = createGrainPath(1) + createEmbossPath(-0.45);
export const FOIL_SHADE_PATH = createGrainPath(2);
export const FOIL_EMBOSS_SHADE_PATH = createEmbossPath(0.45);

export const LAND_PATTERN_PATH = [
  createSparklePath(11, 11, 5.5),
  createSparklePath(33, 33, 4),
  createCirclePath(33, 9, 1.2),
  createCirclePath(10, 34, 1.2),
].join('');
