import { test as base, expect } from '@playwright/test';

import { startWebServer } from './webServer';

export { expect };

/** Adds the app's address, and fails a test on any console error or uncaught exception. */
export const test = base.extend({
  webUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, provide) => {
      const server = await startWebServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ webUrl }, provide) => provide(webUrl),

  /** A RegExp for errors that the test causes on purpose, such as a failed request. */
  expectedConsoleError: [null, { option: true }],

  watchConsole: async ({ expectedConsoleError }, provide) => {
    const errors = [];
    await provide((context) => {
      context.on('weberror', (webError) => errors.push(webError.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
    });
    expect(errors.filter((error) => !expectedConsoleError?.test(error))).toEqual([]);
  },

  context: async ({ context, watchConsole }, provide) => {
    watchConsole(context);
    await provide(context);
  },

  /** A page in a separate browser profile: a second device. */
  secondPage: async ({ browser, watchConsole }, provide) => {
    const context = await browser.newContext();
    watchConsole(context);
    await provide(await context.newPage());
    await context.close();
  },
});
