import countries from '../../assets/countries/countries.json';

/** Every `{ iso2, name, aliases, continent, color }`, sorted by name. */
export const COUNTRIES = countries;

export const CONTINENTS = [
  'Europe',
  'Asia',
  'Africa',
  'North America',
  'South America',
  'Oceania',
  'Antarctica',
];

const COUNTRY_BY_ISO2 = new Map(COUNTRIES.map((country) => [country.iso2, country]));

/** Returns the country, or undefined when `iso2` is unknown. */
export function getCountry(iso2) {
  return COUNTRY_BY_ISO2.get(iso2);
}

const IGNORED_WORDS = ['and', 'the'];

function splitIntoWords(text) {
  const words = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’]/g, '')
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
  const significantWords = words.filter((word) => !IGNORED_WORDS.includes(word));
  // "and" alone is the start of "Andorra".
  return significantWords.length > 0 ? significantWords : words;
}

function getSearchTerms({ name, aliases }) {
  const abbreviations = name.startsWith('Saint ') ? [name.replace('Saint', 'St')] : [];
  return [name, ...aliases, ...abbreviations].map(splitIntoWords);
}

const hasWordPrefixes = (words, prefixes) =>
  prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));

// Best match first. `terms[0]` is the name; the others are aliases.
const MATCHERS = [
  (terms, query) => terms.some((words) => words.join('') === query.join('')),
  (terms, query) => terms[0].join('').startsWith(query.join('')),
  (terms, query) => hasWordPrefixes(terms[0], query),
  (terms, query) => terms.some((words) => hasWordPrefixes(words, query)),
  (terms, query) => terms.some((words) => words.join('').includes(query.join(''))),
];

let searchIndex;

/**
 * Returns the countries whose name or alias matches `query`, best match first. Case, accents and
 * punctuation are ignored, and a blank `query` returns every country.
 */
export function searchCountries(query) {
  if (query.trim() === '') return COUNTRIES;
  const queryWords = splitIntoWords(query);
  if (queryWords.length === 0) return [];

  searchIndex ??= COUNTRIES.map((country) => ({ country, terms: getSearchTerms(country) }));
  const matches = MATCHERS.flatMap((isMatch) =>
    searchIndex.filter(({ terms }) => isMatch(terms, queryWords)),
  );
  return [...new Set(matches)].map(({ country }) => country);
}
