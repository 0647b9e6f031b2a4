import {
  finishCountries,
  openCountries,
  readAllNotifications,
} from '../../dev/public/apiClient.mjs';
import { findCountry } from '../support/countries';
import {
  LONG_NAME,
  createAccount,
  createCouple,
  getButton,
  getText,
  test,
} from '../support/fixtures';
import { captureScreen } from './captureScreen';

async function seedMap({ alex, sam }) {
  await openCountries([alex, sam], ['FR', 'GB', 'NL', 'IT', 'GR', 'MA', 'EG', 'IN', 'JP']);
  await finishCountries(sam, ['ES']);
  await finishCountries(alex, ['NO']);
  await alex.request('PUT', '/scratch/ES', { coupleId: alex.coupleId, progress: 0.32 });
  await readAllNotifications(alex);
}

test('unpaired map', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount('Alex'));
  await getButton(phone, 'Find a country').waitFor();
  await captureScreen(phone, 'map-tab-unpaired');
  await findCountry(phone, 'Portugal');
  await captureScreen(phone, 'sheet-unpaired');
});

test('paired map', async ({ couple, openPhone }) => {
  await seedMap(couple);
  const phone = await openPhone(couple.alex);
  await getText(phone, 'Your turn: Spain').waitFor();
  await captureScreen(phone, 'map-tab-paired');

  await finishCountries(couple.sam, ['PT']);
  await getText(phone, 'Your turn in Portugal').waitFor();
  await captureScreen(phone, 'map-tab-banner');

  await getButton(phone, 'Dismiss').tap();
  await phone.context().setOffline(true);
  await captureScreen(phone, 'map-tab-offline');
});

test('country sheet', async ({ couple, openPhone }) => {
  await seedMap(couple);
  const phone = await openPhone(couple.alex, { path: '/countries/ES' });
  await getText(phone, '32% scratched').waitFor();
  await captureScreen(phone, 'sheet-my-turn');

  await phone.goto('/countries/IT');
  await getButton(phone, 'Memories').waitFor();
  await captureScreen(phone, 'sheet-open');

  await phone.goto('/countries/NO');
  await getButton(phone, 'Ask partner').waitFor();
  await captureScreen(phone, 'sheet-partner-turn');
  await getButton(phone, 'Ask partner').tap();
  await getButton(phone, 'Already asked').waitFor();
  await captureScreen(phone, 'sheet-already-asked');
  await getButton(phone, 'Undo my scratch').tap();
  await captureScreen(phone, 'sheet-undo');
});

test('long names', async ({ openPhone }) => {
  const { alex, sam } = await createCouple('Alex', LONG_NAME);
  await finishCountries(sam, ['VC']);
  const phone = await openPhone(alex);
  await getButton(phone, 'Dismiss').waitFor();
  await captureScreen(phone, 'map-tab-long-names');
  await getText(phone, /^Your turn in/).tap();
  await captureScreen(phone, 'sheet-long-names');
});

test('country list', async ({ couple, openPhone }) => {
  await seedMap(couple);
  const phone = await openPhone(couple.alex, { path: '/countries' });
  await phone.getByRole('tab', { name: 'Open · 9' }).waitFor();
  await captureScreen(phone, 'list-all');

  await phone.getByLabel('Search countries').fill('in');
  await captureScreen(phone, 'list-search');
  await phone.getByLabel('Search countries').fill('atlantis');
  await captureScreen(phone, 'list-no-match');

  await getButton(phone, 'Clear search').tap();
  await phone.getByRole('tab', { name: 'Open · 9' }).tap();
  await captureScreen(phone, 'list-open');
});
