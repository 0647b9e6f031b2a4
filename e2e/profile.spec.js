import sharp from 'sharp';
import { chooseFiles, pickDate } from './support/controls';
import { createAccount, expect, getButton, getText, test } from './support/fixtures';

async function fetchMe(account) {
  return account.request('GET', '/me');
}

async function saveAvatar(page) {
  const create = { width: 900, height: 600, channels: 3, background: 'orange' };
  const buffer = await sharp({ create }).png().toBuffer();
  await getButton(page, 'Edit profile').click();
  await chooseFiles(page, 'Add a photo', { name: 'portrait.png', mimeType: 'image/png', buffer });
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL('/profile');
}

test("a new name reaches the partner's open app", async ({ couple, openPhone }) => {
  const samPage = await openPhone(couple.sam, { path: '/profile' });
  const alexPage = await openPhone(couple.alex, { path: '/profile' });

  await getButton(alexPage, 'Edit profile').click();
  await alexPage.getByLabel('Your name').fill('  Lexi 🌍 ');
  await getButton(alexPage, 'Save').click();

  await expect(alexPage.getByRole('heading', { name: 'Lexi 🌍' })).toBeVisible();
  await expect(getText(samPage, 'with Lexi 🌍 · 1 day')).toBeVisible();
});

test('the partner gets an uploaded avatar as a square image', async ({ couple, openPhone }) => {
  await saveAvatar(await openPhone(couple.alex, { path: '/profile' }));

  const { partner } = await fetchMe(couple.sam);
  const response = await fetch(partner.avatarUrl);
  const { width, height } = await sharp(await response.arrayBuffer()).metadata();
  expect(width).toBe(height);
});

test('removes the avatar', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: '/profile' });
  await saveAvatar(page);

  await getButton(page, 'Edit profile').click();
  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Save').click();

  await expect.poll(async () => (await fetchMe(couple.sam)).partner.avatarUrl).toBeNull();
});

test('an unpaired user sets the anniversary', async ({ openPhone }) => {
  const alex = await createAccount('Alex');
  const page = await openPhone(alex, { path: '/profile' });

  await pickDate(page, 'Anniversary', '2024-02-29');

  await expect(getText(page, '29 Feb 2024')).toBeVisible();
  await expect.poll(async () => (await fetchMe(alex)).couple?.anniversary).toBe('2024-02-29');
});

test('clears the anniversary for both partners', async ({ couple, openPhone }) => {
  await couple.sam.request('PUT', '/couples/anniversary', { anniversary: '2024-02-29' });
  const page = await openPhone(couple.alex, { path: '/profile' });
  await getButton(page, 'Anniversary, 29 Feb 2024').click();
  await getButton(page, 'Clear').click();

  await expect(getButton(page, 'Anniversary, Add date')).toBeVisible();
  await expect.poll(async () => (await fetchMe(couple.sam)).couple.anniversary).toBeNull();
});

test('a toggle changes only its own preference on the server', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: '/profile' });

  await page.getByRole('switch', { name: 'Sam comments' }).click();

  await expect
    .poll(async () => (await fetchMe(couple.alex)).user.notifyPrefs)
    .toEqual({ askScratch: true, yourTurn: true, opened: true, comment: false, email: true });
});

test('signing out revokes the session and leaves no trace of the couple', async ({
  couple,
  openPhone,
}) => {
  const page = await openPhone(couple.alex, { path: '/profile' });

  await getButton(page, 'Sign out').click();

  await expect(getButton(page, 'Send me a passcode')).toBeVisible();
  await expect(fetchMe(couple.alex)).rejects.toThrow('401');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/sessionToken|Sam|@example\.com/);
});
