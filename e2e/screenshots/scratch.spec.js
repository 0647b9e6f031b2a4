import { finishCountries, readAllNotifications } from '../../dev/public/apiClient.mjs';
import { LONG_NAME, createCouple, expect, getButton, getText, test } from '../support/fixtures';
import { locateFoil, scratchToPercent } from '../support/scratch';
import { createTouchscreen } from '../support/touch';
import { captureScreen } from './captureScreen';

const CONFETTI_DURATION_MS = 1500;

async function drawDiagonalStrokes(page) {
  const getPoint = await locateFoil(page);
  const touchscreen = await createTouchscreen(page);
  await touchscreen.drawStroke(getPoint(0.2, 0.55), getPoint(0.52, 0.16), 4);
  await touchscreen.drawStroke(getPoint(0.6, 0.22), getPoint(0.28, 0.62), 4);
  await touchscreen.drawStroke(getPoint(0.36, 0.7), getPoint(0.62, 0.36), 4);
}

async function finishAsPartner({ alex, sam }, iso2s) {
  await finishCountries(sam, iso2s);
  await readAllNotifications(alex);
}

async function captureCelebration(page, name) {
  await expect(getText(page, /is open!$/).first()).toBeVisible();
  await page.waitForTimeout(CONFETTI_DURATION_MS);
  await captureScreen(page, name);
}

test('first partner', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: '/countries/FR/scratch' });
  await locateFoil(page);
  await captureScreen(page, 'scratch-untouched');
  await drawDiagonalStrokes(page);
  await captureScreen(page, 'scratch-first-partner');
  await scratchToPercent(page, 70);
  await expect(getText(page, /has been nudged/)).toBeVisible();
  await captureScreen(page, 'scratch-notified');
});

test('second partner', async ({ couple, openPhone }) => {
  await finishAsPartner(couple, ['FR', 'CL', 'MV', 'ID', 'VA']);
  const page = await openPhone(couple.alex, { path: '/countries/FR/scratch' });
  for (const iso2 of ['FR', 'CL', 'MV', 'ID', 'VA']) {
    await expect(getText(page, 'One layer left. Bring it to color.')).toBeVisible();
    await drawDiagonalStrokes(page);
    await captureScreen(page, `scratch-second-partner-${iso2}`);
    await getButton(page, 'Finish without rubbing').tap();
    await captureCelebration(page, `scratch-opened-${iso2}`);
    if (iso2 !== 'VA') await getButton(page, 'Next country').tap();
  }
});

test('offline with long names', async ({ openPhone }) => {
  const couple = await createCouple('Alex', LONG_NAME);
  await finishAsPartner(couple, ['GS']);
  const page = await openPhone(couple.alex, { path: '/countries/VC/scratch' });
  await locateFoil(page);
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await getButton(page, 'Finish without rubbing').tap();
  await expect(getText(page, /will be nudged/)).toBeVisible();
  await captureScreen(page, 'scratch-notification-offline');

  await getButton(page, 'Next country').tap();
  await drawDiagonalStrokes(page);
  await captureScreen(page, 'scratch-long-names');
  await getButton(page, 'Finish without rubbing').tap();
  await expect(getText(page, /will open once/)).toBeVisible();
  await captureScreen(page, 'scratch-opening-offline');
});

for (const [name, iso2s] of [
  ['one', ['JP']],
  ['many', ['IT', 'JP', 'PE', 'EG', 'GB', 'AU', 'IN', 'US', 'GR', 'NL', 'BR', 'MX']],
]) {
  test(`${name} opened while away`, async ({ couple, openPhone }) => {
    await finishCountries(couple.alex, iso2s);
    await finishAsPartner(couple, iso2s);
    await captureCelebration(await openPhone(couple.alex), `opened-${name}`);
  });
}
