import { createDeferred } from '../../__tests__/support/createDeferred';
import { API_URL } from '../support/environment';
import { createAccount, createEmail, getButton, getText, test } from '../support/fixtures';
import { enterPasscode, requestPasscode } from '../support/signIn';
import { captureScreen } from './captureScreen';

test('introduction', async ({ openPhone }) => {
  const phone = await openPhone(null, { preferences: { hasSeenIntroduction: false } });
  await getButton(phone, 'Next').waitFor();
  await captureScreen(phone, 'introduction-1');
  await getButton(phone, 'Next').tap();
  await captureScreen(phone, 'introduction-2');
  await getButton(phone, 'Next').tap();
  await captureScreen(phone, 'introduction-3');
});

test('sign-in', async ({ openPhone }) => {
  const email = createEmail();
  const phone = await openPhone(null);
  await getButton(phone, 'Send me a passcode').waitFor();
  await captureScreen(phone, 'sign-in-email');

  await requestPasscode(phone, 'alex@');
  await captureScreen(phone, 'sign-in-invalid-email');

  await requestPasscode(phone, email);
  await phone.getByLabel('Passcode', { exact: true }).fill('000000');
  await getText(phone, 'Sign-in failed, try again').waitFor();
  await captureScreen(phone, 'sign-in-wrong-passcode');

  await enterPasscode(phone, email);
  await phone.getByLabel('Your name').fill('Alex');
  await captureScreen(phone, 'sign-in-name');
});

test('account loading and error', async ({ openPhone }) => {
  const email = createEmail();
  const phone = await openPhone(null);
  const { promise: isCaptured, resolve } = createDeferred();
  await phone.route(`${API_URL}/me`, (route) => isCaptured.then(() => route.abort()));
  await requestPasscode(phone, email);
  await enterPasscode(phone, email);
  await phone.getByLabel('Loading your map').waitFor();
  await captureScreen(phone, 'account-loading');

  resolve();
  await getButton(phone, 'Try again').waitFor();
  await captureScreen(phone, 'account-error');
});

test('pairing', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount('Alex'), { path: '/pairing' });
  await getButton(phone, 'Share code').waitFor();
  await captureScreen(phone, 'pairing-create');

  await phone.getByRole('tab', { name: 'Enter code' }).tap();
  await phone.getByLabel("Your partner's code").fill('kmrtb');
  await captureScreen(phone, 'pairing-enter');

  await phone.getByLabel("Your partner's code").fill('kmrt bewz');
  await getButton(phone, 'Connect').tap();
  await getText(phone, 'Code not valid').waitFor();
  await captureScreen(phone, 'pairing-invalid-code');

  await phone.context().setOffline(true);
  await captureScreen(phone, 'pairing-offline');
});

test('notification prompt', async ({ couple, openPhone }) => {
  const phone = await openPhone(couple.alex, { preferences: { hasSeenNotificationPrompt: false } });
  await getButton(phone, 'Allow notifications').waitFor();
  await captureScreen(phone, 'notification-prompt');
});

test('not found', async ({ couple, openPhone }) => {
  const phone = await openPhone(couple.alex, { path: '/nowhere' });
  await getButton(phone, 'Back to the map').waitFor();
  await captureScreen(phone, 'not-found');
});
