import { finishCountries } from '../dev/public/apiClient.mjs';
import { getOpenedCount } from './support/countries';
import {
  expect,
  getButton,
  getPresentedNotificationTypes,
  getText,
  test,
} from './support/fixtures';
import {
  getProgressRing,
  getScratchPercent,
  locateFoil,
  scratchToPercent,
} from './support/scratch';
import { API_URL } from './support/environment';
import { createTouchscreen } from './support/touch';

async function openScratch(openPhone, account, iso2) {
  const page = await openPhone(account, { path: `/countries/${iso2}` });
  await getButton(page, 'Scratch').tap();
  return page;
}

async function fetchCountryState(account, iso2) {
  const { states } = await account.request('GET', '/states');
  return states.find((state) => state.iso2 === iso2);
}

function getFoilPaths(page) {
  return page
    .locator('[data-testid="foil-tile"] g > path')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')));
}

function hasFoilAt(page, point) {
  return page.getByTestId('foil').evaluate((foil, { x, y }) => {
    const { left, top } = foil.getBoundingClientRect();
    const paths = [...foil.querySelectorAll('[data-testid="foil-tile"] g > path')];
    return paths.some((path) => path.isPointInFill(new DOMPoint(x - left, y - top)));
  }, point);
}

// The preview loads its code over the network, so a restart needs everything but the API online.
async function blockApi(page) {
  await page.context().route(`${API_URL}/**`, (route) => route.abort());
}

test('acceptance check 4: a partial scratch stays locked and is restored', async ({
  couple: { alex, sam },
  openPhone,
}) => {
  const page = await openScratch(openPhone, alex, 'IT');
  const percent = await scratchToPercent(page, 50);
  const foilPaths = await getFoilPaths(page);
  await getButton(page, 'Close').tap();

  const samPage = await openPhone(sam, { path: '/countries/IT' });
  await expect(getText(samPage, `${percent}% scratched`)).toBeVisible();
  expect((await fetchCountryState(alex, 'IT')).state).toBe('locked');

  await page.goto('/countries/IT');
  await expect(getText(page, `${percent}% scratched`)).toBeVisible();
  await getButton(page, 'Scratch').tap();
  await expect(getProgressRing(page)).toHaveAttribute('aria-valuenow', String(percent));
  await expect.poll(() => getFoilPaths(page)).toEqual(foilPaths);
});

test('acceptance check 5: the first finish makes it the partner’s turn and notifies them', async ({
  couple: { alex, sam },
  openPhone,
}) => {
  const samPage = await openPhone(sam);
  const page = await openScratch(openPhone, alex, 'IT');
  await scratchToPercent(page, 70);

  await expect.poll(() => getPresentedNotificationTypes(samPage)).toEqual(['yourTurn']);
  await expect(getText(page, /Sam has been nudged/)).toBeVisible();
  await getButton(page, 'Back to the map').tap();
  await expect(page.getByTestId('map-badge-IT')).toBeVisible();
  await page.goto('/countries/IT');
  await expect(getText(page, "Partner's turn").last()).toBeVisible();
  await expect(getButton(page, 'Scratch')).toBeDisabled();
});

test('acceptance check 6: the second finish opens the country on both phones', async ({
  couple: { alex, sam },
  openPhone,
}) => {
  await finishCountries(alex, ['IT']);
  const alexPage = await openPhone(alex);
  await expect(getOpenedCount(alexPage, 0)).toBeVisible();
  const samPage = await openScratch(openPhone, sam, 'IT');
  await scratchToPercent(samPage, 70);

  for (const page of [samPage, alexPage]) {
    await expect(getText(page, 'Colosseum · your 1st country together')).toBeVisible();
    await expect.poll(() => getPresentedNotificationTypes(page)).toContain('opened');
    await getButton(page, 'Back to the map').tap();
    await expect(getOpenedCount(page, 1)).toBeVisible();
    await expect(page.getByTestId('world-map').getByTestId('landmark-IT')).toBeVisible();
  }
});

