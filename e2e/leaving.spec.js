import { readFile } from 'node:fs/promises';
import dayjs from 'dayjs';
import { fetchPasscode, openCountries } from '../dev/public/apiClient.mjs';
import { API_URL } from './support/environment';
import { expect, getButton, getRecordedCalls, getText, test } from './support/fixtures';

const UNPAIRED_BANNER = 'Connect with your partner to start scratching';
const ZIP_END_RECORD = { signature: 0x06054b50, size: 22 };

function getUnpairedNotice(page) {
  return page.getByRole('dialog', { name: 'Your shared map has closed' });
}

function getOpenCount(page, count) {
  return page.getByLabel(`${count} of 245 countries opened`);
}

function dissolveCouple(account) {
  return account.request('DELETE', `/couples/${account.coupleId}`);
}

test.beforeEach(({ couple: { alex, sam } }) => openCountries([alex, sam], ['IT', 'JP']));

test('acceptance check 11: after unpairing both see the unpaired map and no album', async ({
  couple: { alex, sam },
  openPhone,
}) => {
  const samPage = await openPhone(sam);
  const alexPage = await openPhone(alex, { path: '/profile' });
  await expect(getOpenCount(samPage, 2)).toBeVisible();

  await getButton(alexPage, 'Unpair').click();
  await getButton(alexPage, 'Unpair now').click();
  await getButton(samPage, 'Back to the map').click();

  for (const page of [alexPage, samPage]) {
    await expect(getText(page, UNPAIRED_BANNER)).toBeInViewport();
    await expect(getOpenCount(page, 0)).toBeVisible();
    await page.goto('/countries/IT/album');
    await expect(page).toHaveURL('/');
  }
  await expect(alex.request('GET', '/memories')).rejects.toThrow('couple_required');
  await expect(sam.request('GET', '/memories')).rejects.toThrow('couple_required');
});

test('acceptance check 12: deletion signs out, and the same address starts an empty account', async ({
  couple: { alex },
  openPhone,
}) => {
  const page = await openPhone(alex, { path: '/profile' });

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await page.getByLabel('E-mail', { exact: true }).fill(alex.email);
  await getButton(page, 'Send me a passcode').click();
  const passcodeField = page.getByLabel('Passcode', { exact: true });
  await passcodeField.waitFor();
  await passcodeField.fill(await fetchPasscode(API_URL, alex.email));
  await page.getByLabel('Your name').fill('Alexandra');
  await getButton(page, 'Continue').click();

  await expect(getText(page, UNPAIRED_BANNER)).toBeVisible();
  await expect(getOpenCount(page, 0)).toBeVisible();
  await expect(alex.request('GET', '/me')).rejects.toThrow('401');
});

for (const path of ['/countries/IT/album', '/countries/FR/scratch', '/about', '/profile']) {
  test(`unpairing takes the partner from ${path} to the explanation and the map`, async ({
    couple: { alex, sam },
    openPhone,
  }) => {
    const page = await openPhone(sam, { path });
    await expect(getButton(page, /^(Back|Close|Edit profile)$/)).toBeVisible();

    const { dissolvedCouple } = await dissolveCouple(alex);

    const restoreDate = dayjs(dissolvedCouple.restorableUntil).format('D MMM YYYY');
    await expect(getUnpairedNotice(page)).toContainText(restoreDate);
    await getButton(page, 'Back to the map').click();
    await expect(page).toHaveURL('/');
  });
}

test("unpairing clears the partner's caches", async ({ couple: { alex, sam }, openPhone }) => {
  const page = await openPhone(sam);
  await expect(getOpenCount(page, 2)).toBeVisible();

  await dissolveCouple(alex);

  await expect.poll(() => getRecordedCalls(page, 'clearMediaCache')).toHaveLength(1);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:countryStates')))
    .not.toContain('openedAt');
});

test("the partner's account deletion promises no restore", async ({ couple, openPhone }) => {
  const page = await openPhone(couple.sam);
  await expect(getOpenCount(page, 2)).toBeVisible();

  await couple.alex.request('DELETE', '/me');

  await expect(getUnpairedNotice(page)).toContainText("can't be restored");
});

test('pairing again restores the map', async ({ couple: { alex, sam }, openPhone }) => {
  await dissolveCouple(alex);
  const page = await openPhone(alex);
  await expect(getOpenCount(page, 0)).toBeVisible();

  const { code } = await alex.request('POST', '/couples/code');
  await sam.request('POST', '/couples/join', { code });

  await expect(getOpenCount(page, 2)).toBeVisible();
});

test('the Unpair dialog downloads a complete ZIP first', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: '/profile' });
  await getButton(page, 'Unpair').click();

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Download album first').click();
  const download = await downloadEvent;

  const archive = await readFile(await download.path());
  expect(download.suggestedFilename()).toMatch(/^twofoil-memories-.*\.zip$/);
  expect(archive.toString('latin1')).toContain('.json');
  expect(archive.readUInt32LE(archive.length - ZIP_END_RECORD.size)).toBe(ZIP_END_RECORD.signature);
});
