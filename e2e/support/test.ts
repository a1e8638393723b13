import { test as baseTest, expect } from '@playwright/test';

/** Fails a test on a console error, an uncaught exception or a request that leaves localhost. */
export const test = baseTest.extend({
  /** A test pushes a pattern here for each console error that it provokes. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  expectedConsoleErrors: async ({}, runTest) => runTest([]),
  page: async ({ page, expectedConsoleErrors }, runTest) => {
    const failures = [];
    page.on('console', (message) => {
      const text = message.text();
      const isExpected = expectedConsoleErrors.some((pattern) => pattern.test(text));
      if (message.type() === 'error' && !isExpected) failures.push(`Console error: ${text}`);
    });
    page.on('pageerror', (error) => failures.push(`Uncaught error: ${error.stack}`));
    await page.route(
      (url) => url.protocol.startsWith('http') && url.hostname !== 'localhost',
      (route) => {
        failures.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );
    // Under PREVIEW_URL, a saved file must not trigger Fast Refresh during a test.
    await page.routeWebSocket(/.*/, () => {});

    await runTest(page);

    expect(failures).toEqual([]);
  },
});
