import { expect } from '@playwright/test';
import sharp from 'sharp';

import { clickButtons } from './support/click-buttons';
import { openApp } from './support/open-app';
import { test } from './support/test';
import { SAMPLE_CARD_MEDIA } from '../dev/sample-data/insert-sample-cards';
import { seedSet } from '../test/builders/library-builders';

function openNewCard(page) {
  return openApp(page, {
    path: '/cards/new?setId=set-1',
    seed: (transaction) => seedSet(transaction),
  });
}

async function openOcclusionEditor(page) {
  await openNewCard(page);
  const buffer = await sharp(Buffer.from(SAMPLE_CARD_MEDIA['sample-cell.svg'])).png().toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await clickButtons('Picture on the front', 'Choose from your photos')(page);
  await (await fileChooser).setFiles({ name: 'cell.png', mimeType: 'image/png', buffer });
  await clickButtons('Hide parts')(page);
}

/** Drags between two points given in fractions of the image. */
async function dragOnImage(page, [startX, startY], [endX, endY]) {
  const image = page.getByTestId('occlusion-image');
  await image.hover();
  const { x, y, width, height } = await image.boundingBox();
  await page.mouse.move(x + startX * width, y + startY * height);
  await page.mouse.down();
  await page.mouse.move(x + endX * width, y + endY * height, { steps: 5 });
  await page.mouse.up();
}

test('draws a box on a picked diagram', async ({ page }) => {
  await openOcclusionEditor(page);

  await dragOnImage(page, [0.1, 0.1], [0.4, 0.3]);

  await expect(page.getByLabel('Box 1, 10% across, 10% down, 30% wide, 20% tall')).toBeVisible();
});

test('moves a box by dragging', async ({ page }) => {
  await openOcclusionEditor(page);
  await dragOnImage(page, [0.1, 0.1], [0.4, 0.3]);

  await dragOnImage(page, [0.25, 0.2], [0.75, 0.6]);

  await expect(page.getByLabel('Box 1, 60% across, 50% down, 30% wide, 20% tall')).toBeVisible();
});

test('previews a formula that was entered with the keys', async ({ page }) => {
  await openNewCard(page);

  await clickButtons('Formula on the front', 'Fraction')(page);
  await page.keyboard.type('1');
  await clickButtons('Next part of the formula')(page);
  await page.keyboard.type('20');

  await expect(page.getByLabel('1 over 20').locator('svg')).toBeVisible();
});

test('shows the length error of the front on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openNewCard(page);

  await page.getByRole('textbox', { name: 'Front' }).fill('feather '.repeat(300));

  await expect(page.getByText(/over the limit/)).toBeInViewport({ ratio: 1 });
});
