import { createCountryListItems } from './countryList';

const statusByIso2 = { IT: 'open', FR: 'open', ES: 'myTurn', JP: 'myTurn' };

function getItemKeys(query, filter) {
  return createCountryListItems({ query, filter, statusByIso2 }).map(({ key }) => key);
}

test('lists all 245 countries without a query or filter', () => {
  const items = createCountryListItems({ query: '', filter: 'all', statusByIso2 });
  expect(items.filter(({ type }) => type === 'country')).toHaveLength(245);
});

test('groups filtered countries under their continents', () => {
  expect(getItemKeys('', 'myTurn')).toEqual(['Europe', 'ES', 'Asia', 'JP']);
});

test("counts a continent's open countries whatever the filter", () => {
  const [europe] = createCountryListItems({ query: '', filter: 'myTurn', statusByIso2 });
  expect(europe.openCount).toBe(2);
});

test('lists search results without continent rows', () => {
  expect(getItemKeys("cote d'ivoire", 'all')).toEqual(['CI']);
});
