const SUFFIX_BY_LAST_DIGIT = { 1: 'st', 2: 'nd', 3: 'rd' };

/** "1st", "12th", "23rd". Hermes has no Intl.PluralRules. */
export function formatOrdinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!isTeen && SUFFIX_BY_LAST_DIGIT[number % 10]) || 'th'}`;
}
