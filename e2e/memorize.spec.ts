import { expect } from '@playwright/test';

import { openApp } from './support/open-app';
import { test } from './support/test';
import { buildStudyDevice } from '../test/builders/study-builders';

const LONG_RECITATION = buildStudyDevice('/recite/set-1', {
  cards: [{ front: 'Verse 1', back: 'snow '.repeat(800) }],
});

test('Recite keeps the current word in the space above a keyboard', async ({ page }) => {
  await openApp(page, LONG_RECITATION);
  await page.keyboard.insertText('s'.repeat(150));

  await page.setViewportSize({ width: 320, height: 320 });

  await expect(page.getByLabel('Hidden word')).toBeInViewport({ ratio: 1 });
});

test('Recite loses no letter when its input is cleared', async ({ page }) => {
  await openApp(page, LONG_RECITATION);
  await page.keyboard.insertText('s'.repeat(98));

  await page.keyboard.type('sssss');

  await expect(page.getByText('Word 104 of 800')).toBeVisible();
});

test('Fade out moves no word', async ({ page }) => {
  await openApp(page, buildStudyDevice('/fade/set-1'));
  const lastWord = page.getByText('far', { exact: true });
  await lastWord.hover();
  const initialBox = await lastWord.boundingBox();

  await page.getByRole('radio', { name: '75%' }).click();

  expect(await lastWord.boundingBox()).toEqual(initialBox);
});
