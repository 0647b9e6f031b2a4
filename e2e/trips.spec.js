import { pickDate } from './support/controls';
import { API_URL } from './support/environment';
import { expect, getButton, getText } from './support/fixtures';
import { ALBUM_PATH, postPhoto, postTrip, test } from './support/memories';

const FORM_PATH = '/countries/IT/trip';
const TUSCANY = { iso2: 'IT', title: 'Tuscany', startDate: '2026-09-12', endDate: '2026-09-19' };

async function listTrips(account) {
  return (await account.request('GET', '/trips')).trips;
}

test('a date picked at 00:15 in Auckland is the same date in Los Angeles', async ({
  couple: { alex, sam },
  openPhone,
}) => {
  const auckland = await openPhone(alex, { path: FORM_PATH, timezoneId: 'Pacific/Auckland' });
  await auckland.clock.setSystemTime('2026-03-14T00:15:00+13:00');
  await pickDate(auckland, 'Start date');
  await getButton(auckland, 'Save').click();
  await expect(getButton(auckland, 'Trip: 14 Mar 2026')).toBeVisible();

  const losAngeles = await openPhone(sam, { path: ALBUM_PATH, timezoneId: 'America/Los_Angeles' });
  await expect(getButton(losAngeles, 'Trip: 14 Mar 2026')).toBeVisible();
});

test('saving a trip returns to the album that opened the form', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: '/album' });
  await getButton(page, /^Italy/).click();
  await getButton(page, 'Add trip').click();
  await page.getByLabel('Title').fill('  Rome 🇮🇹 ');
  await pickDate(page, 'Start date', '2026-05-01');
  await pickDate(page, 'End date', '2026-05-03');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Trip: Rome 🇮🇹, 1 – 3 May 2026 · 3 days')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(page).toHaveURL('/album');
});

test("a trip saved from the country's sheet leads to its album", async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: '/countries/IT' });
  await getButton(page, 'Save trip').click();
  await pickDate(page, 'Start date', '2026-05-01');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Trip: 1 May 2026')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(page).toHaveURL('/');
});

test("the partner's edit of a trip appears live", async ({ couple: { alex, sam }, openPhone }) => {
  await postTrip(alex, TUSCANY);
  const alexPage = await openPhone(alex, { path: ALBUM_PATH });
  const samPage = await openPhone(sam, { path: ALBUM_PATH });

  await getButton(samPage, /^Trip: Tuscany/).click();
  await samPage.getByLabel('Title').fill('Umbria');
  await getButton(samPage, 'Clear end date').click();
  await getButton(samPage, 'Save').click();

  await expect(getButton(alexPage, 'Trip: Umbria, 12 Sep 2026')).toBeVisible();
});

test('deleting a trip keeps its memories', async ({ couple: { alex }, openPhone }) => {
  const trip = await postTrip(alex, TUSCANY);
  await postPhoto(alex, { tripId: trip.id });
  const page = await openPhone(alex, { path: ALBUM_PATH });

  await getButton(page, /^Trip: Tuscany/).click();
  await getButton(page, 'Delete trip').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'When were you here? Save the dates.')).toBeVisible();
  await expect(getButton(page, 'Photo by Alex')).toBeVisible();
});

test('a trip typed offline can be saved once back online', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: FORM_PATH });
  await pickDate(page, 'Start date', '2026-05-01');
  await page.context().setOffline(true);
  await page.getByLabel('Title').fill('Rome');
  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();

  await page.context().setOffline(false);
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Trip: Rome/)).toBeVisible();
});

test('saving again after a lost response creates one trip, with the latest text', async ({
  couple: { alex },
  openPhone,
}) => {
  const page = await openPhone(alex, { path: FORM_PATH });
  await pickDate(page, 'Start date', '2026-05-01');
  await page.route(`${API_URL}/trips`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Save').click();
  await expect(getText(page, /can't reach Twofoil/)).toBeVisible();

  await page.unroute(`${API_URL}/trips`);
  await page.getByLabel('Title').fill('Rome');
  await getButton(page, 'Save').click();

  await expect(page).toHaveURL(ALBUM_PATH);
  expect(await listTrips(alex)).toMatchObject([{ title: 'Rome' }]);
});
