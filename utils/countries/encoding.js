// Integers are stored as in the Encoded Polyline format: zigzag-signed, five bits per character.
export const CHARACTER_OFFSET = 63;
export const CHUNK_BITS = 5;
export const CONTINUATION_FLAG = 1 << CHUNK_BITS;

export function decodeIntegers(text) {
  const integers = [];
  let value = 0;
  let shift = 0;
  for (let index = 0; index < text.length; index += 1) {
    const chunk = text.charCodeAt(index) - CHARACTER_OFFSET;
    value |= (chunk % CONTINUATION_FLAG) << shift;
    shift += CHUNK_BITS;
    if (chunk < CONTINUATION_FLAG) {
      integers.push(value & 1 ? ~(value >> 1) : value >> 1);
      value = 0;
      shift = 0;
    }
  }
  return integers;
}

/** Decodes one ring of deltas in 1 / `precision` units into a flat [x0, y0, x1, y1, …] array. */
export function decodeRing(text, precision) {
  const integers = decodeIntegers(text);
  for (let index = 2; index < integers.length; index += 1) {
    integers[index] += integers[index - 2];
  }
  return integers.map((integer) => integer / precision);
}

/** Decodes rings that are separated by spaces. */
export function decodeRings(text, precision) {
  return text ? text.split(' ').map((ringText) => decodeRing(ringText, precision)) : [];
}

/** Returns a closed SVG path through the flat coordinate array `ring`. */
export function formatRingPath(ring) {
  return `M${ring[0]} ${ring[1]}L${ring.slice(2).join(' ')}Z`;
}
