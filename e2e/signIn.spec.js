import { getOpenedCount } from './support/countries';
import { API_URL } from './support/environment';
import { createAccount, createEmail, expect, getButton, getText, test } from './support/fixtures';
import { enterPasscode, requestPasscode } from './support/signIn';

test('takes a new user from the introduction to the map', async ({ openPhone }) => {
  const email = createEmail();
  const phone = await openPhone(null, { preferences: { hasSeenIntroduction: false } });

  await getButton(phone, 'Skip').tap();
  await requestPasscode(phone, email);
  await enterPasscode(phone, email);
  await phone.getByLabel('Your name').fill('Alex');
  await getButton(phone, 'Continue').tap();

  await expect(getOpenedCount(phone, 0)).toBeVisible();
});

test('signs in to the same account with capitals and spaces in the address', async ({
  openPhone,
}) => {
  const { email } = await createAccount('Alex');
  const phone = await openPhone(null);

  await requestPasscode(phone, ` ${email.toUpperCase()} `);
  await enterPasscode(phone, email);
  await phone.getByRole('tab', { name: 'Profile' }).tap();

  await expect(getText(phone, 'Alex')).toBeVisible();
});

test('keeps the address when sending the passcode fails', async ({ openPhone }) => {
  const email = createEmail();
  const phone = await openPhone(null);
  await phone.route(`${API_URL}/auth/code`, (route) => route.abort());

  await requestPasscode(phone, email);

  await expect(getText(phone, 'Sign-in failed, try again')).toBeVisible();
  await expect(phone.getByLabel('E-mail')).toHaveValue(email);
});

test('returns to sign-in when the session is revoked', async ({ openPhone }) => {
  const account = await createAccount('Alex');
  const phone = await openPhone(account);
  await expect(getOpenedCount(phone, 0)).toBeVisible();

  await account.request('DELETE', '/auth/session');

  await expect(getButton(phone, 'Send me a passcode')).toBeVisible();
});
