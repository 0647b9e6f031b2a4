import dayjs from 'dayjs';
import sharp from 'sharp';
import { openCountries } from '../dev/public/apiClient.mjs';
import { getOpenedCount } from './support/countries';
import { expect, getButton, getRecordedCalls, test } from './support/fixtures';

function getCard(page) {
  return page.getByRole('img', { name: /^Map card/ });
}

async function shareCard(page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  return sharp(await (await download).path());
}

test('acceptance check 10: the card shows 3 countries and 101 days, and Share opens the share sheet', async ({
  couple: { alex, sam },
  openPhone,
}) => {
  const anniversary = dayjs().subtract(100, 'day').format('YYYY-MM-DD');
  await alex.request('PUT', '/couples/anniversary', { anniversary });
  await openCountries([alex, sam], ['IT', 'JP', 'MT']);
  const page = await openPhone(alex);

  await getButton(page, 'Export map card').click();
  await expect(getCard(page)).toContainText(/3\s*countries\s*101\s*days together/);
  await shareCard(page);

  expect(await getRecordedCalls(page, 'shareFile')).toMatchObject([{ mimeType: 'image/png' }]);
});

test('shares an opaque image at least 1080 px wide from a small phone', async ({
  couple,
  openPhone,
}) => {
  const phone = { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 };
  const page = await openPhone(couple.alex, { path: '/export-card', ...phone });

  const image = await shareCard(page);

  expect((await image.metadata()).width).toBeGreaterThanOrEqual(1080);
  expect((await image.stats()).isOpaque).toBe(true);
});

test('opens and shares the card offline', async ({ couple: { alex, sam }, openPhone }) => {
  await openCountries([alex, sam], ['IT']);
  const page = await openPhone(alex);
  await expect(getOpenedCount(page, 1)).toBeVisible();
  await page.context().setOffline(true);

  await getButton(page, 'Export map card').click();
  await expect(getCard(page)).toHaveAccessibleName(/1 country/);
  await shareCard(page);

  expect(await getRecordedCalls(page, 'shareFile')).toHaveLength(1);
});

// The anniversary is 1 February 2024, so each range has a leap day. The first two also have a
// daylight-saving change, and in all three the phone's date differs from the date in UTC.
const DAY_COUNT_CASES = [
  { timezoneId: 'America/Los_Angeles', now: '2024-03-11T23:30:00-07:00', dayCount: 40 },
  { timezoneId: 'Europe/Berlin', now: '2024-04-01T00:30:00+02:00', dayCount: 61 },
  { timezoneId: 'Pacific/Kiritimati', now: '2024-03-01T00:30:00+14:00', dayCount: 30 },
];

for (const { timezoneId, now, dayCount } of DAY_COUNT_CASES) {
  test(`counts days by the calendar in ${timezoneId}`, async ({ couple, openPhone }) => {
    await couple.alex.request('PUT', '/couples/anniversary', { anniversary: '2024-02-01' });
    const page = await openPhone(couple.alex, { path: '/export-card', timezoneId });
    await page.clock.setSystemTime(now);
    await page.reload();

    await expect(getCard(page)).toHaveAccessibleName(new RegExp(`, ${dayCount} days together`));
  });
}
