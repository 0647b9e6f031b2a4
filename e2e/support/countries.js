import { getButton } from './fixtures';

/** Opens a country's sheet from the map, through the search. */
export async function findCountry(page, query, countryName = query) {
  await getButton(page, 'Find a country').tap();
  await page.getByLabel('Search countries').fill(query);
  await getButton(page, new RegExp(`^${countryName}(,|$)`)).tap();
}
