import { expect } from '@playwright/test';

import { openApp } from './support/open-app';
import { test } from './support/test';
import { FONT_SCALE_KEY } from '../dev/preview/storage-keys';
import { buildCards } from '../test/builders/library-builders';
import { buildLongText, buildStudyDevice } from '../test/builders/study-builders';

function openStudy(page, setOptions = {}) {
  return openApp(page, buildStudyDevice('/study/set-1', { cards: buildCards(3), ...setOptions }));
}

async function swipeCard(page, offsetPx) {
  const { width, height } = page.viewportSize();
  await page.mouse.move((width - offsetPx) / 2, height / 3);
  await page.mouse.down();
  await page.mouse.move((width + offsetPx) / 2, height / 3, { steps: 8 });
  await page.mouse.up();
}

test('a swipe to the left shows the next card', async ({ page }) => {
  await openStudy(page);

  await swipeCard(page, -240);

  await expect(page.getByText('Question 2')).toBeInViewport();
});

test('a swipe to the right shows the previous card', async ({ page }) => {
  await openStudy(page);
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByText('Question 2').hover();

  await swipeCard(page, 240);

  await expect(page.getByText('Question 1')).toBeInViewport();
});

test('a double click on Got it leaves the next card unrevealed', async ({ page }) => {
  await openStudy(page);
  await page.getByRole('button', { name: 'Reveal' }).click();

  await page.getByRole('button', { name: 'Got it' }).dblclick();

  await expect(page.getByRole('button', { name: 'Question 2' })).toBeVisible();
});

test('a tap on the card does not reveal under Hide answer', async ({ page }) => {
  await openStudy(page, { options: { shouldHideAnswer: true } });

  await page.getByText('Question 1').click();

  await expect(page.getByText('Answer 1')).toBeHidden();
});

test('a long-press on the card reveals under Hide answer', async ({ page }) => {
  await openStudy(page, { options: { shouldHideAnswer: true } });
  await page.getByText('Question 1').hover();

  await page.mouse.down();

  await expect(page.getByText('Answer 1')).toBeVisible();
});

test('a flip turns the prompt out of view', async ({ page }) => {
  await openStudy(page, { options: { isFlipMode: true } });

  await page.getByText('Question 1').click();

  await expect(page.getByText('Question 1')).toBeHidden();
});

test('a tap turns a flipped card back', async ({ page }) => {
  await openStudy(page, { options: { isFlipMode: true } });
  await page.getByRole('button', { name: 'Reveal' }).click();

  await page.getByText('Answer 1').click();

  await expect(page.getByText('Question 1')).toBeVisible();
});

test('a 4,000-character answer scrolls to its end', async ({ page }) => {
  await openStudy(page, { cards: [{ front: 'Essay', back: buildLongText(4000) }] });
  await page.getByText('Essay').click();
  const answer = page.getByText(/The end\.$/);

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    const { y, height } = await answer.boundingBox();
    expect(y + height).toBeLessThan(page.viewportSize().height);
  }).toPass();
});

test('the next card starts at the top of its text', async ({ page }) => {
  const cards = ['First', 'Second'].map((word) => ({
    front: `${word} ${buildLongText(4000)}`,
    back: '',
  }));
  await openStudy(page, { cards });
  await page.getByText(/^First/).evaluate((text) => text.scrollIntoView({ block: 'end' }));

  await page.getByRole('button', { name: 'Next' }).click();

  expect((await page.getByText(/^Second/).boundingBox()).y).toBeGreaterThan(0);
});

test('a long term stays on one line at 200% text', async ({ page }) => {
  await page.addInitScript((key) => localStorage.setItem(key, '2'), FONT_SCALE_KEY);

  await openStudy(page, { cards: [{ front: 'Photosynthesis', back: '' }] });

  expect((await page.getByText('Photosynthesis').boundingBox()).height).toBeLessThan(70);
});
