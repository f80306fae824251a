import { test as base, expect } from '@playwright/test';

import { signInBrowser } from '~dev/signInBrowser';
import { startStandIn } from '~test/standIn';
import { createBusiness, START } from '~test/support';

export { expect };
export * from './inspect';

export const test = base.extend({
  // Playwright needs each fixture to name the others that it uses, so this one names its options.
  standInOptions: [{}, { option: true }],
  async standIn({ standInOptions }, provide) {
    const standIn = await startStandIn({ startAt: START, ...standInOptions });
    await provide(standIn);
    await standIn.stop();
  },

  baseURL: ({ standIn }, provide) => provide(standIn.publicUrl),

  business: async ({ standIn }, provide) => provide(await createBusiness(standIn)),

  /** Signs the browser in, as the owner unless told otherwise, and opens a link below /app. */
  openApp: ({ page, standIn, business }, provide) =>
    provide(async (path = 'dashboard', email = business.owner.email) => {
      await page.goto('about:blank');
      await signInBrowser(page.context(), standIn, email);
      await page.goto(`/app/${path}`);
    }),

  /** Any console error fails the test, unless it matches a pattern given to this function. */
  allowConsoleError: [
    async ({ page }, provide) => {
      const errors = [];
      // The browser logs each request that finds its access token expired as the clock moves on.
      const allowed = [/status of 401/];
      page.on('pageerror', (error) => errors.push(String(error.stack)));
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });
      await provide((pattern) => allowed.push(pattern));
      expect(errors.filter((text) => !allowed.some((pattern) => pattern.test(text)))).toEqual([]);
    },
    { auto: true },
  ],
});

export const openTab = (page, name) =>
  page.getByRole('navigation').getByRole('tab', { name }).click();

/** The screen on show. Tabs that were visited earlier stay in the page, hidden. */
export const onShow = (page) => page.getByRole('main');
