// The inverse of utils/countries/encoding.js, which documents the format.
import { CHARACTER_OFFSET, CHUNK_BITS, CONTINUATION_FLAG } from '../../utils/countries/encoding.js';

function encodeInteger(integer) {
  let remainder = integer < 0 ? ~(integer << 1) : integer << 1;
  let text = '';
  while (remainder >= CONTINUATION_FLAG) {
    const chunk = CONTINUATION_FLAG | (remainder % CONTINUATION_FLAG);
    text += String.fromCharCode(chunk + CHARACTER_OFFSET);
    remainder >>= CHUNK_BITS;
  }
  return text + String.fromCharCode(remainder + CHARACTER_OFFSET);
}

export const encodeIntegers = (integers) => integers.map(encodeInteger).join('');

function encodeRing(ring, precision) {
  const points = ring.map((point) => point.map((value) => Math.round(value * precision)));
  const deltas = points.map(([x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [0, 0];
    return [x - previousX, y - previousY];
  });
  return encodeIntegers(deltas.filter(([dx, dy], index) => index === 0 || dx || dy).flat());
}

/** Encodes rings of [x, y] points, rounded to 1 / `precision` units. */
export const encodeRings = (rings, precision) =>
  rings.map((ring) => encodeRing(ring, precision)).join(' ');
