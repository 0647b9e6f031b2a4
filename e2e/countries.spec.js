import { finishCountries, openCountries, readAllNotifications } from '../dev/public/apiClient.mjs';
import { findCountry, getOpenedCount } from './support/countries';
import { API_URL } from './support/environment';
import { expect, getButton, getText, test } from './support/fixtures';

test('opens the sheet of a country found by its alias', async ({ couple, openPhone }) => {
  const phone = await openPhone(couple.alex);

  await findCountry(phone, ' uk', 'United Kingdom');

  await expect(phone.getByRole('heading', { name: 'United Kingdom' })).toBeVisible();
});

test("removes the partner's turn when a scratch is undone", async ({ couple, openPhone }) => {
  await finishCountries(couple.alex, ['ES']);
  await readAllNotifications(couple.sam);
  const samPhone = await openPhone(couple.sam);
  const alexPhone = await openPhone(couple.alex, { path: '/countries/ES' });
  await expect(getText(samPhone, 'Your turn: Spain')).toBeVisible();

  await getButton(alexPhone, 'Undo my scratch').tap();
  await getButton(alexPhone, 'Put it back').tap();

  await expect(getButton(alexPhone, 'Scratch')).toBeEnabled();
  await expect(getText(samPhone, 'Your turn: Spain')).toBeHidden();
});

test('starts into the cached map when the server is unreachable', async ({ couple, openPhone }) => {
  await openCountries([couple.alex, couple.sam], ['IT', 'FR']);
  const phone = await openPhone(couple.alex);
  await expect(getOpenedCount(phone, 2)).toBeVisible();
  await phone.waitForFunction(() => localStorage['persist:countryStates']?.includes('IT'));

  await phone.route(`${API_URL}/**`, (route) => route.abort());
  await phone.reload();

  await expect(getText(phone, /showing your saved map/)).toBeVisible();
  await expect(getOpenedCount(phone, 2)).toBeVisible();
});
