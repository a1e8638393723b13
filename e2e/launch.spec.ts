import { expect } from '@playwright/test';

import { openApp } from './support/open-app';
import { test } from './support/test';
import { insertSampleData } from '../dev/sample-data/insert-sample-data';
import { seedCoffeeTimer, seedTeaTimer } from '../test/builders/brew-builders';
import { seedFocusTimer, seedPausedPacer } from '../test/builders/timer-builders';

const ROUTER_BUNDLE_PATTERN = /deferred-roots/;

test.skip(Boolean(process.env.PREVIEW_URL), 'The dev server does not split its bundle.');

function seedAllTimers(transaction) {
  insertSampleData(transaction);
  seedPausedPacer(transaction);
  seedFocusTimer(transaction);
  seedCoffeeTimer(transaction, 0);
  seedTeaTimer(transaction, 0);
}

/** Opens Home and holds the request for the router's bundle. Returns the function that sends it. */
async function openHomeWithoutRouter(page) {
  let holdRoute;
  const heldRoute = new Promise((resolve) => (holdRoute = resolve));
  await page.route(ROUTER_BUNDLE_PATTERN, holdRoute);
  await openApp(page, { isPro: true, seed: seedAllTimers });
  return async () => (await heldRoute).continue();
}

function isReanimatedEvaluated(page) {
  return page.evaluate(() => '_WORKLET' in globalThis);
}

test('lists each kind of timer on Home before the router loads', async ({ page }) => {
  await openHomeWithoutRouter(page);

  await expect(page.getByRole('button', { name: /^(Pause|Resume) / })).toHaveCount(4);
});

test('evaluates Reanimated only with the router', async ({ page }) => {
  const loadRouter = await openHomeWithoutRouter(page);
  expect(await isReanimatedEvaluated(page)).toBe(false);

  await loadRouter();

  await expect.poll(() => isReanimatedEvaluated(page)).toBe(true);
});

test('opens a tile that was tapped before the router loaded', async ({ page }) => {
  const loadRouter = await openHomeWithoutRouter(page);
  await page.getByRole('button', { name: /^Study,/ }).click();

  await loadRouter();

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('opens a tile that was held down while the router loaded', async ({ page }) => {
  const loadRouter = await openHomeWithoutRouter(page);
  await page.getByRole('button', { name: /^Study,/ }).hover();
  await page.mouse.down();
  await loadRouter();
  await expect.poll(() => isReanimatedEvaluated(page)).toBe(true);
  // React has mounted the router once the thread is idle.
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));

  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});
