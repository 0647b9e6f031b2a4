/** "1,204". */
export function formatNumber(number) {
  return number.toLocaleString('en-US');
}

/** "1 memory", "24 memories". */
export function formatCount(count, singular, plural) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** A share of 0 to 1 as a whole percentage, rounded down so that 69.9% never reads as 70%. */
export function toWholePercent(share) {
  'worklet';
  // The epsilon absorbs binary rounding: 0.29 * 100 is 28.999999999999996.
  return Math.floor(share * 100 + 1e-9);
}

/** The first code point of a name, in upper case. */
export function getInitial(name) {
  return [...name.trim()][0]?.toUpperCase() ?? '';
}
