import { expect } from '@playwright/test';

import { openApp } from './support/open-app';
import { test } from './support/test';

/** What a keyboard leaves visible of a 320×568 screen. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 260 };

test('keeps the text box in view above the keyboard of a small phone', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await page.getByRole('textbox', { name: 'Your notes' }).fill('nido - nest');

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(page.getByRole('textbox', { name: 'Your notes' })).toBeInViewport({ ratio: 1 });
});

test('keeps Save in view above the keyboard of a small phone', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await page.getByRole('textbox', { name: 'Your notes' }).fill('nido - nest');

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(page.getByRole('button', { name: 'Save 1 card' })).toBeInViewport({ ratio: 1 });
});

test('keeps the focus in the text box when the first card appears', async ({ page }) => {
  await openApp(page, { path: '/import' });
  const textBox = page.getByRole('textbox', { name: 'Your notes' });

  await textBox.pressSequentially('nido - nest');
  await page.getByRole('checkbox', { name: 'Include nido' }).waitFor();

  await expect(textBox).toBeFocused();
});

test('keeps imported cards over a reload', async ({ page }) => {
  await openApp(page, { path: '/import?example=true' });
  await page.getByRole('button', { name: 'Save 6 cards' }).click();
  await page.getByText('6 cards saved').waitFor();
  await page.getByText('6 cards saved').waitFor({ state: 'hidden' });

  await page.reload();

  await expect(page.getByText('Which bird walks down trees?')).toBeVisible();
});

test('scrolls to the card that is being typed', async ({ page }) => {
  await openApp(page, { path: '/import?example=true' });
  await page.getByRole('radio', { name: 'Notes' }).click();
  const textBox = page.getByRole('textbox', { name: 'Your notes' });
  await textBox.press('Control+End');

  await textBox.pressSequentially('\nRoost – where birds sleep');

  await expect(page.getByRole('checkbox', { name: 'Include Roost' })).toBeInViewport();
});

test('shows the tabs again when typing is done', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await page.getByRole('textbox', { name: 'Your notes' }).fill('nido - nest');
  await page.setViewportSize({ width: 390, height: 460 });

  await page.getByRole('button', { name: 'Done typing' }).click();

  await expect(page.getByRole('radio', { name: '1 card' })).toBeVisible();
});
