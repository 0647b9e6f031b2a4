import { finishCountries, openCountries } from '../dev/public/apiClient.mjs';
import { expect, getText, test } from './support/fixtures';
import { getCountryPoint, getMapTransform, openMap, waitForMapRedraw } from './support/map';
import { createTouchscreen } from './support/touch';

const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

const getSheetTitle = (page, name) => page.getByRole('heading', { name, exact: true });

// Explicit timestamps give the stroke the same velocity however slowly the events are delivered.
async function swipeLeft(page, { distance, durationMs }) {
  const stepCount = 10;
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now();
  const dispatchTouch = (type, share) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: 300 - distance * share, y: 400 }],
      timestamp: (startTime + durationMs * share) / 1000,
    });

  await dispatchTouch('touchStart', 0);
  for (let step = 1; step <= stepCount; step += 1) {
    await dispatchTouch('touchMove', step / stepCount);
  }
  await dispatchTouch('touchEnd', 1);
  await waitForMapRedraw(page);
}

test('a slow pan moves the map with the finger', async ({ couple, openPhone }) => {
  const page = await openMap(openPhone, couple.alex);
  const start = await getCountryPoint(page, 'FR');

  await swipeLeft(page, { distance: 100, durationMs: 2000 });

  const end = await getCountryPoint(page, 'FR');
  expect(start.x - end.x).toBeGreaterThan(75);
  expect(start.x - end.x).toBeLessThan(101);
});

test('a fast pan continues after the finger lifts', async ({ couple, openPhone }) => {
  const page = await openMap(openPhone, couple.alex);
  const start = await getCountryPoint(page, 'FR');

  await swipeLeft(page, { distance: 100, durationMs: 100 });

  expect(start.x - (await getCountryPoint(page, 'FR')).x).toBeGreaterThan(200);
});

test('a pinch zooms about the fingers', async ({ couple, openPhone }) => {
  const page = await openMap(openPhone, couple.alex);
  const touchscreen = await createTouchscreen(page);
  const { scale } = await getMapTransform(page);
  const center = await getCountryPoint(page, 'PL');
  const getFingers = (radius) => [
    { id: 0, x: center.x, y: center.y - radius },
    { id: 1, x: center.x, y: center.y + radius },
  ];

  await touchscreen.startTouch(...getFingers(40));
  for (let radius = 44; radius <= 160; radius += 4) {
    await touchscreen.moveTouch(...getFingers(radius));
  }
  await touchscreen.endTouch();
  await waitForMapRedraw(page);

  expect((await getMapTransform(page)).scale).toBeGreaterThan(2 * scale);
  expect(getDistance(await getCountryPoint(page, 'PL'), center)).toBeLessThan(12);
});

test('a double tap zooms in on that point and opens no sheet', async ({ couple, openPhone }) => {
  const page = await openMap(openPhone, couple.alex);
  const touchscreen = await createTouchscreen(page);
  const { scale } = await getMapTransform(page);
  const point = await getCountryPoint(page, 'FR');

  // Sent without awaiting each reply, so that a slow machine cannot separate the two taps.
  await Promise.all([1, 2].flatMap(() => [touchscreen.startTouch(point), touchscreen.endTouch()]));

  await expect.poll(async () => (await getMapTransform(page)).scale).toBeGreaterThan(2 * scale);
  await waitForMapRedraw(page);
  expect(getDistance(await getCountryPoint(page, 'FR'), point)).toBeLessThan(3);
  await expect(getSheetTitle(page, 'France')).toBeHidden();
});

for (const [iso2, name] of [
  ['FR', 'France'],
  ['LS', 'Lesotho'],
  ['MT', 'Malta'],
]) {
  test(`a tap on ${name} opens its sheet`, async ({ couple, openPhone }) => {
    const page = await openMap(openPhone, couple.alex, { centerIso2: iso2 });
    const { x, y } = await getCountryPoint(page, iso2);

    await page.touchscreen.tap(x, y);

    await expect(getSheetTitle(page, name)).toBeVisible();
  });
}

test('the map opens where it was left', async ({ couple, openPhone }) => {
  const page = await openMap(openPhone, couple.alex);
  await swipeLeft(page, { distance: 100, durationMs: 2000 });
  const { x, scale } = await getMapTransform(page);
  await page.waitForFunction(() => localStorage['persist:preferences'].includes('scale'));

  await page.reload();

  await expect
    .poll(() => getMapTransform(page))
    .toMatchObject({ x: expect.closeTo(x, 0), scale: expect.closeTo(scale) });
});

test('countries show whose turn it is, or their landmark', async ({ couple, openPhone }) => {
  await openCountries([couple.alex, couple.sam], ['IT']);
  await finishCountries(couple.sam, ['ES']);
  await finishCountries(couple.alex, ['NO']);

  const page = await openMap(openPhone, couple.alex);

  await expect(page.getByTestId('map-badge-ES')).toHaveText('Your turn');
  await expect(page.getByTestId('map-badge-NO')).toHaveText("Partner's turn");
  await expect(page.getByTestId('world-map').getByTestId('landmark-IT')).toBeVisible();
  await expect(getText(page, 'POLAND')).toBeVisible();
});
