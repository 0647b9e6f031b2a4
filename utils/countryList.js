import { CONTINENTS, COUNTRIES, searchCountries } from './countries';

function createContinentItem(continent, statusByIso2) {
  const countries = COUNTRIES.filter((country) => country.continent === continent);
  return {
    type: 'continent',
    key: continent,
    continent,
    countryCount: countries.length,
    openCount: countries.filter(({ iso2 }) => statusByIso2[iso2] === 'open').length,
  };
}

/**
 * The rows of the country list. `filter` is 'all' or a status. Search results come best match
 * first, and without a `query` the countries are grouped under their continent's progress.
 */
export function createCountryListItems({ query, filter, statusByIso2 }) {
  const countryItems = searchCountries(query)
    .map((country) => ({
      type: 'country',
      key: country.iso2,
      country,
      status: statusByIso2[country.iso2] ?? 'locked',
    }))
    .filter(({ status }) => filter === 'all' || status === filter);
  if (query.trim()) return countryItems;

  return CONTINENTS.flatMap((continent) => {
    const items = countryItems.filter(({ country }) => country.continent === continent);
    return items.length > 0 ? [createContinentItem(continent, statusByIso2), ...items] : [];
  });
}
