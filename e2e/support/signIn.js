import { fetchPasscode } from '../../dev/public/apiClient.mjs';
import { API_URL } from './environment';
import { getButton } from './fixtures';

export async function requestPasscode(page, email) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await getButton(page, 'Send me a passcode').tap();
}

export async function enterPasscode(page, email) {
  const passcodeField = page.getByLabel('Passcode', { exact: true });
  await passcodeField.waitFor();
  await passcodeField.fill(await fetchPasscode(API_URL, email));
}
