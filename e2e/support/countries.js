import { getButton } from './fixtures';

export const UNPAIRED_BANNER = 'Connect with your partner to start scratching';

/** The map's header while it counts `count` open countries. */
export function getOpenedCount(page, count) {
  return page.getByLabel(`${count} of 245 countries opened`);
}

/** Opens a country's sheet from the map, through the search. */
export async function findCountry(page, query, countryName = query) {
  await getButton(page, 'Find a country').tap();
  await page.getByLabel('Search countries').fill(query);
  await getButton(page, new RegExp(`^${countryName}(,|$)`)).tap();
}
