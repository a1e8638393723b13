import { expect } from '@playwright/test';

import { openApp } from './support/open-app';
import { test } from './support/test';

test('replaces the background as soon as a scene is chosen', async ({ page }) => {
  await openApp(page, { path: '/settings' });

  await page.getByRole('radio', { name: 'Coast' }).click();

  await expect(page.locator('img[src*="coast."]')).toBeAttached();
});

test('sets the reminder time through its sheet', async ({ page }) => {
  await openApp(page, { path: '/settings', settings: { reminderTime: '07:30' } });

  await page.getByRole('button', { name: /^Remind me at/ }).click();
  await page.getByLabel('Minute').selectOption({ label: '45' });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Remind me at, 0?7:45/ })).toBeVisible();
});
