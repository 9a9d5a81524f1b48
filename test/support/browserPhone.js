import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { saveCredentials } from '../../src/sync/credentials.js';

const API_PATH_PATTERN = /^https?:\/\/[^/]+\/(auth|account|herds|invitations|sync)\b/;
export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Browser storage that holds a cached sign-in, as after a first sign-in on that phone. */
export async function buildSignedInStorage(origin, signInReply) {
  const localStorage = [];
  await saveCredentials(
    { setItem: (name, value) => localStorage.push({ name, value }) },
    signInReply,
  );
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Drives the app in `page` as a user would. Locators match only what is on the visible screen. */
export function createBrowserPhone(page) {
  const context = page.context();
  const findVisible = (locator) =>
    locator.and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  const getButton = (name) => getByRole('button', name);
  const getField = (label) => getByRole('textbox', label).or(getByRole('searchbox', label));
  const getChoice = (label, option) =>
    getByRole('radiogroup', label).getByRole('radio', { name: option, exact: true });

  return {
    page,
    getByRole,
    getButton,
    getField,
    getChoice,
    getText: (text, options) => findVisible(page.getByText(text, options)),
    getByTestId: (testId) => findVisible(page.getByTestId(testId)),
    tapButton: (name) => getButton(name).click(),
    openTab: (name) => getByRole('tab', name).click(),
    fillField: (label, value) => getField(label).fill(String(value)),
    selectChoice: (label, option) => getChoice(label, option).click(),

    async selectFromDropdown(label, option) {
      await getButton(new RegExp(`^${label}: `)).click();
      await getButton(option).click();
    },

    async pickDate(label, day) {
      await getByRole('radiogroup', label).getByRole('radio').last().click();
      await page.getByLabel('Day', { exact: true }).fill(day);
      await getButton('Done').click();
    },

    /** Chooses in an animal picker that is already open. */
    async pickAnimal(kind, tag) {
      const dialog = page.getByRole('dialog');
      await dialog.getByRole('searchbox').fill(tag);
      await dialog.getByTestId(`${kind}-${tag}`).first().click();
    },

    expectSyncStatus: (status) => expect(getButton(`Sync status: ${status}`)).toBeVisible(),

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations.map(({ id, nodes }) => [id, nodes.map((node) => node.html)])).toEqual([]);
    },

    async goOffline() {
      await context.route(API_PATH_PATTERN, (route) => route.abort());
      await context.setOffline(true);
    },

    async goOnline() {
      await context.unroute(API_PATH_PATTERN);
      await context.setOffline(true);
      await context.setOffline(false);
    },

    /** Kills and reopens the app. After `goOffline` the app's own files load, but the API stays down. */
    async restartApp() {
      await context.setOffline(false);
      await page.reload();
    },
  };
}
