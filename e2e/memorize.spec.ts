import { expect } from '@playwright/test';

import { openApp } from './support/open-app';
import { test } from './support/test';
import { buildNumberedCards } from '../test/builders/memorization-builders';
import { buildStudyDevice } from '../test/builders/study-builders';

function openText(page, path, text) {
  return openApp(page, buildStudyDevice(path, { cards: buildNumberedCards([text]) }));
}

test('Recite keeps the current word in the space above a keyboard', async ({ page }) => {
  await openText(page, '/recite/set-1', 'snow '.repeat(800));
  await page.keyboard.insertText('s'.repeat(150));

  await page.setViewportSize({ width: 320, height: 320 });

  await expect(page.getByLabel('Hidden word')).toBeInViewport({ ratio: 1 });
});

test('Recite loses no letter when its input is cleared', async ({ page }) => {
  await openText(page, '/recite/set-1', 'snow '.repeat(800));
  await page.keyboard.insertText('s'.repeat(98));

  await page.keyboard.type('sssss');

  await expect(page.getByText('Word 104 of 800')).toBeVisible();
});

test('the gap of a one-letter word is a full touch target', async ({ page }) => {
  await openText(page, '/fade/set-1?stage=fade', 'I');

  expect(await page.getByLabel('Hidden word').boundingBox()).toMatchObject({
    width: 44,
    height: 44,
  });
});

test('a peek in Fade out moves no word', async ({ page }) => {
  await openText(page, '/fade/set-1?stage=fade', 'I a O I a O I a far');
  const lastWord = page.getByText('far', { exact: true });
  const initialBox = await lastWord.boundingBox();

  await page.getByLabel('Hidden word').first().click();

  expect(await lastWord.boundingBox()).toEqual(initialBox);
});
