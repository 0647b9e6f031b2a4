import path from 'node:path';
import countries from '../../assets/countries/countries.json';
import { openCountries } from '../../dev/public/apiClient.mjs';
import { chooseFiles } from '../support/controls';
import { API_URL } from '../support/environment';
import { createCouple, expect, getButton, getText, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const CARD_DIRECTORY = path.resolve(__dirname, '../../build/screenshots/cards');
const LONG_NAMES = ['Maximiliana Wolfeschlegelstein', 'Bartholomew Featherstonehaughs'];
const ANNIVERSARY = { anniversary: '2023-09-25' };
const THIRTY_ISO2S =
  'US CA MX BR AR PE IS NO DE ES PT MA ZA KE TR TH VN ID AU NZ MT SG MV CN GB GR EG IN FR JP';

async function scrollToEnd(page) {
  await getButton(page, /^Delete my account/).scrollIntoViewIfNeeded();
}

test('profile', async ({ couple, openPhone }) => {
  await couple.alex.request('PUT', '/couples/anniversary', ANNIVERSARY);
  await couple.alex.request('PATCH', '/me', { notifyPrefs: { comment: false } });
  const page = await openPhone(couple.alex, { path: '/profile' });
  await expect(getButton(page, 'Allow notifications')).toBeVisible();
  await captureScreen(page, 'profile-permission-undetermined');
  await getButton(page, 'Allow notifications').click();
  await captureScreen(page, 'profile-paired');

  await getButton(page, /^Anniversary/).click();
  await captureScreen(page, 'profile-anniversary');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Unpair').click();
  await captureScreen(page, 'profile-unpair');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete my account').click();
  await captureScreen(page, 'profile-delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'About Twofoil').click();
  await captureScreen(page, 'profile-about');
});

test('download', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: '/profile' });
  await page.route(`${API_URL}/exports`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), mediaSizeBytes: 5e8 } });
  });
  const stalledRoute = new Promise((resolve) => page.route('**/exports/*', resolve));
  await getButton(page, /^Download our memories/).click();
  await scrollToEnd(page);
  await captureScreen(page, 'profile-download-progress');

  await (await stalledRoute).abort();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await scrollToEnd(page);
  await captureScreen(page, 'profile-download-failed');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Save the ZIP')).toBeVisible();
  await captureScreen(page, 'profile-download-ready');
});

test('long names, denied permission and offline', async ({ openPhone }) => {
  const { alex } = await createCouple(...LONG_NAMES);
  const page = await openPhone(alex, { path: '/profile' });
  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
  await page.reload();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'profile-long-names');
  await page.context().setOffline(true);
  await captureScreen(page, 'profile-offline');
  await getButton(page, 'Unpair').click();
  await captureScreen(page, 'profile-unpair-offline');
});

test('after the partner unpairs', async ({ couple, openPhone }) => {
  await couple.sam.request('DELETE', `/couples/${couple.sam.coupleId}`);
  const page = await openPhone(couple.alex);
  await expect(getText(page, 'Your shared map has closed')).toBeVisible();
  await captureScreen(page, 'profile-partner-unpaired');
  await getButton(page, 'Back to the map').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'profile-unpaired');
});

test('edit profile', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: '/edit-profile' });
  await expect(getButton(page, 'Add a photo')).toBeVisible();
  await captureScreen(page, 'profile-edit');

  await chooseFiles(page, 'Add a photo', path.resolve(__dirname, '../../assets/icons/icon.png'));
  await page.getByLabel('Your name').fill(`${LONG_NAMES[0]} II`);
  await captureScreen(page, 'profile-edit-invalid');

  await page.getByLabel('Your name').fill('Alexa');
  await page.route(`${API_URL}/media/upload-url`, () => {});
  await getButton(page, 'Save').click();
  await captureScreen(page, 'profile-edit-saving');
});

const CARDS = [
  { name: '0', iso2s: [] },
  { name: '3', iso2s: ['IT', 'JP', 'VC'] },
  { name: '30', iso2s: THIRTY_ISO2S.split(' '), displayNames: LONG_NAMES },
  { name: '245', iso2s: countries.map(({ iso2 }) => iso2) },
];

for (const { name, iso2s, displayNames = [] } of CARDS) {
  test(`export card with ${name} countries`, async ({ openPhone }) => {
    const { alex, sam } = await createCouple(...displayNames);
    await openCountries([alex, sam], iso2s);
    if (iso2s.length > 0) await alex.request('PUT', '/couples/anniversary', ANNIVERSARY);
    const page = await openPhone(alex, { path: '/export-card' });
    await expect(page.getByRole('img', { name: `${name} countries` })).toBeVisible();
    await captureScreen(page, `export-card-${name}`);

    const download = page.waitForEvent('download');
    await getButton(page, 'Share').click();
    await (await download).saveAs(path.join(CARD_DIRECTORY, `${name}.png`));
  });
}