test('acceptance check 9: an offline scratch survives a restart and syncs', async ({
  couple: { alex, sam },
  openPhone,
}) => {
  const samPage = await openPhone(sam);
  const page = await openScratch(openPhone, alex, 'IT');
  await locateFoil(page);
  await page.context().setOffline(true);
  await scratchToPercent(page, 70);
  await expect(getText(page, /Sam will be nudged once you're back online/)).toBeVisible();

  await blockApi(page);
  await page.context().setOffline(false);
  await page.goto('/countries/IT');
  await expect(getText(page, "Partner's turn").last()).toBeVisible();
  expect(await fetchCountryState(alex, 'IT')).toBeUndefined();

  await page.context().unrouteAll();
  await expect.poll(() => getPresentedNotificationTypes(samPage)).toEqual(['yourTurn']);
  expect((await fetchCountryState(alex, 'IT')).myFinishedAt).not.toBeNull();
});

test.describe('foil', () => {
  async function openFrance(openPhone, account, options) {
    const page = await openPhone(account, { path: '/countries/FR/scratch', ...options });
    return { page, getPoint: await locateFoil(page), touchscreen: await createTouchscreen(page) };
  }

  test('a flick of one move leaves no gap', async ({ couple, openPhone }) => {
    const { page, getPoint, touchscreen } = await openFrance(openPhone, couple.alex);
    await touchscreen.drawStroke(getPoint(0.25, 0.4), getPoint(0.75, 0.4), 1);
    await expect.poll(() => hasFoilAt(page, getPoint(0.5, 0.4))).toBe(false);
    expect(await hasFoilAt(page, getPoint(0.5, 0.55))).toBe(true);
  });

  test('a second finger draws no line to the first', async ({ couple, openPhone }) => {
    const { page, getPoint, touchscreen } = await openFrance(openPhone, couple.alex);
    const getFingers = (y) => [0.3, 0.7].map((x, id) => ({ ...getPoint(x, y), id }));
    await touchscreen.startTouch(getFingers(0.4)[0]);
    await touchscreen.startTouch(...getFingers(0.4));
    await touchscreen.moveTouch(...getFingers(0.55));
    await touchscreen.endTouch();

    for (const finger of getFingers(0.55)) {
      await expect.poll(() => hasFoilAt(page, finger)).toBe(false);
    }
    expect(await hasFoilAt(page, getPoint(0.5, 0.4))).toBe(true);
    expect(await hasFoilAt(page, getPoint(0.5, 0.55))).toBe(true);
  });

  test('a kill with the finger down keeps the cleared area', async ({ couple, openPhone }) => {
    const { page, getPoint, touchscreen } = await openFrance(openPhone, couple.alex);
    await touchscreen.startTouch(getPoint(0.5, 0.4));
    await expect.poll(() => getScratchPercent(page)).toBeGreaterThan(0);
    await page.reload();
    await locateFoil(page);
    expect(await hasFoilAt(page, getPoint(0.5, 0.4))).toBe(false);
  });

  test('the cleared area returns in proportion on a smaller screen', async ({
    couple,
    openPhone,
  }) => {
    const { page, getPoint, touchscreen } = await openFrance(openPhone, couple.alex);
    await touchscreen.drawStroke(getPoint(0.3, 0.4), getPoint(0.7, 0.4));
    const percent = await getScratchPercent(page);
    await page.setViewportSize({ width: 320, height: 568 });
    await page.reload();

    const getSmallPoint = await locateFoil(page);
    expect(await getScratchPercent(page)).toBe(percent);
    expect(await hasFoilAt(page, getSmallPoint(0.5, 0.45))).toBe(false);
    expect(await hasFoilAt(page, getSmallPoint(0.5, 0.48))).toBe(true);
  });

  test('the cleared area stays as the partner’s finish turns it to color', async ({
    couple,
    openPhone,
  }) => {
    const { page, getPoint, touchscreen } = await openFrance(openPhone, couple.alex);
    await touchscreen.drawStroke(getPoint(0.3, 0.4), getPoint(0.7, 0.4));
    await finishCountries(couple.sam, ['FR']);
    await expect(page.getByTestId('country-art-color')).toBeVisible();
    expect(await hasFoilAt(page, getPoint(0.5, 0.4))).toBe(false);
  });

  test('a scratch reaches its ending with reduced motion', async ({ couple, openPhone }) => {
    const { page } = await openFrance(openPhone, couple.alex, { reducedMotion: 'reduce' });
    await scratchToPercent(page, 70);
    await expect(getButton(page, 'Find another country')).toBeInViewport();
  });
});
