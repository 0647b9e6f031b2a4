import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { pairAccounts, signIn } from '../../dev/public/apiClient.mjs';
import { API_URL } from './environment';

export { expect };

/** A display name of the maximum length. */
export const LONG_NAME = 'Maximiliana Featherstonehaughs';

const RETURNING_USER_PREFERENCES = { hasSeenIntroduction: true, hasSeenNotificationPrompt: true };

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createAccount(displayName) {
  return signIn(API_URL, { email: createEmail(), displayName });
}

export async function createCouple(firstName = 'Alex', secondName = 'Sam') {
  const [alex, sam] = await Promise.all([createAccount(firstName), createAccount(secondName)]);
  await pairAccounts(alex, sam);
  return { alex, sam };
}

// redux-persist stores each field of a slice as its own JSON string.
function serializeSlice(slice) {
  const fields = Object.entries(slice).map(([key, value]) => [key, JSON.stringify(value)]);
  return JSON.stringify(Object.fromEntries(fields));
}

function createStorageState(origin, account, preferences) {
  const localStorage = [{ name: 'persist:preferences', value: serializeSlice(preferences) }];
  if (account) localStorage.push({ name: 'sessionToken', value: account.token });
  return { cookies: [], origins: [{ origin, localStorage }] };
}

async function emulateSafeArea(page) {
  const hasHomeBar = page.viewportSize().height > 700;
  const insets = hasHomeBar ? { top: 54, bottom: 30 } : { top: 20, bottom: 0 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export const test = baseTest.extend({
  /** `{ alex, sam }`: two paired accounts. */
  couple: async ({}, provideFixture) => provideFixture(await createCouple()),

  /**
   * `openPhone(account, { path, preferences, ...contextOptions })` starts the app on a phone of its
   * own, signed out if `account` is null. An uncaught error on any phone fails the test.
   */
  openPhone: async ({ browser, baseURL }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async (account, { path = '/', preferences, ...contextOptions } = {}) => {
      const storageState = createStorageState(baseURL, account, {
        ...RETURNING_USER_PREFERENCES,
        ...preferences,
      });
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      await context.addInitScript((apiUrl) => Object.assign(window, { apiUrl }), API_URL);
      // Against a running Metro, a saved file would otherwise reload the page mid-test.
      await context.routeWebSocket(/\/(hot|message)\b/, () => {});

      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await emulateSafeArea(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export function getTab(page, name) {
  return page.getByRole('tab', { name, exact: true });
}

/** Text on the screen in front. Screens behind it stay in the document, hidden. */
export function getText(page, text) {
  return page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
}

/** The calls that the dev entry's fakes have recorded under `name`. */
export function getRecordedCalls(page, name) {
  return page.evaluate((name) => window.recordedCalls.filter((call) => call.name === name), name);
}

/** The types of the notifications that this phone's PushService has presented. */
export function getPresentedNotificationTypes(page) {
  return page.evaluate(() => window.pushFake.sends.map(({ type }) => type));
}
