import { expect } from '@playwright/test';

import { openApp } from './support/open-app';
import { test } from './support/test';
import { seedSet } from '../test/builders/library-builders';

test('shows a match from the end of a long back', async ({ page }) => {
  const cards = [{ front: 'Essay', back: `${'Une longue phrase. '.repeat(200)}Élève` }];
  await openApp(page, { path: '/search', seed: (transaction) => seedSet(transaction, { cards }) });

  await page.getByRole('textbox').fill('eleve');

  await expect(page.getByText('Élève', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('focuses the field on arrival', async ({ page }) => {
  await openApp(page, { path: '/search' });

  await expect(page.getByRole('textbox')).toBeFocused();
});
