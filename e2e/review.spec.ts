import { expect } from '@playwright/test';

import { openApp, runDeveloperAction } from './support/open-app';
import { test } from './support/test';
import { buildCards, seedSet } from '../test/builders/library-builders';

async function openRevealedCard(page, dueCount, setOptions = {}) {
  await openApp(page, {
    path: '/review',
    isPro: true,
    seed: (transaction) =>
      seedSet(transaction, { cards: buildCards(dueCount, { srs: {} }), ...setOptions }),
  });
  await page.getByRole('button', { name: 'Reveal', exact: true }).click();
}

test('a double tap on a grade leaves the next card unrevealed', async ({ page }) => {
  await openRevealedCard(page, 3);

  await page.getByRole('button', { name: /^Good/ }).dblclick();

  await expect(page.getByText('Question 2')).toBeVisible();
  await expect(page.getByText('Answer 2')).toBeHidden();
});

test('a card graded Good returns when the developer menu advances the clock', async ({ page }) => {
  await openRevealedCard(page, 1);
  await page.getByRole('button', { name: /^Good/ }).click();
  await page.getByRole('heading', { name: 'All caught up' }).waitFor();

  await runDeveloperAction(page, 'Advance clock 1 day');

  await expect(page.getByText('Question 1')).toBeVisible();
});

test('undo shows the previous answer after the current card was turned back', async ({ page }) => {
  await openRevealedCard(page, 2, { isFlipMode: true });
  await page.getByRole('button', { name: /^Good/ }).click();
  await page.getByRole('button', { name: 'Reveal', exact: true }).click();
  await page.getByRole('button', { name: 'Turn card over' }).click();

  await page.getByRole('button', { name: /^Undo/ }).click();

  await expect(page.getByText('Answer 1')).toBeVisible();
});
