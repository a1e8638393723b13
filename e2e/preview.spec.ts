import { expect } from '@playwright/test';

import { openApp, runDeveloperAction } from './support/open-app';
import { test } from './support/test';
import { insertSampleData } from '../dev/sample-data/insert-sample-data';

test('starts empty in a new browser', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Study, Paste notes to begin' })).toBeVisible();
});

test('keeps the sample data over a reload', async ({ page }) => {
  await openApp(page);
  await runDeveloperAction(page, 'Load sample data');
  await page.getByRole('button', { name: /^Continue Cardiac drugs/ }).waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: /^Continue Cardiac drugs/ })).toBeVisible();
});

test('returns to a fresh install on Reset app', async ({ page }) => {
  await openApp(page, { seed: insertSampleData });

  await runDeveloperAction(page, 'Reset app');

  await expect(page.getByRole('button', { name: 'Study, Paste notes to begin' })).toBeVisible();
});

test('shows the next date after advancing the clock', async ({ page }) => {
  await openApp(page, { now: new Date(2027, 2, 1, 9).getTime() });

  await runDeveloperAction(page, 'Advance clock 1 day');

  await expect(page.getByText('Tuesday, March 2')).toBeVisible();
});

test('lays the app out at phone width on a desktop', async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });

  await openApp(page);

  await expect(page.getByRole('button', { name: /^Swift Review/ })).toHaveCSS('width', '350px');
});
