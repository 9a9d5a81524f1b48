import { test as baseTest, expect } from '@playwright/test';
import { serveWebApp } from '../../dev/webBuild.js';
import { buildSignedInStorage, createBrowserPhone, PHONE_VIEWPORT } from './browserPhone.js';
import { startTestServer } from './testServer.js';

export { expect };

export const test = baseTest.extend({
  /** The real server (see `startTestServer`), which also serves the app at `appUrl`. */
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const backend = await startTestServer();
      const webServer = await serveWebApp(backend.server);
      await provide({ ...backend, appUrl: webServer.url });
      webServer.close();
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  /** Uncaught errors and crash reports from every phone. A test fails unless this ends empty. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async appErrors({}, provide) {
    const appErrors = [];
    await provide(appErrors);
    expect(appErrors).toEqual([]);
  },

  /**
   * `openPhone({ user, herd, ...contextOptions })` opens the app in a browser context of its own:
   * signed in as `user` and synced with `herd`, as far as those are given.
   */
  async openPhone({ browser, backend, appErrors }, provide) {
    const contexts = [];
    await provide(async ({ user, herd, ...contextOptions } = {}) => {
      const storageState =
        user && (await buildSignedInStorage(backend.appUrl, await backend.signIn(user)));
      const context = await browser.newContext({
        viewport: PHONE_VIEWPORT,
        storageState,
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => appErrors.push(error.stack));
      page.on('console', (message) => {
        if (message.text().startsWith('Crash report:')) appErrors.push(message.text());
      });
      await page.goto(backend.appUrl);
      const phone = createBrowserPhone(page);
      if (herd) {
        await page.getByRole('button', { name: herd.name }).click();
        await phone.expectSyncStatus('synced');
      }
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** `openHerd({ plan, settings, records }, contextOptions)` opens a new herd as its owner. */
  async openHerd({ backend, openPhone }, provide) {
    await provide(async (herdOptions, contextOptions) => {
      const { owner, herd } = await backend.addHerd(herdOptions);
      return { ...(await openPhone({ user: owner, herd, ...contextOptions })), owner, herd };
    });
  },
});
