/** Returns a pseudorandom number in [0, 1) that depends only on the integer `seed`. */
export function getSeededRandom(seed) {
  'worklet';
  const mixed = Math.imul(seed + 1, 0x9e3779b1);
  const remixed = Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b);
  return (Math.imul(remixed ^ (remixed >>> 13), 0xc2b2ae35) >>> 0) / 0x100000000;
}

/** Returns a function whose successive calls yield the same numbers in [min, max) for a `seed`. */
export function createRandomGenerator(seed) {
  let callCount = 0;
  return (min, max) => min + (max - min) * getSeededRandom((seed << 16) + callCount++);
}
