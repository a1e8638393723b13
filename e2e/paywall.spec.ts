import { expect } from '@playwright/test';

import { openApp } from './support/open-app';
import { test } from './support/test';

test('a sandbox purchase survives a reload', async ({ page }) => {
  await openApp(page, { path: '/paywall' });
  await page.getByRole('button', { name: /^Buy for/ }).click();
  await page.getByRole('heading', { name: 'Welcome to Pro' }).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'You have Pro' })).toBeVisible();
});

test('a purchase from Home continues to Swift Review', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: /^Swift Review/ }).click();

  await page.getByRole('button', { name: /^Buy for/ }).click();

  await expect(page.getByRole('heading', { name: 'Nothing to review yet' })).toBeVisible();
  await expect(page).toHaveURL('/review');
});
