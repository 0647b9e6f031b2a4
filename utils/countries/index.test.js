import serverCountries from '../../server/internal/countries/countries.json';
import { CONTINENTS, COUNTRIES, getCountry, searchCountries } from '.';

const searchCodes = (query) => searchCountries(query).map(({ iso2 }) => iso2);

describe('COUNTRIES', () => {
  test('has 245 distinct codes', () => {
    expect(COUNTRIES).toHaveLength(245);
    expect(new Set(COUNTRIES.map(({ iso2 }) => iso2)).size).toBe(245);
  });

  test("matches the server's list", () => {
    expect(COUNTRIES.map(({ iso2, name }) => ({ iso2, name }))).toEqual(serverCountries);
  });

  test('is sorted by name without regard to accents', () => {
    const names = COUNTRIES.slice(0, 3).map(({ name }) => name);
    expect(names).toEqual(['Afghanistan', 'Åland Islands', 'Albania']);
  });

  test('uses exactly the continents in CONTINENTS', () => {
    expect(new Set(COUNTRIES.map(({ continent }) => continent))).toEqual(new Set(CONTINENTS));
  });
});

describe('getCountry', () => {
  test('finds Kosovo, which has no ISO code', () => {
    expect(getCountry('XK')).toMatchObject({ name: 'Kosovo', continent: 'Europe' });
  });

  test.each(['ZZ', 'BV', 'constructor', undefined])('returns undefined for %p', (iso2) => {
    expect(getCountry(iso2)).toBeUndefined();
  });
});

describe('searchCountries', () => {
  test.each([
    ['turkey', 'TR'],
    ['turkiye', 'TR'],
    ['UK', 'GB'],
    ['U.S.A.', 'US'],
    ["cote d'ivoire", 'CI'],
    ['Côte d’Ivoire', 'CI'],
    ['  ITALY ', 'IT'],
    ['st. lucia', 'LC'],
    ['trinidad & tobago', 'TT'],
    ['guinea bissau', 'GW'],
    ['the netherlands', 'NL'],
    ['and', 'AD'],
    ['bali', 'ID'],
  ])('ranks the expected country first for %p', (query, iso2) => {
    expect(searchCodes(query)[0]).toBe(iso2);
  });

  test('ranks an exact name, then a name prefix, then a later word', () => {
    expect(searchCodes('guinea')).toEqual(['GN', 'GW', 'GQ', 'PG']);
  });

  test('finds every country by its own name', () => {
    const missed = COUNTRIES.filter(({ iso2, name }) => searchCodes(name)[0] !== iso2);
    expect(missed).toEqual([]);
  });

  test('returns every country for a blank query', () => {
    expect(searchCountries(' ')).toHaveLength(245);
  });

  test.each(['atlantis', '🙂', '.*'])('returns nothing for %p', (query) => {
    expect(searchCountries(query)).toEqual([]);
  });
});
