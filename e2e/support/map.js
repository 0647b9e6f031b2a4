import { expect } from '@playwright/test';
import { placements } from '../../assets/countries/worldLayout.json';

/** Starts a phone on the map, centred on `centerIso2` if given, and waits until it is drawn. */
export async function openMap(openPhone, account, { centerIso2, scale = 3 } = {}) {
  const [x, y] = placements[centerIso2]?.anchor ?? [];
  const page = await openPhone(account, {
    preferences: { mapCamera: centerIso2 ? { x, y, scale } : null },
  });
  await page.getByTestId('map-camera').waitFor({ state: 'attached', timeout: 60_000 });
  return page;
}

/** The map's current scale, and the page position of the world's origin. */
export function getMapTransform(page) {
  return page.getByTestId('map-camera').evaluate((element) => {
    const { x, y, width } = element.getBoundingClientRect();
    return { x, y, scale: width / element.offsetWidth };
  });
}

/** The page position of a country's anchor. */
export async function getCountryPoint(page, iso2) {
  const { x, y, scale } = await getMapTransform(page);
  const [anchorX, anchorY] = placements[iso2].anchor;
  return { x: x + anchorX * scale, y: y + anchorY * scale };
}

/** Waits until motion has ended, which is when the detailed canvas is centred on the view again. */
export async function waitForMapRedraw(page) {
  const getCenter = async (testId) => {
    const { x, y, width, height } = await page.getByTestId(testId).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  await expect(async () => {
    const [map, canvas] = await Promise.all(['world-map', 'map-canvas'].map(getCenter));
    expect(Math.hypot(map.x - canvas.x, map.y - canvas.y)).toBeLessThan(1);
  }).toPass({ timeout: 20_000 });
}
