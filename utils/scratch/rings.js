/** Parses a path of `getOutline` into rings of `{ x, y }`, multiplied by `scale`. */
export function parseRings(path, scale) {
  return path.match(/M[^Z]+/g).map((ringText) => {
    const numbers = ringText.match(/-?[\d.]+/g);
    return Array.from({ length: numbers.length / 2 }, (_, index) => ({
      x: Math.round(numbers[2 * index] * scale * 10) / 10,
      y: Math.round(numbers[2 * index + 1] * scale * 10) / 10,
    }));
  });
}

export function formatRings(rings) {
  return rings.map((ring) => `M${ring.map(({ x, y }) => `${x} ${y}`).join(' ')}Z`).join('');
}

export function scalePath(path, scale) {
  return formatRings(parseRings(path, scale));
}

// The Cohen-Sutherland outcode: one bit for each side of `frame` that the point lies beyond.
function getOutcode({ x, y }, { left, top, width, height }) {
  return (x < left) | ((x > left + width) << 1) | ((y < top) << 2) | ((y > top + height) << 3);
}

function cullRing(ring, frame) {
  const outcodes = ring.map((point) => getOutcode(point, frame));
  if (outcodes.reduce((shared, outcode) => shared & outcode) !== 0) return [];
  let keptOutcode = 0;
  return ring.filter((_, index) => {
    const isRedundant = keptOutcode & outcodes[index] & outcodes[(index + 1) % ring.length];
    if (!isRedundant) keptOutcode = outcodes[index];
    return !isRedundant;
  });
}

/** Returns `rings` without the vertices that have no effect on what is filled within `frame`. */
export function cullRings(rings, frame) {
  return rings.map((ring) => cullRing(ring, frame)).filter((ring) => ring.length > 2);
}

export function hasVertexInFrame(rings, frame) {
  return rings.some((ring) => ring.some((point) => getOutcode(point, frame) === 0));
}
