import { getButton } from './fixtures';

/** Presses the button `buttonName` and gives `files` to the picker that it opens. */
export async function chooseFiles(page, buttonName, files) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, buttonName).tap();
  await (await chooserPromise).setFiles(files);
}

/** Opens the date picker whose button starts with `label`, and confirms `calendarDate` or its default. */
export async function pickDate(page, label, calendarDate) {
  await getButton(page, new RegExp(`^${label}`)).click();
  if (calendarDate) await page.getByLabel('Date', { exact: true }).fill(calendarDate);
  await getButton(page, 'Done').click();
}
