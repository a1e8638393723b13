import { expect } from '@playwright/test';

import { clickButtons } from './support/click-buttons';
import { openApp } from './support/open-app';
import { test } from './support/test';
import { ANIMAL_CARDS, QUIZ_CARD } from '../test/builders/question-builders';
import { buildLongText, buildStudyDevice } from '../test/builders/study-builders';

test('a typed question fits in the space above a small phone’s keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 310 });

  await openApp(page, buildStudyDevice('/learn/set-1', { cards: ANIMAL_CARDS.slice(0, 1) }));

  await expect(page.getByText('the bat')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Don’t know' })).toBeInViewport({ ratio: 1 });
});

test('feedback scrolls to the correct option of a long question', async ({ page }) => {
  const cards = [{ ...QUIZ_CARD, front: `${buildLongText(1200)}\n${QUIZ_CARD.front}` }];
  await openApp(page, buildStudyDevice('/learn/set-1', { cards }));

  await clickButtons('Don’t know')(page);

  await expect(page.getByRole('checkbox', { name: /^A\).*right answer/ })).toBeInViewport();
});

test('the next question starts at the top of its text', async ({ page }) => {
  const cards = [{ ...QUIZ_CARD, front: `${buildLongText(2400)}\n${QUIZ_CARD.front}` }];
  await openApp(page, buildStudyDevice('/learn/set-1', { cards }));
  await clickButtons('Don’t know')(page);
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();

  await clickButtons('Continue')(page);

  await expect(page.getByRole('button', { name: 'Read aloud' })).toBeInViewport();
});
