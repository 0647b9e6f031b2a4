export const BYTES_PER_MEGABYTE = 1024 * 1024;

export function clamp(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}
