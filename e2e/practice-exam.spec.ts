import { expect } from '@playwright/test';

import { clickButtons } from './support/click-buttons';
import { openApp } from './support/open-app';
import { test } from './support/test';
import { ANIMAL_CARDS } from '../test/builders/question-builders';
import { buildStudyDevice } from '../test/builders/study-builders';

test('leaving an exam returns to its set', async ({ page }) => {
  await openApp(page, buildStudyDevice('/sets/set-1', { cards: ANIMAL_CARDS }));

  await clickButtons('Test', 'Start test', 'Close', 'Leave')(page);

  await expect(page).toHaveURL(/\/sets\/set-1$/);
});
