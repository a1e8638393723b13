import { expect } from '@playwright/test';

import { openApp } from './support/open-app';
import { test } from './support/test';
import { insertSampleData } from '../dev/sample-data/insert-sample-data';

test.use({ viewport: { width: 320, height: 568 } });

test('a toast covers no control', async ({ page }) => {
  await openApp(page, { path: '/settings', settings: { enabledModules: ['study'] } });

  await page.getByRole('switch', { name: 'Study' }).click();

  const toast = page.getByRole('alert');
  await expect(toast).toBeInViewport({ ratio: 1 });
  const rolesAtToast = await toast.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return document
      .elementsFromPoint(x + width / 2, y + height / 2)
      .flatMap(({ role }) => role ?? []);
  });
  expect(rolesAtToast).toEqual(['alert']);
});

test('a calendar day is at least 44 points wide on a narrow phone', async ({ page }) => {
  await openApp(page, { path: '/review/calendar', isPro: true, seed: insertSampleData });

  const { width } = await page.getByRole('radio').first().boundingBox();

  expect(width).toBeGreaterThanOrEqual(44);
});

test('a press shrinks a button without a spring under reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { path: '/focus' });
  const button = page.getByRole('button', { name: 'Start', exact: true });
  await button.hover();

  await page.mouse.down();

  const firstTransform = await page.waitForFunction(
    ({ style }) => style.transform !== 'scale(1)' && style.transform,
    await button.elementHandle(),
  );
  expect(await firstTransform.jsonValue()).toBe('scale(0.97)');
});
