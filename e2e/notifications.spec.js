import { finishCountries } from '../dev/public/apiClient.mjs';
import {
  expect,
  getButton,
  getPresentedNotificationTypes,
  getText,
  test,
} from './support/fixtures';

test('acceptance check 7: asking notifies the partner once in 12 hours', async ({
  couple,
  openPhone,
}) => {
  const samPhone = await openPhone(couple.sam);
  const alexPhone = await openPhone(couple.alex, { path: '/countries/ES' });

  await getButton(alexPhone, 'Ask partner').tap();
  await expect(getText(samPhone, 'Alex asks you to scratch Spain')).toBeVisible();
  await getButton(alexPhone, 'Already asked').tap({ force: true });

  await alexPhone.reload();
  await expect(getButton(alexPhone, 'Already asked')).toBeDisabled();
  await expect(getText(alexPhone, /You can ask again in (12 h 0|11 h 5\d) min/)).toBeVisible();
  expect(await getPresentedNotificationTypes(samPhone)).toEqual(['askScratch']);
});

test('opens the country from its banner', async ({ couple, openPhone }) => {
  const phone = await openPhone(couple.alex, { path: '/profile' });

  await finishCountries(couple.sam, ['PT']);
  await getText(phone, 'Your turn in Portugal').tap();

  await expect(getText(phone, 'Finish yours and Portugal opens for you both.')).toBeVisible();
});

test('shows what arrived while the app was closed as one banner', async ({ couple, openPhone }) => {
  await finishCountries(couple.sam, ['PT', 'ES', 'FR']);

  const phone = await openPhone(couple.alex);

  await expect(getText(phone, 'Your turn in 3 countries')).toBeVisible();
});

test('polls for changes while the socket is down', async ({ couple, openPhone }) => {
  const phone = await openPhone(couple.alex);
  await phone.routeWebSocket(/\/events$/, (socket) => socket.close());
  await phone.reload();
  await expect(getText(phone, 'Where have you been together?')).toBeVisible();

  await finishCountries(couple.sam, ['PT']);

  await expect(getText(phone, 'Your turn: Portugal')).toBeVisible({ timeout: 40_000 });
});
