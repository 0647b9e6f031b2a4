import { readFile } from 'node:fs/promises';
import dayjs from 'dayjs';
import { openCountries } from '../dev/public/apiClient.mjs';
import { UNPAIRED_BANNER, getOpenedCount } from './support/countries';
import { expect, getButton, getRecordedCalls, getText, test } from './support/fixtures';
import { downloadMedia, postPhoto, postVideo, postVoiceNote } from './support/memories';
import { enterPasscode, requestPasscode } from './support/signIn';

const ZIP_END_RECORD = { signature: 0x06054b50, size: 22 };

function getUnpairedNotice(page) {
  return page.getByRole('dialog', { name: 'Your shared map has closed' });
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
  await expect(getOpenedCount(samPage, 2)).toBeVisible();

  await getButton(alexPage, 'Unpair').click();
  await getButton(alexPage, 'Unpair now').click();
  await getButton(samPage, 'Back to the map').click();

  for (const page of [alexPage, samPage]) {
    await expect(getText(page, UNPAIRED_BANNER)).toBeInViewport();
    await expect(getOpenedCount(page, 0)).toBeVisible();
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
  await requestPasscode(page, alex.email);
  await enterPasscode(page, alex.email);
  await page.getByLabel('Your name').fill('Alexandra');
  await getButton(page, 'Continue').click();

  await expect(getText(page, UNPAIRED_BANNER)).toBeVisible();
  await expect(getOpenedCount(page, 0)).toBeVisible();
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
  await expect(getOpenedCount(page, 2)).toBeVisible();

  await dissolveCouple(alex);

  await expect.poll(() => getRecordedCalls(page, 'clearMediaCache')).toHaveLength(1);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:countryStates')))
    .not.toContain('openedAt');
});

test("the partner's account deletion promises no restore", async ({ couple, openPhone }) => {
  const page = await openPhone(couple.sam);
  await expect(getOpenedCount(page, 2)).toBeVisible();

  await couple.alex.request('DELETE', '/me');

  await expect(getUnpairedNotice(page)).toContainText("can't be restored");
});

test('pairing again restores the map', async ({ couple: { alex, sam }, openPhone }) => {
  await dissolveCouple(alex);
  const page = await openPhone(alex);
  await expect(getOpenedCount(page, 0)).toBeVisible();

  const { code } = await alex.request('POST', '/couples/code');
  await sam.request('POST', '/couples/join', { code });

  await expect(getOpenedCount(page, 2)).toBeVisible();
});

test('the Unpair dialog downloads a complete ZIP first', async ({ couple, openPhone }) => {
  const memories = [
    await postPhoto(couple.alex),
    await postVideo(couple.sam, { iso2: 'JP' }),
    await postVoiceNote(couple.sam),
  ];
  const page = await openPhone(couple.alex, { path: '/profile' });
  await getButton(page, 'Unpair').click();

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Download album first').click();
  const download = await downloadEvent;

  const archive = await readFile(await download.path());
  expect(download.suggestedFilename()).toMatch(/^twofoil-memories-.*\.zip$/);
  expect(archive.toString('latin1')).toContain('.json');
  expect(archive.readUInt32LE(archive.length - ZIP_END_RECORD.size)).toBe(ZIP_END_RECORD.signature);
  // The server stores media in the ZIP without compression.
  for (const { kind, mediaKey } of memories) {
    expect(archive.includes(await downloadMedia(couple.alex, mediaKey)), kind).toBe(true);
  }
});
